import { expect, test, type Page } from '@playwright/test';

import { PANEL_VIEWPORT, PORTAL_URL, StaffPanel } from '../support';
import { Camera, simulateDataState } from './capture';

const STAFF_READ_PATTERN = /\/staff\/(?!auth)/;
const PUBLIC_PAGES = ['validar', 'declaracao', 'privacidade', 'excluir-conta'];
const STATES = ['loaded', 'loading', 'empty', 'error'] as const;

/** Replaces record ids, so that one record stands for all of its kind. */
function getScreenName(route: string): string {
  const path = route
    .replace(/\/?(\?.*)?$/, '')
    .replace(/[0-9a-f-]{36}/g, 'record');
  return path.slice(1).replaceAll('/', '-') || 'dashboard';
}

async function findLinkedRoutes(page: Page): Promise<string[]> {
  const links = await page
    .locator('a[href*="#/"]')
    .evaluateAll(anchors => anchors.map(anchor => anchor.getAttribute('href')));
  return links.map(link => link!.replace(/^.*#/, ''));
}

test.use({ viewport: PANEL_VIEWPORT, locale: 'pt-BR' });

for (const colorScheme of ['light', 'dark'] as const) {
  for (const state of STATES) {
    test(`panel ${state}-${colorScheme}`, async ({ page }) => {
      const panel = new StaffPanel(page);
      const camera = new Camera(page, `panel/${state}-${colorScheme}`, state);
      await page.emulateMedia({ colorScheme });
      await panel.signIn('administrator');
      await simulateDataState(page, STAFF_READ_PATTERN, state);

      // Follows every link; a Map's iterator also visits the entries added meanwhile.
      const routesByName = new Map([['dashboard', '/']]);
      for (const [name, route] of routesByName) {
        await panel.open(route);
        await page.getByRole('link', { name: 'Início' }).first().waitFor();
        await camera.waitUntilSettled();
        if (state !== 'loading') {
          // A lazy page keeps its skeleton while its script is evaluated.
          await expect(page.locator('.MuiSkeleton-root')).toHaveCount(0);
        }
        await camera.saveScreenshot(name);
        if (state === 'loaded') {
          await camera.checkAccessibility(name);
        }
        for (const linkedRoute of await findLinkedRoutes(page)) {
          if (!routesByName.has(getScreenName(linkedRoute))) {
            routesByName.set(getScreenName(linkedRoute), linkedRoute);
          }
        }
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }

  test(`public pages ${colorScheme}`, async ({ page }) => {
    const camera = new Camera(page, `public/${colorScheme}`, 'loaded');
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 390, height: 844 });
    for (const slug of ['', ...PUBLIC_PAGES]) {
      await page.goto(slug ? `${PORTAL_URL}${slug}/` : PORTAL_URL);
      await camera.waitUntilSettled();
      await camera.saveScreenshot(slug || 'sign-in');
      await camera.checkAccessibility(slug || 'sign-in');
    }
  });
}
