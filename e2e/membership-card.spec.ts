import { expect, test } from './support';
import { decodeSymbols } from './support/decode-symbols';

test('the card shows after an offline relaunch', async ({
  app,
  createMember,
}) => {
  const member = await createMember({ name: 'Joana Prado', hasPhoto: true });
  await app.signIn(member);
  await app.pressButton('Card');
  await expect(app.getText('Joana Prado')).toBeVisible();

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.pressButton('Card');

  await expect(
    app.getText(/^Saved offline on \d\d\/\d\d\/\d{4}$/),
  ).toBeVisible();
  await expect(app.getText('Joana Prado')).toBeVisible();
  await expect(
    app.page.locator('img[src^="data:image/jpeg"]').filter({ visible: true }),
  ).toHaveCount(1);
});

test('a card that expired yesterday shows "Expired"', async ({
  app,
  createMember,
}) => {
  await app.signIn(await createMember({ daysUntilCardExpiry: -1 }));

  await app.pressButton('Card');

  await expect(app.getText('Expired')).toBeVisible();
  await expect(app.getText('Invalid code')).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`ZXing reads both codes from a screenshot in the ${theme} theme`, async ({
    app,
    member,
  }) => {
    const cardResponse = app.page.waitForResponse('**/me/card');
    await app.signIn(member, { theme });
    const { qrPayload } = await (await cardResponse).json();
    await app.pressButton('Card');
    await expect(app.page.getByLabel('Card QR code')).toBeVisible();

    const symbols = await decodeSymbols(await app.page.screenshot());

    expect(symbols).toEqual({
      QRCode: qrPayload,
      Code128: member.registrationNumber,
    });
  });
}
