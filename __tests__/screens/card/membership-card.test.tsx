import { act, screen } from '@testing-library/react-native';

import {
  buildCard,
  createErrorReply,
  pressButton,
  relaunchApp,
  renderApp,
  setAirplaneMode,
  setClock,
} from '../../support';

async function openCard(card = buildCard()) {
  const device = await renderApp({
    signedIn: true,
    replies: { 'GET /me/card': card },
  });
  await pressButton('Card');
  await screen.findByRole('img', { name: 'Card QR code' });
  return device;
}

test('shows the fields of the member', async () => {
  await openCard(buildCard({ cardExpiry: '2027-12-31' }));

  expect(screen.getByText('Mariana Alves Rocha')).toBeVisible();
  expect(screen.getByText('Operadora de caixa')).toBeVisible();
  expect(screen.getByText('Supermercados Boa Praça')).toBeVisible();
  expect(screen.getByText('31/12/2027')).toBeVisible();
  expect(screen.getByLabelText('Barcode of registration 048213')).toBeVisible();
});

test('is valid on its expiry day after UTC midnight', async () => {
  setClock('2027-01-10T21:00:00-03:00');
  await openCard(buildCard({ cardExpiry: '2027-01-10' }));

  expect(screen.queryByText('Expired')).toBeNull();
  expect(screen.queryByText('Invalid code')).toBeNull();
});

test("expires on screen at the union's midnight", async () => {
  setClock('2027-01-10T23:59:50-03:00');
  await openCard(buildCard({ cardExpiry: '2027-01-10' }));

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Expired')).toBeVisible();
  expect(screen.getByText('Invalid code')).toBeVisible();
});

test.each(['suspended', 'cancelled'] as const)(
  'marks the card of a %s member as suspended',
  async status => {
    await openCard(buildCard({ status }));

    expect(screen.getByText('Suspended')).toBeVisible();
    expect(screen.getByText('Invalid code')).toBeVisible();
  },
);

test("runs a clock in the union's time", async () => {
  await openCard();

  setClock('2027-01-10T12:41:26Z');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText(/^10\/01\/2027 · 09:41:2[67]$/)).toBeVisible();
});

test('shows the saved card weeks later, offline, with its date', async () => {
  const device = await openCard();
  await setAirplaneMode(device, true);
  setClock('2027-03-01T10:00:00-03:00');

  await relaunchApp(device);
  await pressButton('Card');

  expect(await screen.findByText('Saved offline on 10/01/2027')).toBeVisible();
});

test('shows the saved card while the request is still pending', async () => {
  const device = await openCard();
  device.api.setReply('GET /me/card', () => new Promise(() => {}));

  await relaunchApp(device);
  await pressButton('Card');

  expect(screen.getByRole('img', { name: 'Card QR code' })).toBeVisible();
});

test('shows the saved card when the server fails', async () => {
  const device = await openCard();
  device.api.setReply('GET /me/card', createErrorReply(500, 'internal_error'));

  await relaunchApp(device);
  await pressButton('Card');

  expect(await screen.findByText('Saved offline on 10/01/2027')).toBeVisible();
});

test('explains that an unsaved card needs a connection', async () => {
  await renderApp({ signedIn: true, offline: true });

  await pressButton('Card');

  expect(
    await screen.findByText('Sign in online once to save your card'),
  ).toBeVisible();
});

test('loads an unsaved card when the connection returns', async () => {
  const device = await renderApp({ signedIn: true, offline: true });
  await pressButton('Card');

  await setAirplaneMode(device, false);

  expect(await screen.findByText('Operadora de caixa')).toBeVisible();
});

test('maximizes the brightness only while it is open', async () => {
  const { platform } = await openCard();
  expect(platform.brightness.isMaximized).toBe(true);

  await pressButton('Back');

  expect(platform.brightness.isMaximized).toBe(false);
});

test('an expired card offers to call the union', async () => {
  const { platform } = await openCard(buildCard({ cardExpiry: '2027-01-09' }));

  await pressButton('Call');

  expect(platform.links.openedUrls).toEqual(['tel:+551935550100']);
});
