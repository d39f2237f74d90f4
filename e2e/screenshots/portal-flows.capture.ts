import {
  API_URL,
  getStaffCredentials,
  PANEL_VIEWPORT,
  postToApi,
  StaffPanel,
  type TestMember,
} from '../support';
import { PortalCamera, test } from './portal-camera';
import { readItems } from './portal-screens';

const LONG_NAME =
  'Maria Auxiliadora dos Santos Albuquerque Cavalcanti de Souza';

test.use({ viewport: PANEL_VIEWPORT });

test('panel session', async ({ page, context }) => {
  const panel = new StaffPanel(page);
  const camera = new PortalCamera(page, 'panel', 'flows');
  const { email, password } = getStaffCredentials('treasury');
  await panel.open('/');
  await panel.fillField('E-mail', email);
  await camera.captureColorSchemes('sign-in');
  await panel.fillField('Senha', 'senha-errada');
  await panel.pressButton('Entrar');
  await camera.captureColorSchemes('sign-in-refused');
  await panel.fillField('Senha', password);
  await panel.pressButton('Entrar');
  await page
    .getByRole('button', { name: /Tesouraria$/ })
    .last()
    .click();
  await camera.captureColorSchemes('account-menu');
  await page.getByRole('menuitem', { name: 'Trocar minha senha' }).click();
  await camera.captureColorSchemes('own-password');
  await panel.pressButton('Voltar');
  await context.clearCookies();
  await panel.getLink('Mensalidades').click();
  await camera.captureColorSchemes('session-expired');
});

test('panel forms', async ({ page, request }) => {
  const panel = new StaffPanel(page);
  const camera = new PortalCamera(page, 'panel', 'flows');
  const member = await postToApi<TestMember>(request, '/dev/members', {
    name: LONG_NAME,
  });
  await panel.signIn('administrator');
  await panel.open(`/members/${member.id}/show`);
  await camera.captureColorSchemes('long-name');
  await camera.captureNarrow('long-name', 1024);

  await panel.open(`/members/${member.id}`);
  await panel.fillField('Cargo', 'Fiscal de loja');
  const url = new URL(`/staff/members/${member.id}`, page.url()).href;
  const record = await (await page.request.get(url)).json();
  await page.request.put(url, { data: { ...record, jobTitle: 'Gerente' } });
  await panel.pressButton('Salvar');
  await camera.captureColorSchemes('edit-conflict');

  page.on('dialog', question => question.accept());
  await panel.open('/slots');
  await panel.pressButton('Ver prévia');
  await camera.captureColorSchemes('invalid-form');
  await panel.chooseOption('Profissional', 'Dra. Helena Prado');
  await page.getByLabel(/^Limpeza dental/).check();
  await panel.getButton('Abrir calendário').first().click();
  await camera.captureColorSchemes('calendar');
  await page.keyboard.press('Escape');
  await panel.pressButton('Ver prévia');
  await camera.captureColorSchemes('slot-plan');
});

test('panel return file', async ({ page, request }) => {
  const panel = new StaffPanel(page);
  const camera = new PortalCamera(page, 'panel', 'flows');
  await panel.signIn('treasury');
  // One member's registration, repeated, changes nothing that other captures show.
  const [payment] = await readItems<{ memberId: string }>(
    panel,
    'payments?status=applied&source=bank_return',
  );
  const response = await request.get(`${API_URL}/dev/bank/register`, {
    params: { memberId: payment!.memberId },
  });
  const files = {
    refused: Buffer.from('Nome;CPF'),
    imported: await response.body(),
  };
  await panel.open('/return-imports');
  for (const [outcome, buffer] of Object.entries(files)) {
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'retorno.ret', mimeType: 'text/plain', buffer });
    await panel.getButton('Fechar').waitFor();
    await camera.captureColorSchemes(`return-${outcome}`);
    await panel.pressButton('Fechar');
  }
});
