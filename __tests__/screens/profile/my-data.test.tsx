import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TokenStore } from '../../../src/services/auth/token-store';
import {
  createErrorReply,
  fillField,
  openScreen,
  pressButton,
  renderApp,
  setAirplaneMode,
  TIMEOUT_REPLY,
  type DeviceOptions,
} from '../../support';

const PROFILE = {
  name: 'Mariana Alves Rocha',
  cpf: '52998224725',
  birthDate: '1991-04-18',
  phone: '19998761234',
  email: 'mariana@example.com',
  hasPhoto: false,
  address: {
    postalCode: '13990100',
    street: 'Avenida dos Ipês',
    number: '45',
    complement: null,
    district: 'Jardim Primavera',
    city: 'Vale Sereno',
    state: 'SP',
  },
};
const PAULISTA = {
  street: 'Avenida Paulista',
  district: 'Bela Vista',
  city: 'São Paulo',
  state: 'SP',
};
const SMALL_TOWN = {
  street: null,
  district: null,
  city: 'Serra Mansa',
  state: 'SP',
};

async function openMyData(replies: DeviceOptions['replies'] = {}) {
  const device = await renderApp({
    signedIn: true,
    replies: { 'GET /me': PROFILE, 'PUT /me': PROFILE, ...replies },
  });
  await openScreen('MyData');
  await screen.findByDisplayValue('Avenida dos Ipês');
  return device;
}

function createDeferredReply() {
  let resolveReply: (body: object) => void;
  const promise = new Promise(resolve => (resolveReply = resolve));
  return {
    reply: () => promise,
    sendReply: (body: object) => act(async () => resolveReply(body)),
  };
}

test('saves the looked-up address without masks', async () => {
  const { api } = await openMyData();

  await fillField('Postal code', '13990010');
  await screen.findByDisplayValue('Rua do Comércio');
  await pressButton('Save');

  expect(api.getRequests('PUT /me')[0]?.body).toEqual({
    birthDate: '1991-04-18',
    phone: '19998761234',
    email: 'mariana@example.com',
    currentPassword: null,
    address: {
      postalCode: '13990010',
      street: 'Rua do Comércio',
      number: '45',
      complement: null,
      district: 'Centro',
      city: 'Vale Sereno',
      state: 'SP',
    },
  });
});

test('a lookup that times out after 5 s asks for manual entry', async () => {
  const { api } = await openMyData({ 'GET /cep/01310100': TIMEOUT_REPLY });

  await fillField('Postal code', '01310100');

  expect(
    await screen.findByText('Address not found, fill in manually'),
  ).toBeVisible();
  expect(api.getRequests('GET /cep/01310100')[0]?.timeoutMs).toBe(5000);
});

test('a late lookup fills only the fields that were not edited', async () => {
  const { reply, sendReply } = createDeferredReply();
  await openMyData({ 'GET /cep/01310100': reply });

  await fillField('Postal code', '01310100');
  await fillField('Street', 'Rua Augusta');
  await sendReply(PAULISTA);

  expect(await screen.findByDisplayValue('Bela Vista')).toBeVisible();
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Rua Augusta');
});

test('the reply for a replaced postal code is ignored', async () => {
  const { reply, sendReply } = createDeferredReply();
  await openMyData({ 'GET /cep/01310100': reply });

  await fillField('Postal code', '01310100');
  await fillField('Postal code', '0131010');
  await sendReply(PAULISTA);

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Vale Sereno');
});

test("a town's single postal code clears the previous street", async () => {
  await openMyData({ 'GET /cep/13999000': SMALL_TOWN });

  await fillField('Postal code', '13999000');

  await screen.findByDisplayValue('Serra Mansa');
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('');
});

test("a town's single postal code keeps a typed street", async () => {
  await openMyData({ 'GET /cep/13999000': SMALL_TOWN });
  await fillField('Street', 'Rua Um');

  await fillField('Postal code', '13999000');

  await screen.findByDisplayValue('Serra Mansa');
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Rua Um');
});

test("saving keeps the front desk's change to an unedited field", async () => {
  const { api } = await openMyData();
  api.setReply('GET /me', { ...PROFILE, phone: '1933334444' });

  await fillField('Number', '77');
  await pressButton('Save');

  expect(api.getRequests('PUT /me')[0]?.body).toMatchObject({
    phone: '1933334444',
    address: { number: '77' },
  });
});

