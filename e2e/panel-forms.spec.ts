import { randomUUID } from 'node:crypto';

import {
  expect,
  PANEL_VIEWPORT,
  PORTAL_URL,
  StaffPanel,
  test,
  type TestMember,
} from './support';

async function openMemberForm(
  panel: StaffPanel,
  member: TestMember,
): Promise<void> {
  await panel.open(`/members/${member.id}`);
  await expect(panel.getField('Nome completo')).toHaveValue(member.name);
}

async function readMember(
  panel: StaffPanel,
  member: TestMember,
): Promise<object> {
  const url = new URL(`/staff/members/${member.id}`, panel.page.url());
  return (await panel.page.request.get(url.href)).json();
}

/** Saves `changes` as a colleague does, without the open form's knowledge. */
async function changeMember(
  panel: StaffPanel,
  member: TestMember,
  changes: object,
): Promise<void> {
  const url = new URL(`/staff/members/${member.id}`, panel.page.url());
  await panel.page.request.put(url.href, {
    data: { ...(await readMember(panel, member)), ...changes },
    failOnStatusCode: true,
  });
}

async function saveForm(panel: StaffPanel): Promise<void> {
  await panel.pressButton('Salvar');
  await expect(panel.getText('Alterações salvas.')).toBeVisible();
}

test("saving keeps a colleague's change to another field", async ({
  createPanel,
  member,
}) => {
  const panel = await createPanel('front_desk');
  await openMemberForm(panel, member);
  await panel.fillField('Cargo', 'Fiscal de loja');
  await changeMember(panel, member, { phone: '11988887777' });

  await saveForm(panel);

  expect(await readMember(panel, member)).toMatchObject({
    jobTitle: 'Fiscal de loja',
    phone: '11988887777',
  });
});

test('two changes to one field are saved only after the clerk chooses one', async ({
  createPanel,
  member,
}) => {
  const panel = await createPanel('front_desk');
  await openMemberForm(panel, member);
  await panel.fillField('Cargo', 'Fiscal de loja');
  await panel.fillField('Telefone', '11977776666');
  await changeMember(panel, member, { jobTitle: 'Gerente' });

  await panel.pressButton('Salvar');
  await panel.getField('O que a outra pessoa salvou').check();
  await expect(panel.getField('Cargo')).toHaveValue('Gerente');
  expect(await readMember(panel, member)).toMatchObject({
    jobTitle: 'Gerente',
  });
  await panel.getField('O que eu digitei').check();
  await saveForm(panel);

  expect(await readMember(panel, member)).toMatchObject({
    jobTitle: 'Fiscal de loja',
    phone: '11977776666',
  });
});

test('leaving after a failed save asks before discarding the form', async ({
  createPanel,
  member,
}) => {
  const panel = await createPanel('front_desk');
  await openMemberForm(panel, member);
  await panel.fillField('Cargo', 'Fiscal de loja');
  await panel.page.route('**/staff/members/*', route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 403, json: { code: 'forbidden' } })
      : route.continue(),
  );
  await panel.pressButton('Salvar');
  await expect(panel.getText(/não permite esta ação/)).toBeVisible();

  const dialog = panel.page.waitForEvent('dialog');
  panel.page.on('dialog', question => question.dismiss());
  await panel.getLink('Início').click();

  expect((await dialog).message()).toContain('não foram salvas');
  await expect(panel.getField('Cargo')).toHaveValue('Fiscal de loja');
});

test('dates are typed and picked day first in an English browser', async ({
  createPanel,
}) => {
  const panel = await createPanel('treasury');
  await panel.open('/fees');
  await panel.pressButton('Emitir avulsa');
  const dueDate = panel.getField('Vencimento');
  await dueDate.pressSequentially('31/2/2031');
  await panel.pressButton('Emitir mensalidade');
  await expect(panel.getText(/^Digite uma data válida/)).toBeVisible();

  await dueDate.fill('05032031');
  await expect(dueDate).toHaveValue('05/03/2031');
  await panel.pressButton('Abrir calendário');
  await expect(panel.getText('março 2031')).toBeVisible();
  await panel.page.getByRole('gridcell', { name: '12' }).click();

  await expect(dueDate).toHaveValue('12/03/2031');
});

