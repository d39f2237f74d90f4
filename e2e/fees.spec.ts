import {
  isValidBoleto,
  isValidPixPayload,
} from '@brazilian-utils/brazilian-utils';
import type { APIRequestContext } from '@playwright/test';

import type { MemberFeeDetail } from '../src/services/api/endpoints.generated';
import { expect, postToApi, test, type MemberApp } from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function createFee(
  request: APIRequestContext,
  memberId: string,
  status: MemberFeeDetail['status'],
): Promise<MemberFeeDetail> {
  return postToApi(request, `/dev/members/${memberId}/fees`, { status });
}

async function openFee(app: MemberApp): Promise<void> {
  await app.pressButton('Fees');
  await app.pressButton(/R\$\s38,00/);
}

function readClipboard(app: MemberApp): Promise<string> {
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test("an overdue fee's whole line is copied in three taps from Home", async ({
  app,
  member,
  request,
}) => {
  const fee = await createFee(request, member.id, 'overdue');
  await app.signIn(member);

  await openFee(app);
  await app.pressButton('Copy digital line');

  await expect(app.getText('Digital line copied')).toBeVisible();
  const copiedLine = await readClipboard(app);
  expect(copiedLine).toBe(fee.slipDigitalLine);
  expect(isValidBoleto(copiedLine)).toBe(true);
});

test('an independent validator accepts the copied Pix code', async ({
  app,
  member,
  request,
}) => {
  await createFee(request, member.id, 'open');
  await app.signIn(member);

  await openFee(app);
  await app.pressButton('Copy Pix');

  await expect(app.getText('Pix code copied')).toBeVisible();
  expect(isValidPixPayload(await readClipboard(app))).toBe(true);
});

test('a paid fee shows no slip actions', async ({ app, member, request }) => {
  await createFee(request, member.id, 'paid');
  await app.signIn(member);

  await openFee(app);

  await expect(app.getText(/^Fee for /)).toBeVisible();
  await expect(app.getButton(/Copy|Download/)).toHaveCount(0);
});

test("the PDF of a slip opens with the member's name", async ({
  app,
  member,
  request,
}) => {
  await createFee(request, member.id, 'open');
  await app.signIn(member);

  await openFee(app);
  await app.pressButton('Download PDF');

  await expect(app.page.getByTestId('pdf-view')).toContainText(member.name);
});

test('a slip that was opened once is readable after an offline relaunch', async ({
  app,
  member,
  request,
}) => {
  const fee = await createFee(request, member.id, 'open');
  await app.signIn(member);
  await openFee(app);
  await expect(app.getText(fee.slipFormattedLine!)).toBeVisible();

  await app.setAirplaneMode(true);
  await app.relaunch();
  await openFee(app);

  await expect(app.getText(fee.slipFormattedLine!)).toBeVisible();
});
