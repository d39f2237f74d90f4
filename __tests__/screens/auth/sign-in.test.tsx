import { act, screen } from '@testing-library/react-native';

import {
  FAKE_MEMBER,
  TIMEOUT_REPLY,
  createErrorReply,
  fillField,
  openScreen,
  pressButton,
  renderApp,
  setClock,
} from '../../support';

async function submitCredentials(password = FAKE_MEMBER.password) {
  await fillField('CPF', '529.982.247-25');
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitCode(code: string, password = 'a new password') {
  await fillField('6-digit code', code);
  await fillField('New password', password);
  await pressButton('Save and sign in');
}

describe('sign in', () => {
  test('continues to the requested screen', async () => {
    await renderApp();
    await pressButton('Card');

    await submitCredentials();

    expect(await screen.findByLabelText('Card QR code')).toBeVisible();
  });

  test('reports a wrong password', async () => {
    await renderApp();
    await pressButton('Sign in');

    await submitCredentials('wrong password');

    expect(await screen.findByText('CPF or password incorrect')).toBeVisible();
  });

  test('counts a lockout down, then allows another attempt', async () => {
    const lockout = createErrorReply(423, 'account_locked', {
      retryAfter: 900,
    });
    await renderApp({ replies: { 'POST /auth/login': lockout } });
    await pressButton('Sign in');
    await submitCredentials();
    expect(
      await screen.findByRole('button', { name: 'Try again in 15:00' }),
    ).toBeDisabled();

    setClock('2027-01-10T09:57:00-03:00');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('is disabled offline', async () => {
    await renderApp({ offline: true });

    await pressButton('Card');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    expect(
      screen.getByText('Sign in online once to save your card'),
    ).toBeVisible();
  });

  test('replaces a restricted screen when the session is revoked', async () => {
    const { accounts } = await renderApp({ signedIn: true });
    accounts.revokeSessions();

    await pressButton('Card');

    expect(await screen.findByText('Sign in to Balcão')).toBeVisible();
  });
});

describe('forgot password', () => {
  test('a code from the front desk signs in without requesting another', async () => {
    const { accounts, api } = await renderApp();
    await pressButton('Sign in');
    await fillField('CPF', FAKE_MEMBER.cpf);
    await pressButton('Forgot password');
    await pressButton('I already have a code');

    await submitCode(accounts.issueAccessCode());

    expect(await screen.findByText('Mariana')).toBeVisible();
    expect(api.getRequests('POST /auth/reset')).toEqual([]);
  });

  test('a pasted code may contain spaces', async () => {
    const { accounts } = await renderApp();
    const code = accounts.issueAccessCode();
    await openScreen('NewPassword', { cpf: FAKE_MEMBER.cpf });

    await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Mariana')).toBeVisible();
  });

  test('signs in with the new password when the response was lost', async () => {
    await renderApp({ replies: { 'POST /auth/reset/confirm': TIMEOUT_REPLY } });
    await openScreen('NewPassword', { cpf: FAKE_MEMBER.cpf });

    await submitCode('123456', FAKE_MEMBER.password);

    expect(await screen.findByText('Mariana')).toBeVisible();
  });

  test('reports an expired code', async () => {
    const { accounts } = await renderApp();
    const code = accounts.issueAccessCode();
    await openScreen('NewPassword', { cpf: FAKE_MEMBER.cpf });
    setClock('2027-01-10T09:57:00-03:00');

    await submitCode(code);

    expect(await screen.findByText(/^Wrong or expired code/)).toBeVisible();
  });

  test("shows the server's field error under its field", async () => {
    const refusal = createErrorReply(422, 'validation_failed', {
      fieldErrors: { password: 'string_too_short' },
    });
    await renderApp({ replies: { 'POST /auth/reset/confirm': refusal } });
    await openScreen('NewPassword', { cpf: FAKE_MEMBER.cpf });

    await submitCode('123456');

    expect(await screen.findByText('This is too short')).toBeVisible();
  });
});
