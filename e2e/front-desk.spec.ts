import { generateCpf } from '@brazilian-utils/brazilian-utils';

import { expect, PORTAL_URL, test } from './support';

test('a search with one match opens the record', async ({
  member,
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open('/');

  await panel.fillField('Buscar sócio', member.cpf);
  await panel.pressButton('Buscar');

  await expect(panel.page).toHaveURL(new RegExp(`/members/${member.id}/show$`));
});

test('the form names the member who already has the typed CPF', async ({
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open('/members/create');

  await panel.fillField('CPF', '529.982.247-25');

  await expect(
    panel.getText(
      'Este CPF é de Mariana Alves Rocha, matrícula 048213 (ativo).',
    ),
  ).toBeVisible();
});

test("a new employer is registered without leaving the member's form", async ({
  createPanel,
}) => {
  const cpf = generateCpf();
  const employerName = `Padaria ${cpf}`;
  const panel = await createPanel('front_desk');
  await panel.open('/members/create');
  await panel.fillField('Nome completo', 'Olívia Prates');
  await panel.fillField('CPF', cpf);

  await panel.page
    .getByRole('combobox', { name: 'Empresa' })
    .fill(employerName);
  await panel.page
    .getByRole('option', { name: `Cadastrar “${employerName}”` })
    .click();
  await panel.pressButton('Cadastrar empresa');
  await panel.pressButton('Salvar');

  await expect(
    panel.page.getByRole('heading', { name: 'Olívia Prates' }),
  ).toBeVisible();
  await expect(
    panel.page.getByRole('definition').getByText(employerName),
  ).toBeVisible();
});

test('editing a dependent keeps a change made meanwhile', async ({
  createMember,
  createPanel,
}) => {
  const member = await createMember({ dependentNames: ['Lia Prates'] });
  const panel = await createPanel('front_desk');
  const { request } = panel.page;
  await panel.open(`/members/${member.id}/show/dependents`);
  await panel.pressButton('Editar');
  const url = new URL(`/staff/members/${member.id}/dependents`, PORTAL_URL);
  const [dependent] = (await (await request.get(url.href)).json()).items;
  await request.put(`${url}/${dependent.id}`, {
    data: { ...dependent, name: 'Lia Prates Souza' },
    failOnStatusCode: true,
  });

  await panel.chooseOption('Parentesco', 'Enteado(a)');
  await panel.pressButton('Salvar');

  await expect(panel.getText(/^Enteado\(a\) · /)).toBeVisible();
  await expect(panel.getText('Lia Prates Souza')).toBeVisible();
});

test('the setup checklist links to the step that is missing', async ({
  createPanel,
}) => {
  const panel = await createPanel('administrator');
  await panel.page.route('**/staff/locations?*', route =>
    route.fulfill({ json: { items: [], total: 0 } }),
  );
  await panel.open('/');
  await expect(panel.getText(/^5 de 6 concluídos/)).toBeVisible();

  await panel.page
    .getByRole('link', { name: /^5 Ponha a sede no mapa/ })
    .click();

  await expect(panel.getText('Nenhum local ainda')).toBeVisible();
});
