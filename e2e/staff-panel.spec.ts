import { generateCpf } from '@brazilian-utils/brazilian-utils';

import {
  expect,
  getStaffCredentials,
  PANEL_VIEWPORT,
  StaffPanel,
  test,
} from './support';

test('signing in shows only the departments of the role', async ({
  createPanel,
}) => {
  const { email, password } = getStaffCredentials('communications');
  const panel = await createPanel();
  await panel.open('/');

  await panel.fillField('E-mail', email);
  await panel.fillField('Senha', password);
  await panel.pressButton('Entrar');

  await expect(panel.getLink('Início')).toBeVisible();
  await expect(panel.getLink('Sócios')).toBeHidden();
  await expect(panel.getLink('Equipe')).toBeHidden();
});

test('an expired session asks for the password and keeps the form', async ({
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open('/members/create');
  await panel.fillField('Nome completo', 'Olga Teles');
  await panel.fillField('CPF', generateCpf());

  await panel.page.context().clearCookies();
  await panel.pressButton('Salvar');
  await panel.fillField('Senha', getStaffCredentials('front_desk').password);
  await panel.pressButton('Entrar');
  await panel.pressButton('Salvar');

  await expect(
    panel.page.getByRole('heading', { name: 'Olga Teles' }),
  ).toBeVisible();
});

test('a clerk corrects a refused CPF without losing the form', async ({
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open('/members/create');
  await panel.fillField('Nome completo', 'Rute Prado');
  await panel.fillField('CPF', '111.111.111-11');
  await panel.fillField('Mensalidade individual', '2550');
  await panel.fillField('CEP', '01310-100');
  await expect(panel.getField('Rua')).toHaveValue('Avenida Paulista');
  await panel.pressButton('Salvar');
  await expect(panel.getText('CPF inválido.')).toBeVisible();

  await panel.fillField('CPF', generateCpf());
  await panel.pressButton('Salvar');

  await expect(
    panel.page.getByRole('heading', { name: 'Rute Prado' }),
  ).toBeVisible();
  await expect(panel.getText('R$ 25,50')).toBeVisible();
});

test("the back arrow returns to the list's search", async ({
  createPanel,
  member,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open(`/members?filter=${JSON.stringify({ q: member.cpf })}`);
  await panel.getLink(member.name).click();

  await panel.getLink('Voltar').click();

  await expect(panel.getField('Buscar')).toHaveValue(member.cpf);
});

test('a list that failed offline loads when the connection returns', async ({
  browser,
}) => {
  // Unwatched, because Chromium logs each request that fails offline.
  const context = await browser.newContext({ viewport: PANEL_VIEWPORT });
  const panel = new StaffPanel(await context.newPage());
  await panel.signIn('clinic');
  await panel.open('/');
  await panel.getLink('Procedimentos').waitFor();

  await context.setOffline(true);
  await panel.getLink('Procedimentos').click();
  await expect(panel.getText('Sem internet.')).toBeVisible();
  await expect(panel.getText('Não foi possível carregar')).toBeVisible();
  await context.setOffline(false);

  await expect(panel.getLink('Restauração')).toBeVisible();
  await context.close();
});
