.rich-text {
  line-height: 1.55;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.rich-text > * {
  margin: 0 0 12px;
}
.rich-text h2 {
  margin: 20px 0 8px;
  font-size: 1.0625rem;
}
.rich-text :is(ul, ol) {
  padding-left: 24px;
}
.rich-text li + li {
  margin-top: 6px;
}
.rich-text blockquote {
  padding-left: 14px;
  border-left: 4px solid var(--accent);
  font-style: italic;
}
.rich-text a {
  color: var(--success);
  font-weight: 600;
}
