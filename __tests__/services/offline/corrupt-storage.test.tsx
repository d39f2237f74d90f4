import { screen } from '@testing-library/react-native';

import {
  mountApp,
  pressButton,
  relaunchApp,
  renderApp,
  setAirplaneMode,
} from '../../support';

const TRUNCATED_JSON = '{"version":1,"da';

test('corrupt settings restart the app at the tutorial', async () => {
  const device = await renderApp();
  device.platform.publicStorage.setItem('persist:root', TRUNCATED_JSON);

  await relaunchApp(device);

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeVisible();
});

test('corrupt tokens count as signed out', async () => {
  const device = await renderApp({ signedIn: true });
  await device.platform.secrets.setSecret('tokens', TRUNCATED_JSON);

  await relaunchApp(device);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a corrupt saved card is discarded', async () => {
  const device = await renderApp({ signedIn: true });
  await screen.findByText('Mariana Alves Rocha');
  await setAirplaneMode(device, true);
  const { memberStorage } = device.platform;
  for (const key of memberStorage.getAllKeys()) {
    memberStorage.setItem(key, TRUNCATED_JSON);
  }

  await relaunchApp(device);
  await pressButton('Card');

  expect(
    await screen.findByText('Sign in online once to save your card'),
  ).toBeVisible();
});

test('recovery discards a saved response of the wrong shape and keeps the card', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await renderApp({ signedIn: true });
  await screen.findByText('Mariana Alves Rocha');
  await setAirplaneMode(device, true);
  device.platform.publicStorage.setItem(
    'response:listNews({"limit":5})',
    JSON.stringify({ version: 1, savedAt: 0, data: {} }),
  );
  screen.unmount();
  mountApp(device);

  await pressButton('Back to Home');

  expect(await screen.findByText('Mariana Alves Rocha')).toBeVisible();
  consoleError.mockRestore();
});