test('a save that the server refused on a path without an input can be repeated', async ({
  createPanel,
  member,
}) => {
  const panel = await createPanel('front_desk');
  await openMemberForm(panel, member);
  let isRefusing = true;
  await panel.page.route('**/staff/members/*', route =>
    isRefusing && route.request().method() === 'PUT'
      ? route.fulfill({
          status: 422,
          json: {
            code: 'validation_failed',
            fieldErrors: { period: 'end_before_start' },
          },
        })
      : route.continue(),
  );
  await panel.pressButton('Salvar');
  await expect(
    panel.getText('O fim precisa ser depois do início.'),
  ).toBeVisible();
  isRefusing = false;

  await saveForm(panel);
});

test('a form cannot be saved while its picture is uploading', async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  await panel.page.route('**/staff/content-files*', () => {});
  await panel.open('/leaders/create');
  await expect(panel.getButton('Salvar')).toBeEnabled();

  await panel.page
    .locator('input[type=file]')
    .setInputFiles('server/dev/assets/portraits/helena.jpg');

  await expect(panel.getButton('Salvar')).toBeDisabled();
});

test('Escape asks before discarding the text of a dialog', async ({
  createPanel,
}) => {
  const panel = await createPanel('clinic');
  await panel.open('/schedule-blocks');
  await panel.pressButton('Bloquear agenda');
  await panel.fillField('Motivo', 'Congresso');
  const dialog = panel.page.waitForEvent('dialog');
  panel.page.on('dialog', question => question.dismiss());

  await panel.page.keyboard.press('Escape');

  expect((await dialog).message()).toContain('descartar');
  await expect(panel.getField('Motivo')).toHaveValue('Congresso');
});

test('text typed offline survives the reconnection', async ({
  browser,
  member,
}) => {
  // Unwatched, because Chromium logs each request that fails offline.
  const context = await browser.newContext({ viewport: PANEL_VIEWPORT });
  const panel = new StaffPanel(await context.newPage());
  await panel.signIn('front_desk');
  await panel.open(`/members/${member.id}/show`);
  await panel.getLink('Editar').waitFor();
  await changeMember(panel, member, { phone: '11988887777' });
  await context.setOffline(true);
  await panel.getLink('Editar').click();
  await panel.fillField('Cargo', 'Fiscal de loja');

  await context.setOffline(false);
  await expect(panel.getField('Empresa')).toHaveValue('Lojas Girassol');
  await saveForm(panel);

  expect(await readMember(panel, member)).toMatchObject({
    jobTitle: 'Fiscal de loja',
    phone: '11988887777',
  });
  await context.close();
});

test('deleting a record does not ask about its unsaved changes', async ({
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  const response = await panel.page.request.post(
    new URL('/staff/employers', PORTAL_URL).href,
    { data: { name: `Bazar ${randomUUID()}` }, failOnStatusCode: true },
  );
  await panel.open(`/employers/${(await response.json()).id}`);
  await panel.fillField('Nome', 'Bazar Central');

  await panel.pressButton('Excluir');
  await panel.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Excluir' })
    .click();

  await expect(panel.getLink('Nova empresa')).toBeVisible();
});

test("uploading a panorama clears the tour form's missing source error", async ({
  createPanel,
}) => {
  const panel = await createPanel('communications');
  const errorText = panel.page.locator(
    'form .MuiFormHelperText-root.Mui-error',
  );
  await panel.open('/tour-spaces/create');
  await panel.fillField('Nome', 'Auditório');
  await panel.pressButton('Salvar');
  await expect(errorText).toBeVisible();

  await panel.page
    .locator('input[type=file]')
    .setInputFiles('server/dev/assets/panoramas/lobby.jpg');

  await expect(panel.getButton('Trocar imagem')).toBeVisible();
  await expect(errorText).toBeHidden();
});

test("a town's single postal code clears the previous street", async ({
  createPanel,
}) => {
  const panel = await createPanel('front_desk');
  await panel.open('/members/create');
  await panel.fillField('CEP', '01310-100');
  await expect(panel.getField('Rua')).toHaveValue('Avenida Paulista');

  await panel.fillField('CEP', '13999-000');

  await expect(panel.getField('Cidade')).toHaveValue('Serra Mansa');
  await expect(panel.getField('Rua')).toHaveValue('');
});
