import type { Page } from '@playwright/test';

import demoAccounts from '../../dev/demo-accounts.json';
import { API_URL, PORTAL_URL, StaffPanel } from '../support';
import { CardCheckPage } from '../support/card-check-page';
import { simulateDataState } from './capture';
import { PortalCamera, test } from './portal-camera';
import { readItems } from './portal-screens';

const SMALL_PHONE_WIDTH = 320;

function createCapture(
  page: Page,
  state?: 'loading',
): (name: string) => Promise<void> {
  const camera = new PortalCamera(page, 'public', 'pages', state);
  return async name => {
    await camera.captureColorSchemes(name);
    await camera.captureNarrow(name, SMALL_PHONE_WIDTH);
  };
}

test('public card check', async ({ page, context }) => {
  const capture = createCapture(page);
  const cardCheck = new CardCheckPage(page);
  const panel = new StaffPanel(page);
  await panel.signIn('front_desk');
  const response = await page.request.post(
    new URL('/staff/partner-keys', PORTAL_URL).href,
    { data: { partnerName: 'Farmácia Vida Nova' }, failOnStatusCode: true },
  );
  await cardCheck.open();
  await capture('card-check');
  await cardCheck.scan('048213');
  await capture('card-check-key-missing');
  await cardCheck.saveKey((await response.json()).key);
  await capture('card-check-key-saved');

  await cardCheck.open();
  for (const { scenario, cpf } of demoAccounts.members.slice(0, 4)) {
    const [member] = await readItems<{ registrationNumber: string }>(
      panel,
      `members?q=${cpf}`,
    );
    await cardCheck.scan(member!.registrationNumber);
    await capture(`card-check-${scenario}`);
  }
  await cardCheck.scan('048213|2099-01-01|unsigned');
  await capture('card-check-not-authentic');
  await page.getByRole('button', { name: 'Ler outra carteirinha' }).click();
  await page.getByRole('alert').waitFor();
  await capture('card-check-camera-refused');
  await context.setOffline(true);
  await cardCheck.scan('048213');
  await capture('card-check-offline');
});

test('public declaration check', async ({ page, context }) => {
  const capture = createCapture(page);
  const panel = new StaffPanel(page);
  await panel.signIn('front_desk');
  const declarations = await readItems<{ verificationCode: string | null }>(
    panel,
    'declarations?status=ready',
  );
  const code = declarations.find(
    item => item.verificationCode,
  )!.verificationCode;
  await page.goto(`${PORTAL_URL}declaracao/`);
  await capture('declaration');
  await page.goto(`${PORTAL_URL}declaracao/#${code}`);
  await capture('declaration-authentic');
  await page.goto(`${PORTAL_URL}declaracao/#AAAA-BBBB-CCCC-DDDD-EEEE`);
  await capture('declaration-unknown');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Conferir' }).click();
  await capture('declaration-offline');
});

test('public account deletion', async ({ page }) => {
  const capture = createCapture(page);
  const submitButton = page.getByRole('button', { name: /^Pedir exclusão/ });
  await page.goto(`${PORTAL_URL}excluir-conta/`);
  await capture('account-deletion');
  await page.getByLabel('CPF').fill('11111111111');
  await page.getByLabel('Telefone ou e-mail').fill('ana@example.org');
  await submitButton.click();
  await capture('account-deletion-invalid');
  await page.getByLabel('CPF').fill('39053344705');
  await submitButton.click();
  await capture('account-deletion-sent');
});

for (const state of ['loaded', 'loading', 'error'] as const) {
  test(`public reading pages ${state}`, async ({ page, request }) => {
    const capture = createCapture(
      page,
      state === 'loading' ? state : undefined,
    );
    const { items } = await (
      await request.get(`${API_URL}/tour-spaces`)
    ).json();
    const space = items.find(
      (item: { panoramaUrl?: string }) => item.panoramaUrl,
    );
    await simulateDataState(page, /\/(pages\/privacy|tour-spaces)$/, state);
    await page.goto(`${PORTAL_URL}privacidade/`);
    await capture(`privacy-${state}`);
    await page.goto(`${PORTAL_URL}tour/?space=${space.id}`);
    await capture(`tour-${state}`);
  });
}
