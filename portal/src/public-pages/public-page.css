* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: light dark;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 'Noto Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: var(--success);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--success);
  outline-offset: 2px;
}

.page {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px 16px 40px;
}
.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 8px 0 24px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.caption {
  color: var(--textMuted);
  font-size: 0.8125rem;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}
.success {
  background: var(--successTint);
  color: var(--success);
}
.danger {
  background: var(--dangerTint);
  color: var(--danger);
}
.warning {
  background: var(--warningTint);
  color: var(--warning);
}
.info {
  background: var(--infoTint);
  color: var(--info);
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input);
  color: var(--text);
  font:
    400 1rem 'Noto Sans',
    sans-serif;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
}
.field ::placeholder {
  color: var(--textMuted);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 54px;
  padding: 8px 24px;
  border: 0;
  border-radius: 27px;
  background: var(--accent);
  color: var(--onAccent);
  font:
    700 1rem 'Noto Sans',
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
}
.button:active,
.button:disabled {
  opacity: 0.7;
}

.card.result {
  overflow: hidden;
  padding: 0;
  border-radius: 24px;
}
.verdict {
  padding: 28px 16px;
  text-align: center;
}
.verdict h2 {
  margin-bottom: 4px;
  font-size: 1.625rem;
  line-height: 1.25;
}

.prompt {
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
.prompt-disc {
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
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 1s linear infinite;
  }
}

.failure {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 28px 20px 20px;
  border-radius: 24px;
  font-weight: 600;
  text-align: center;
}