test('an edit made before a refresh is saved', async () => {
  const device = await openMyData();
  await fillField('Number', '77');
  device.api.setReply('GET /me', { ...PROFILE, phone: '1933334444' });
  await setAirplaneMode(device, true);
  await setAirplaneMode(device, false);
  await screen.findByDisplayValue('(19) 3333-4444');

  await pressButton('Save');

  expect(device.api.getRequests('PUT /me')[0]?.body).toMatchObject({
    address: { number: '77' },
  });
});

test('a save that ends after leaving keeps the next screen open', async () => {
  const { reply, sendReply } = createDeferredReply();
  await openMyData({ 'PUT /me': reply });
  await fillField('Number', '77');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  await pressButton('Back');
  await pressButton('Leave anyway');
  await pressButton('Card');

  await sendReply(PROFILE);

  expect(screen.getByLabelText('Card QR code')).toBeVisible();
});

test('a session that the server ended is explained', async () => {
  const { accounts } = await openMyData();
  accounts.revokeSessions();

  await pressButton('Save');

  expect(
    await screen.findByText('Your session ended. Sign in again.'),
  ).toBeOnTheScreen();
});

test('a refreshed profile keeps the edited fields', async () => {
  const device = await openMyData();
  await fillField('Number', '77');

  device.api.setReply('GET /me', { ...PROFILE, phone: '1933334444' });
  await setAirplaneMode(device, true);
  await setAirplaneMode(device, false);

  expect(await screen.findByDisplayValue('(19) 3333-4444')).toBeVisible();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('77');
});

test('a new e-mail is not sent without the current password', async () => {
  const { api } = await openMyData();

  await fillField('E-mail', 'nova@example.com');
  await pressButton('Save');

  expect(await screen.findByText('Enter your password')).toBeVisible();
  expect(api.getRequests('PUT /me')).toEqual([]);
});

test('a wrong current password shows under its field', async () => {
  await openMyData({
    'PUT /me': createErrorReply(422, 'current_password_incorrect', {
      fieldErrors: { currentPassword: 'current_password_incorrect' },
    }),
  });

  await fillField('E-mail', 'nova@example.com');
  await fillField('Current password', 'errada');
  await pressButton('Save');

  expect(await screen.findByText('Incorrect password')).toBeVisible();
});

test('changing the password stores the returned tokens', async () => {
  const { api, accounts, platform } = await openMyData();
  const tokens = accounts.issueTokens();
  api.setReply('PUT /me/password', tokens);

  await pressButton('Change password');
  await fillField('Current password', 'senha antiga');
  await fillField('New password', 'minha senha nova');
  await pressButton('Save new password');

  await screen.findByText('Password changed');
  const tokenStore = new TokenStore(platform.secrets);
  await tokenStore.loadTokens();
  expect(tokenStore.getTokens()).toEqual(tokens);
});

test('a request refused during a slow password change keeps the member signed in', async () => {
  const device = await openMyData();
  const { reply, sendReply } = createDeferredReply();
  device.api.setReply('PUT /me/password', () => {
    device.accounts.revokeSessions();
    return reply();
  });
  await pressButton('Change password');
  await fillField('Current password', 'senha antiga');
  await fillField('New password', 'minha senha nova');
  fireEvent.press(screen.getByRole('button', { name: 'Save new password' }));
  await waitFor(() =>
    expect(device.api.getRequests('PUT /me/password')).toHaveLength(1),
  );

  await setAirplaneMode(device, true);
  await setAirplaneMode(device, false);
  await waitFor(() =>
    expect(device.api.getRequests('POST /auth/refresh')).not.toEqual([]),
  );
  await sendReply(device.accounts.issueTokens());

  await screen.findByText('Password changed');
  expect(screen.getByLabelText('Postal code')).toBeVisible();
});

test('uploads a missing card photo', async () => {
  const { platform } = await openMyData({
    'POST /me/photo-upload': { uploadUrl: '/me/photo-upload/token' },
  });

  await pressButton('Add card photo');
  await pressButton('Gallery');
  await pressButton('Use this photo');

  expect(platform.files.uploads).toEqual([
    {
      url: 'https://api.test/me/photo-upload/token',
      uri: 'file:///gallery-cropped.jpg',
    },
  ]);
});
