import { generateCpf } from '@brazilian-utils/brazilian-utils';

import { expect, test } from './support';
import { decodeSymbols } from './support/decode-symbols';
import { importCsv } from './support/import-wizard';

test("an imported member's card is accepted until the clerk suspends the member", async ({
  app,
  cardCheck,
  createPanel,
}) => {
  test.slow();
  const cpf = generateCpf();
  const panel = await createPanel('front_desk');

  await test.step('the clerk imports the member', async () => {
    await importCsv(panel, 'members', `Nome;CPF\r\nCecília Brandão;${cpf}\r\n`);
    await panel.open(`/members?filter=${JSON.stringify({ q: cpf })}`);
    await panel.getLink('Cecília Brandão').click();
  });

  const accessCode = await test.step('the clerk prints a code', async () => {
    await panel.pressButton('Código de acesso');
    await panel.pressButton('Gerar código');
    await expect(panel.getButton('Imprimir')).toBeVisible();
    await panel.page.emulateMedia({ media: 'print' });
    const printedCode = await panel.getText(/^\d{6}$/).innerText();
    await panel.page.emulateMedia({ media: 'screen' });
    await panel.pressButton('Fechar');
    return printedCode;
  });

  const cardImage = await test.step('the member opens the card', async () => {
    await app.launch();
    await app.pressButton('Sign in');
    await app.page.getByText('First access', { exact: true }).click();
    await app.fillField('CPF', cpf);
    await app.pressButton('I already have a code');
    await app.page.getByLabel('6-digit code').pressSequentially(accessCode);
    await app.fillField('New password', 'senha-da-cecilia');
    await app.pressButton('Save and sign in');
    await expect(app.getButton('Restricted Area')).toBeVisible();
    await app.pressButton('Card');
    await expect(app.page.getByLabel('Card QR code')).toBeVisible();
    return app.page.getByLabel('Card QR code').screenshot();
  });

  await test.step("the partner's camera accepts the card", async () => {
    await cardCheck.open();
    await cardCheck.scanWithCamera(cardImage);
    await expect(cardCheck.result).toContainText('Carteirinha válida');
    await expect(cardCheck.result).toContainText('Cecília Brandão');
  });

  await test.step('the clerk suspends the member', async () => {
    await panel.pressButton('Suspender');
    await panel.fillField('Motivo', 'Documento em análise');
    await panel.pressButton('Suspender');
    await expect(panel.getText('Sócio suspenso.')).toBeVisible();
  });

  await test.step("the partner's scanner refuses the same card", async () => {
    await cardCheck.scan((await decodeSymbols(cardImage)).QRCode!);
    await expect(cardCheck.result).toContainText('Carteirinha inválida');
    await expect(cardCheck.result).toContainText('O cadastro está suspenso.');
  });
});

test('a partner looks up a number only while holding a live key', async ({
  createPanel,
  cardCheck,
  member,
}) => {
  const partnerName = `Farmácia ${member.registrationNumber}`;
  const panel = await createPanel('front_desk');
  await panel.open('/partner-keys');
  await panel.pressButton('Nova chave');
  await panel.fillField('Nome do convênio', partnerName);
  await panel.pressButton('Emitir chave');
  const key = await panel.page
    .getByRole('dialog')
    .getByRole('code')
    .innerText();
  await panel.pressButton('Fechar');

  await cardCheck.open();
  await cardCheck.scan(member.registrationNumber);
  await expect(cardCheck.result).toContainText('informe abaixo a chave');
  await cardCheck.saveKey(key);
  await expect(cardCheck.result).toContainText('Carteirinha válida');

  await panel.page
    .getByRole('row', { name: partnerName })
    .getByRole('button')
    .click();
  await panel.pressButton('Revogar');
  await expect(panel.getText('Chave revogada.')).toBeVisible();
  await cardCheck.scan(member.registrationNumber);
  await expect(cardCheck.result).toContainText('foi revogada');
});
