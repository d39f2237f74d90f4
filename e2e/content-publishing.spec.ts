import type { Page } from '@playwright/test';

import { API_URL, expect, PORTAL_URL, test, type StaffPanel } from './support';

async function chooseAssets(
  panel: StaffPanel,
  buttonName: string,
  names: string[],
): Promise<void> {
  const chooser = panel.page.waitForEvent('filechooser');
  await panel.pressButton(buttonName);
  await (
    await chooser
  ).setFiles(names.map(name => `server/dev/assets/${name}`));
}

async function startArticle(panel: StaffPanel, title: string): Promise<void> {
  await panel.open('/news/create');
  await panel.fillField('Título', title);
  await panel.chooseOption('Categoria', 'Clube');
}

async function searchPublicNews(page: Page, search: string) {
  const response = await page.request.get(`${API_URL}/news`, {
    params: { search },
  });
  return (await response.json()).items;
}

test('a published article appears on Home and stays readable offline', async ({
  app,
  createPanel,
}) => {
  const panel = await createPanel('communications');
  const title = 'Festa junina do clube';
  await startArticle(panel, title);
  await panel.page
    .getByRole('textbox', { name: 'Texto' })
    .fill('Traga a família.');
  await chooseAssets(panel, 'Adicionar fotos', [
    'pictures/party.webp',
    'pictures/trophy.webp',
  ]);
  await expect(panel.getButton('Remover a foto 2')).toBeVisible();
  await panel.page.getByRole('radio', { name: 'Publicar agora' }).check();
  await panel.pressButton('Salvar');
  await expect
    .poll(async () =>
      (await panel.page.request.get(`${API_URL}/news?limit=5`)).text(),
    )
    .toContain(title);

  await app.launch();
  await app.pressButton(new RegExp(title));
  await app.pressButton('Photo 1 of 2');
  await app.pressButton('Next photo');
  await expect(app.getText('Photo 2 of 2')).toBeVisible();

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.pressButton(new RegExp(title));
  await expect(app.getText('Traga a família.')).toBeVisible();
  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Photo 2 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    288,
  );
});

test('staff preview, publish and unpublish an article with a gallery', async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  const { page } = panel;
  const title = 'Gincana <b>aquática</b>';
  await startArticle(panel, title);
  await page.getByRole('textbox', { name: 'Texto' }).click();
  await page.keyboard.type('Entrada ');
  await panel.pressButton('Negrito');
  await page.keyboard.type('franca');
  await page.keyboard.press('Enter');
  await panel.pressButton('Link');
  await panel.fillField('Site ou e-mail', 'example.org/gincana');
  await panel.pressButton('Aplicar');
  await chooseAssets(panel, 'Enviar imagem', ['pictures/pool.webp']);
  await chooseAssets(panel, 'Adicionar fotos', [
    'pictures/party.webp',
    'pictures/trophy.webp',
  ]);
  await expect(panel.getButton('Remover a foto 2')).toBeVisible();

  await panel.pressButton('Ver no celular');
  const preview = page.getByRole('dialog');
  await expect(preview.getByText(title)).toBeVisible();
  await expect(preview.locator('strong').first()).toHaveText('franca');
  await expect(preview.getByRole('link')).toHaveAttribute(
    'href',
    'https://example.org/gincana',
  );
  await expect(preview.locator('img')).toHaveCount(3);
  await panel.pressButton('Continuar editando');

  await page.getByRole('radio', { name: 'Publicar agora' }).check();
  await panel.pressButton('Salvar');
  const row = page.getByRole('row', { name: title });
  await expect(row).toContainText('Publicada');
  expect(await searchPublicNews(page, 'gincana aquatica')).toMatchObject([
    { title },
  ]);

  await row.getByRole('button', { name: 'Tirar do ar' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Tirar do ar' })
    .click();
  await expect(row).toContainText('Rascunho');
  expect(await searchPublicNews(page, 'gincana aquatica')).toEqual([]);
});

test('a refused schedule keeps the form, and a future one is saved in the union’s time', async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  await startArticle(panel, 'Baile do centenário');
  await panel.page.getByRole('radio', { name: 'Agendar' }).check();
  await panel.fillField('Publicar em', '01/05/2020 08:30');
  await panel.pressButton('Salvar');
  await expect(
    panel.getText('Escolha um dia e uma hora que ainda não passaram.'),
  ).toBeVisible();

  await panel.fillField('Publicar em', '01/05/2099 08:30');
  await panel.pressButton('Salvar');

  await expect(
    panel.page.getByRole('row', { name: 'Baile do centenário' }),
  ).toContainText('Agendada01/05/2099 08:30');
});

test('the tour page shows an uploaded panorama', async ({ page }) => {
  const { items } = await (
    await page.request.get(`${API_URL}/tour-spaces`)
  ).json();

  await page.goto(new URL(items[0].tourUrl, PORTAL_URL).href);

  const viewer = page.getByRole('img', { name: 'Recepção da sede em 360°' });
  await expect(viewer.locator('canvas')).toBeVisible();
  await expect(viewer.getByText('Carregando…')).toBeHidden();
});

test('the tour page ignores an image address in its query', async ({
  page,
}) => {
  await page.goto(
    `${PORTAL_URL}tour/?space=/portal/logo.svg&panorama=/portal/logo.svg`,
  );

  await expect(page.getByRole('alert')).toHaveText(
    'Este espaço não está mais no tour virtual.',
  );
});

test('the privacy policy is readable without signing in', async ({ page }) => {
  await page.goto(`${PORTAL_URL}privacidade/`);

  await expect(
    page.getByRole('heading', { name: 'Seus direitos' }),
  ).toBeVisible();
});
