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

  /** Reads with the page's camera button, with `png` in front of the camera. */
  async scanWithCamera(png: Buffer): Promise<void> {
    await this.page.evaluate(async base64 => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = document.createElement('canvas');
        canvas.width = image.width;
        canvas.height = image.height;
        setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
        return canvas.captureStream();
      };
    }, png.toString('base64'));
    await this.page.getByRole('button', { name: 'Ler com a câmera' }).click();
  }

  async saveKey(key: string): Promise<void> {
    await this.page.getByText('Chave do convênio', { exact: true }).click();
    await this.page.getByLabel('Chave de acesso').fill(key);
    await this.page.getByRole('button', { name: 'Salvar' }).click();
    await this.page.getByText(/^Convênio: /).waitFor();
  }
}
