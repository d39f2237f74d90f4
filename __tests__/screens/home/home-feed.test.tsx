import { screen } from '@testing-library/react-native';

import {
  buildCard,
  pressButton,
  pressTab,
  renderApp,
  SAMPLE_UNION,
} from '../../support';

test('falls back to Portuguese on a device in another language', async () => {
  await renderApp({ languageTag: 'es-AR' });

  expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
});

test('opens WhatsApp with the country code', async () => {
  const { platform } = await renderApp();

  await pressButton('WhatsApp');

  expect(platform.links.openedUrls).toEqual(['https://wa.me/5519995550100']);
});

test('omits a channel that the union lacks', async () => {
  const union = { ...SAMPLE_UNION, facebookUrl: null };
  await renderApp({ replies: { 'GET /union': union } });

  await screen.findByRole('button', { name: 'Instagram' });

  expect(screen.queryByRole('button', { name: 'Facebook' })).toBeNull();
});

test('opens an online service in the in-app browser', async () => {
  const { platform } = await renderApp();
  await pressTab('Services');

  await pressButton(/^Complaint/);

  expect(platform.links.inAppBrowserUrls).toEqual([
    'https://example.org/denuncia',
  ]);
});

test('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const cardWithoutQrPayload = { ...buildCard(), qrPayload: '' };
  await renderApp({
    signedIn: true,
    replies: { 'GET /me/card': cardWithoutQrPayload },
  });
  await pressButton('Card');

  await pressButton('Back to Home');

  expect(await screen.findByText('Mariana')).toBeVisible();
  consoleError.mockRestore();
});
