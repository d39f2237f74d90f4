import { API_URL, expect, test } from './support';

test('Card leads a visitor to Sign in, which rejects an invalid CPF', async ({
  app,
}) => {
  await app.launch();
  await app.pressButton('Card');

  await app.getField('CPF').pressSequentially('11111111111');

  await expect(app.getField('CPF')).toHaveValue('111.111.111-11');
  await expect(app.getText('Invalid CPF')).toBeVisible();
});

test('first access with the e-mailed code ends on the requested screen', async ({
  app,
  createMember,
  request,
}) => {
  const member = await createMember({ hasPassword: false });
  async function findCode() {
    const params = { recipient: member.email };
    const response = await request.get(`${API_URL}/dev/mail`, { params });
    const { items } = await response.json();
    return items[0]?.body.match(/\b\d{6}\b/)[0];
  }
  await app.launch();
  await app.pressButton('Card');
  await app.pressButton('First access');
  await app.fillField('CPF', member.cpf);
  await app.pressButton('Send code');
  await expect.poll(findCode).toBeDefined();

  await app.fillField('6-digit code', await findCode());
  await app.fillField('New password', 'minha senha nova');
  await app.pressButton('Save and sign in');

  await expect(app.page.getByLabel('Card QR code')).toBeVisible();
});

test('signing out offline erases the tokens and the card', async ({
  app,
  member,
}) => {
  await app.signIn(member);
  await app.setAirplaneMode(true);

  await app.pressButton('Restricted Area');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
  const storage = await app.page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toContain(member.name);
  expect(storage).not.toContain('refreshToken');
});
