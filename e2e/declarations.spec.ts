import type { Page } from '@playwright/test';

import {
  expect,
  PORTAL_URL,
  test,
  type MemberApp,
  type StaffPanel,
  type TestMember,
} from './support';

async function submitRequest(app: MemberApp): Promise<void> {
  await app.pressButton('Restricted Area');
  await app.pressButton('Declarations');
  await app.pressButton('New request');
  await app.page.getByRole('radio', { name: /Declaração de filiação/ }).click();
  await app.pressButton('Submit request');
  await expect(app.getText('Submitted')).toBeVisible();
}

async function startRequest(
  panel: StaffPanel,
  member: TestMember,
): Promise<void> {
  await panel.open('/declarations');
  await panel.page.getByPlaceholder('Nome, CPF ou matrícula').fill(member.cpf);
  await expect(panel.getLink('Declaração de filiação')).toHaveCount(1);
  await panel.getLink('Declaração de filiação').click();
  await panel.pressButton('Iniciar atendimento');
}

/** Prints a page of text with Chromium, as a clerk's word processor would. */
async function createPdf(page: Page, text: string): Promise<Buffer> {
  await page.setContent(text);
  return page.pdf();
}

test('a declaration that staff finish arrives as a push and opens as a PDF', async ({
  app,
  member,
  createPanel,
  createPage,
}) => {
  await app.signIn(member, { notificationPromptSeen: false });
  await app.pressButton('Turn on notifications');
  await submitRequest(app);
  const buffer = await createPdf(await createPage(), 'Assinada pela diretoria');
  const panel = await createPanel('front_desk');

  await startRequest(panel, member);
  await expect(app.getText('In progress')).toBeVisible();
  await panel.page.locator('input[type=file]').setInputFiles({
    name: 'assinada.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await panel.pressButton('Entregar e avisar o sócio');

  await app.pressButton(/^Your declaration is ready/);
  await app.pressButton('Download');
  await expect(app.page.getByTestId('pdf-view')).toContainText(
    'Assinada pela diretoria',
  );
});

test('the code printed on a generated declaration passes the public check', async ({
  app,
  member,
  createPanel,
  createPage,
}) => {
  await app.signIn(member);
  await submitRequest(app);
  const panel = await createPanel('front_desk');
  await startRequest(panel, member);
  await panel.pressButton('Gerar declaração');
  await expect(panel.getField('Texto da declaração')).toHaveValue(/Joana/);
  await panel.pressButton('Emitir e avisar o sócio');

  await app.pressButton('Download');
  const document = app.page.getByTestId('pdf-view');
  await expect(document).toContainText('Código de verificação');
  const [code] = (await document.textContent())!.match(/(\w{4}-){4}\w{4}/)!;
  const page = await createPage();
  await page.goto(`${PORTAL_URL}declaracao/#${code}`);

  await expect(page.getByText('Declaração autêntica')).toBeVisible();
  await expect(page.getByText(member.registrationNumber)).toBeVisible();
});

test("a notice from the panel reaches a visitor's open inbox", async ({
  app,
  createPanel,
}) => {
  const title = `Assembleia ${test.info().testId}`;
  await app.launch();
  await app.pressButton(/^Notifications/);
  const panel = await createPanel('communications');
  await panel.open('/notices');

  await panel.pressButton('Novo aviso');
  await panel.fillField('Título', title);
  await panel.fillField('Mensagem', 'Sexta-feira, às 19h, na sede.');
  await expect(panel.getText(/^Vai para [\d.]+ sócios e /)).toBeVisible();
  await panel.pressButton('Enviar aviso');

  await expect(app.getText(title)).toBeVisible();
});
