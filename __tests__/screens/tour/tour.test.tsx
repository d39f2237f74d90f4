import { fireEvent, screen } from '@testing-library/react-native';

import {
  openScreen,
  pressButton,
  renderApp,
  setAirplaneMode,
} from '../../support';

const POOL = {
  id: 'pool',
  name: 'Piscina',
  description: null,
  thumbnailUrl: null,
  tourUrl: 'https://example.org/tour',
};

async function openTourList() {
  const device = await renderApp({
    replies: { 'GET /tour-spaces': { items: [POOL] } },
  });
  await openScreen('TourList');
  await screen.findByText('Piscina');
  return device;
}

test('asks for a connection, then opens the viewer when it returns', async () => {
  const device = await openTourList();
  await setAirplaneMode(device, true);
  await pressButton(/Piscina/);
  expect(screen.getByText('Connect to view the tour')).toBeVisible();

  await setAirplaneMode(device, false);

  expect(screen.getByTestId('web-view')).toHaveTextContent(
    'https://example.org/tour',
  );
});

test('keeps a loaded panorama when the connection drops', async () => {
  const device = await openTourList();
  await pressButton(/Piscina/);
  fireEvent(screen.getByTestId('web-view'), 'load');

  await setAirplaneMode(device, true);

  expect(screen.getByTestId('web-view')).toBeVisible();
});

test('retries a page that failed to load', async () => {
  await openTourList();
  await pressButton(/Piscina/);
  fireEvent(screen.getByTestId('web-view'), 'error');
  expect(screen.getByText('The tour did not open')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByTestId('web-view')).toBeVisible();
});
