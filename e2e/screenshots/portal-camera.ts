import { expect, test as base, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../playwright.config';
import { Camera, type DataState } from './capture';

const COLOR_SCHEMES = ['dark', 'light'] as const;

// Chromium logs each failed request, and the error and offline states fail on purpose.
const FAILED_REQUEST_MESSAGE =
  /^Failed to load resource|Failed to fetch dynamically imported module|Unable to preload CSS/;

export const test = base.extend({
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
    await use(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(
      errors.filter(text => !FAILED_REQUEST_MESSAGE.test(text)),
      'browser console errors',
    ).toEqual([]);
  },
});

/** Saves a page as `<directory>-<variant>/<name>.png`, without reloading it between variants. */
export class PortalCamera {
  private readonly camera: Camera;

  constructor(
    private readonly page: Page,
    private readonly area: 'panel' | 'public',
    private readonly directory: string,
    private readonly state: DataState = 'loaded',
  ) {
    this.camera = new Camera(page, area, state);
  }

  /** An overlay covers only the viewport, so the rest of its page is left out. */
  private async saveScreenshot(name: string): Promise<void> {
    await this.page.screenshot({
      path: `${REPOSITORY_DIRECTORY}/screenshots/${this.area}/${name}.png`,
      fullPage: (await this.page.locator('.MuiModal-root').count()) === 0,
    });
  }

  async waitUntilSettled(): Promise<void> {
    await this.camera.waitUntilSettled();
    if (this.state !== 'loading') {
      // A lazy page keeps its skeleton while its script is evaluated.
      await expect(this.page.locator('.MuiSkeleton-root')).toHaveCount(0);
    }
  }

  /** Captures light and dark. `axeSchemes` lists those that axe checks. */
  async captureColorSchemes(
    name: string,
    axeSchemes: readonly string[] = COLOR_SCHEMES,
  ): Promise<void> {
    await this.waitUntilSettled();
    for (const colorScheme of COLOR_SCHEMES) {
      await this.page.emulateMedia({ colorScheme });
      await expect(this.page.locator('body')).toHaveCSS(
        'background-color',
        colorScheme === 'dark' ? 'rgb(0, 0, 0)' : 'rgb(255, 255, 255)',
      );
      const path = `${this.directory}-${colorScheme}/${name}`;
      await this.saveScreenshot(path);
      if (axeSchemes.includes(colorScheme)) {
        await this.camera.checkAccessibility(path);
      }
    }
  }

  /** Captures the page at `width`, and fails the run if it or a table scrolls sideways. */
  async captureNarrow(name: string, width: number): Promise<void> {
    const viewport = this.page.viewportSize()!;
    await this.page.setViewportSize({ ...viewport, width });
    await this.camera.waitUntilSettled();
    await this.saveScreenshot(`${this.directory}-${width}/${name}`);
    const overflows = await this.page
      .locator('html, .RaDataTable-tableWrapper')
      .evaluateAll(boxes =>
        boxes.map(box => box.scrollWidth - box.clientWidth),
      );
    expect.soft(Math.max(...overflows), `overflow of ${name}`).toBe(0);
    await this.page.setViewportSize(viewport);
  }
}
