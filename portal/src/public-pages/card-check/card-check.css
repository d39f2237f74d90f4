.viewfinder-placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 280px;
  padding: 32px;
  border-radius: 24px;
  background: var(--brand);
  color: var(--onBrand);
  text-align: center;
}
.scan-disc {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
  outline: 2px solid var(--accent);
  outline-offset: 5px;
  background: var(--accent);
  color: var(--onAccent);
}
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
