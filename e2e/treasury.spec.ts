import type { APIRequestContext } from '@playwright/test';

import { API_URL, expect, postToApi, test, type StaffPanel } from './support';

// A billing run and a remittance change every member's slips, so these tests run one at a time.
test.describe.configure({ mode: 'default' });

/** Has the development bank answer the member's slip, and imports that return file. */
async function importBankAnswer(
  panel: StaffPanel,
  request: APIRequestContext,
  action: 'register' | 'pay',
  memberId: string,
): Promise<void> {
  const response = await request.get(`${API_URL}/dev/bank/${action}`, {
    params: { memberId },
    failOnStatusCode: true,
  });
  await panel.open('/return-imports');
  await panel.page.locator('input[type=file]').setInputFiles({
    name: `${action}.ret`,
    mimeType: 'text/plain',
    buffer: await response.body(),
  });
  await expect(panel.getText('Retorno importado.')).toBeVisible();
  await panel.pressButton('Fechar');
}

test('a month is issued, remitted and paid, and the statement balances in the app', async ({
  app,
  member,
  createPanel,
  request,
}) => {
  const panel = await createPanel('treasury');
  await panel.open('/fees');
  await panel.pressButton('Emitir o mês');
  await expect(panel.getText('Mensalidades a emitir')).toBeVisible();
  await panel.pressButton('Emitir mensalidades');
  await panel.getLink('Ir para a remessa').click();
  await panel.pressButton('Gerar remessa');
  await panel.pressButton('Gerar arquivo');
  await expect(panel.getText(/^Remessa gerada/)).toBeVisible();
  const download = panel.page.waitForEvent('download');
  await panel.page.getByRole('button', { name: /^Baixar remessa/ }).click();
  expect((await download).suggestedFilename()).toMatch(/\.rem$/);
  await panel.pressButton('Fechar');

  await importBankAnswer(panel, request, 'register', member.id);
  await importBankAnswer(panel, request, 'pay', member.id);

  await app.signIn(member);
  await app.pressButton('Fees');
  await expect(app.getText('Paid')).toBeVisible();
  await app.pressButton('Statement');
  await expect(app.getText('Balance · up to date')).toBeVisible();
});

test('a counter payment settles the fee and prints a receipt', async ({
  member,
  createPanel,
  request,
}) => {
  const fee = await postToApi<{ id: string }>(
    request,
    `/dev/members/${member.id}/fees`,
    { status: 'overdue' },
  );
  const panel = await createPanel('treasury');
  await panel.open(`/fees/${fee.id}/show`);

  await panel.pressButton('Receber no balcão');
  await panel.pressButton('Registrar pagamento');

  await expect(panel.getText('Paga')).toBeVisible();
  await expect(panel.getText('Baixa aguarda remessa')).toBeVisible();
  await panel.page.emulateMedia({ media: 'print' });
  await expect(panel.getText('Recibo de mensalidade')).toBeVisible();
  await expect(panel.getText(member.registrationNumber)).toBeVisible();
});
