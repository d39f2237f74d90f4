import { test, type Page } from '@playwright/test';

import * as englishTexts from '../../src/i18n/en';
import * as portugueseTexts from '../../src/i18n/pt-BR';
import { MemberApp, PREVIEW_URL } from '../support';
import { createScreen, type AppScreen } from './app-screen';
import { APP_VARIANTS } from './app-variants';
import { Camera, simulateDataState } from './capture';
import { listContentScreens } from './content-screens';
import { createRecordReader, getDemoMember } from './demo-records';
import { listMemberScreens } from './member-screens';
import { checkTextLayout } from './text-layout';
import { listVisitorScreens } from './visitor-screens';

const API_READ_PATTERN = /\/api\/(?!media|files|slips\/|portal|union|devices)/;
const ACCOUNT_SCREEN_NAMES = [
  'Home',
  'MembershipCard',
  'Booking',
  'NewDeclaration',
  'Fees',
  'Statement',
];
const MAX_SCROLL_COUNT = 2;

async function replaceMemberName(page: Page, name: string): Promise<void> {
  await page.route(/\/api\/me(\/card)?$/, async route => {
    const body = await (await route.fetch()).text();
    await route.fulfill({
      json: JSON.parse(body.replace(/"name":"[^"]*"/, `"name":"${name}"`)),
    });
  });
}

async function openScreen(app: MemberApp, screen: AppScreen): Promise<void> {
  const routes = [{ name: screen.route, params: screen.params }];
  await app.page.evaluate(
    `rootNavigation.resetRoot(${JSON.stringify({ routes })})`,
  );
  for (const runStep of screen.steps ?? []) {
    await runStep(app);
  }
}

/** Runs in the page. Scrolls the topmost list by its height, and returns whether it moved. */
function scrollDown(): boolean {
  const list = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find(element => getComputedStyle(element).overflowY === 'auto');
  const initialOffset = list?.scrollTop ?? 0;
  list?.scrollBy(0, list.clientHeight);
  return (list?.scrollTop ?? 0) > initialOffset + 40;
}

test.use({ timezoneId: 'America/Sao_Paulo' });

for (const variant of APP_VARIANTS) {
  const { state = 'loaded', isOffline = false, fontScale, scenario } = variant;
  const settings = { language: 'pt-BR', ...variant.settings } as const;
  const texts = settings.language === 'en' ? englishTexts : portugueseTexts;
  const hasData = state === 'loaded' && !isOffline;

  test(`app ${variant.name}`, async ({ page, request }) => {
    const app = new MemberApp(page);
    const camera = new Camera(page, `app/${variant.name}`, state);
    const records = await createRecordReader(request);

    async function captureScreen(screen: AppScreen): Promise<void> {
      await openScreen(app, screen);
      if (hasData && screen.name.endsWith('Pdf')) {
        await page.locator('canvas').first().waitFor();
      }
      await camera.waitUntilSettled();
      await camera.saveScreenshot(screen.name);
      await checkTextLayout(page, screen.name);
      if (variant.state) {
        await camera.checkAccessibility(screen.name);
      }
      for (let count = 1; hasData && count <= MAX_SCROLL_COUNT; count += 1) {
        if (await page.evaluate(scrollDown)) {
          await camera.saveScreenshot(`${screen.name}.${count + 1}`);
        }
      }
    }

    async function captureScreens(allScreens: AppScreen[]): Promise<void> {
      const screens = allScreens.filter(({ name, steps }) =>
        scenario ? ACCOUNT_SCREEN_NAMES.includes(name) : hasData || !steps,
      );
      for (const screen of variant.hasSavedCopies ? screens : []) {
        await openScreen(app, screen);
        await camera.waitUntilSettled();
      }
      await app.setAirplaneMode(isOffline);
      for (const screen of screens) {
        await captureScreen(screen);
      }
      await app.setAirplaneMode(false);
    }

    if (variant.viewport) {
      await page.setViewportSize(variant.viewport);
    }
    await simulateDataState(page, API_READ_PATTERN, state);
    if (variant.memberName) {
      await replaceMemberName(page, variant.memberName);
    }
    const query = fontScale ? `?fontScale=${fontScale}` : '';
    await app.launch(settings, PREVIEW_URL + query);
    await page.getByRole('tablist').waitFor();
    await camera.waitUntilSettled();
    await captureScreens(listVisitorScreens(texts));

    const { cpf, password } = getDemoMember(scenario);
    await openScreen(app, createScreen('RestrictedArea'));
    await app.fillField('CPF', cpf);
    await app.fillField(texts.auth.password, password);
    await app.pressButton(texts.auth.signIn);
    await app.getButton(texts.auth.signOut).waitFor();
    await camera.waitUntilSettled();
    await captureScreens([
      ...(await listMemberScreens(texts, records)),
      ...(await listContentScreens(texts, records)),
    ]);
    // A gallery without its params throws while it renders.
    await captureScreen(createScreen('NewsGallery', undefined, 'Recovery'));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
