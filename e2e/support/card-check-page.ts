import type { Locator, Page } from '@playwright/test';

import { PORTAL_URL } from './environment';

/** Drives the partner's card check page. */
export class CardCheckPage {
  constructor(readonly page: Page) {}

  get result(): Locator {
    return this.page.getByRole('status');
  }

  async open(): Promise<void> {
    await this.page.goto(`${PORTAL_URL}validar/`);
    await this.page.getByLabel('Leitor USB ou matrícula').waitFor();
  }

  /** Types as a USB scanner does: without focusing a field, and ending with Enter. */
  async scan(code: string): Promise<void> {
    await this.page.keyboard.type(`${code}\n`);
  }

  async saveKey(key: string): Promise<void> {
    await this.page.getByText('Chave do convênio', { exact: true }).click();
    await this.page.getByLabel('Chave de acesso').fill(key);
    await this.page.getByRole('button', { name: 'Salvar' }).click();
    await this.page.getByText(/^Convênio: /).waitFor();
  }
}
