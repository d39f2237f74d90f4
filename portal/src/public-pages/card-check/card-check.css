.viewfinder {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 24px;
  background: var(--brand);
  object-fit: cover;
}

.inline-form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
}
.card.partner-key {
  padding: 0 16px;
}
.partner-key summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  font-weight: 600;
  cursor: pointer;
}
.partner-key[open] {
  padding-bottom: 16px;
}

.holder {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 12px 16px;
  padding: 16px 16px 0;
}
.holder > div {
  flex: 1 1 160px;
}
@media (width < 360px) {
  .holder {
    text-align: center;
  }
}
.holder-photo {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: 128px;
  height: 128px;
  border-radius: 16px;
  background: var(--input);
  object-fit: cover;
  text-align: center;
}
.checked-at {
  padding: 12px;
  text-align: center;
}
