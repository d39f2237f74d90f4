import { test, type Page } from '@playwright/test';

import demoAccounts from '../../dev/demo-accounts.json';
import type { Settings } from '../../src/redux/settings-slice';
import { API_URL, MemberApp } from '../support';
import { listAppScreens, type AppScreen } from './app-screens';
import { Camera, simulateDataState, type DataState } from './capture';

const API_READ_PATTERN = /\/api\/(?!media|files|slips\/|portal|union|devices)/;
const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque Vasconcelos Gonçalves';
const ACCOUNT_SCREEN_NAMES = [
  'Home',
  'MembershipCard',
  'Booking',
  'NewDeclaration',
  'Fees',
  'Statement',
];

interface Variant {
  name: string;
  state?: DataState;
  isOffline?: boolean;
  width?: number;
  textScale?: number;
  memberName?: string;
  settings?: Partial<Settings>;
  /** The demo member to sign in as; only `ACCOUNT_SCREEN_NAMES` are captured. */
  scenario?: string;
}

const VARIANTS: Variant[] = [
  ...(['light', 'dark'] as const).flatMap(theme => [
    ...(['loaded', 'loading', 'empty', 'error'] as const).map(state => ({
      name: `${state}-${theme}`,
      state,
      settings: { theme },
    })),
    { name: `offline-${theme}`, isOffline: true, settings: { theme } },
  ]),
  { name: 'english', settings: { language: 'en' } },
  { name: 'narrow-long-name', width: 320, memberName: LONG_NAME },
  { name: 'large-text', textScale: 2 },
  ...['new', 'expired', 'suspended', 'payroll'].map(scenario => ({
    name: `member-${scenario}`,
    scenario,
  })),
];

/** Approximates the phone's font setting. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
function scaleText(scale: number): void {
  const selector = ':is([dir="auto"], input, textarea):not([data-scaled])';
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  const styles = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `;font-size: calc(${fontSize} * ${scale}); line-height: calc(${lineHeight} * ${scale})`;
  });
  elements.forEach((element, index) => {
    element.dataset.scaled = 'true';
    element.style.cssText += styles[index];
  });
}

function getDemoMember(scenario = 'active'): { cpf: string; password: string } {
  const { cpf, password } = demoAccounts.members.find(
    member => member.scenario === scenario,
  )!;
  return { cpf, password };
}

async function replaceMemberName(page: Page, name: string): Promise<void> {
  await page.route(/\/api\/me(\/card)?$/, async route => {
    const body = await (await route.fetch()).text();
    await route.fulfill({
      json: JSON.parse(body.replace(/"name":"[^"]*"/, `"name":"${name}"`)),
    });
  });
}

async function openScreen(page: Page, screen: AppScreen): Promise<void> {
  const routes = [{ name: screen.route, params: screen.params }];
  await page.evaluate(
    `rootNavigation.resetRoot(${JSON.stringify({ routes })})`,
  );
  await screen.prepare?.(page);
}

test.use({ timezoneId: 'America/Sao_Paulo' });

for (const variant of VARIANTS) {
  const { state = 'loaded', isOffline = false, width = 390 } = variant;

  test(`app ${variant.name}`, async ({ page, request }) => {
    const { cpf, password } = getDemoMember(variant.scenario);
    const signIn = await request.post(`${API_URL}/auth/login`, {
      data: getDemoMember(),
    });
    const hasData = state === 'loaded' && !isOffline;
    const screens = (
      await listAppScreens(request, (await signIn.json()).accessToken)
    ).filter(screen =>
      variant.scenario
        ? ACCOUNT_SCREEN_NAMES.includes(screen.name)
        : hasData || !screen.prepare,
    );
    const app = new MemberApp(page);
    const camera = new Camera(page, `app/${variant.name}`, state);

    async function captureScreens(isForVisitors: boolean): Promise<void> {
      await app.setAirplaneMode(isOffline);
      for (const screen of screens) {
        if (Boolean(screen.isForVisitors) === isForVisitors) {
          await openScreen(page, screen);
          if (hasData && screen.name.endsWith('Pdf')) {
            await page.locator('canvas').first().waitFor();
          }
          await camera.waitUntilSettled();
          if (variant.textScale) {
            await page.evaluate(scaleText, variant.textScale);
          }
          await camera.saveScreenshot(screen.name);
          if (variant.state === 'loaded') {
            await camera.checkAccessibility(screen.name);
          }
        }
      }
      await app.setAirplaneMode(false);
    }

    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await simulateDataState(page, API_READ_PATTERN, state);
    if (variant.memberName) {
      await replaceMemberName(page, variant.memberName);
    }
    await app.launch({ language: 'pt-BR', ...variant.settings });
    await page.getByRole('tablist').waitFor();
    await camera.waitUntilSettled();
    await captureScreens(true);
    await openScreen(page, { name: 'SignIn', route: 'RestrictedArea' });
    await app.fillField('CPF', cpf);
    await page.locator('input[type=password]').fill(password);
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: /^(Sair|Sign out)$/ }).waitFor();
    await camera.waitUntilSettled();
    await captureScreens(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
