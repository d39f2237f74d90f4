import { expect, type Page, type Request } from '@playwright/test';
import axe from 'axe-core';

import { REPOSITORY_DIRECTORY } from '../../playwright.config';

const QUIET_PERIOD_MS = 500;
const SETTLE_TIMEOUT_MS = 8_000;

export type DataState = 'loaded' | 'loading' | 'empty' | 'error';

/** Makes the GET requests that match `urlPattern` hang, fail or return empty lists. */
export async function simulateDataState(
  page: Page,
  urlPattern: RegExp,
  state: DataState,
): Promise<void> {
  await page.route(urlPattern, async route => {
    if (state === 'loaded' || route.request().method() !== 'GET') {
      await route.continue();
    } else if (state === 'error') {
      await route.fulfill({
        status: 503,
        json: { code: 'service_unavailable' },
      });
    } else if (state === 'empty') {
      const body = await (await route.fetch()).json();
      const emptyList = { items: [], years: [], total: 0, nextCursor: null };
      await route.fulfill({
        json: 'items' in body ? { ...body, ...emptyList } : body,
      });
    }
  });
}

/** Saves screenshots of one page under `screenshots/<directory>`. */
export class Camera {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly directory: string,
    private readonly state: DataState,
  ) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  async waitUntilSettled(): Promise<void> {
    const deadline = Date.now() + SETTLE_TIMEOUT_MS;
    let wasQuiet = false;
    while (Date.now() < deadline) {
      await this.page.waitForTimeout(QUIET_PERIOD_MS / 2);
      const isQuiet = this.state === 'loading' || !this.pendingRequests.size;
      if (isQuiet && wasQuiet) {
        return;
      }
      wasQuiet = isQuiet;
    }
  }

  async saveScreenshot(name: string): Promise<void> {
    const path = `${REPOSITORY_DIRECTORY}/screenshots/${this.directory}/${name}.png`;
    await this.page.screenshot({ path, fullPage: true });
  }

  /** Fails the run, without stopping it, on a serious or critical axe violation. */
  async checkAccessibility(name: string): Promise<void> {
    await this.page.evaluate(
      `window.axe || eval(${JSON.stringify(axe.source)})`,
    );
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      'axe.run({ iframes: false, resultTypes: ["violations"] })',
    );
    const problems = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
    expect.soft(problems, `axe violations on ${name}`).toEqual([]);
  }
}
