import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createErrorReply,
  openScreen,
  pressButton,
  pressTab,
  relaunchApp,
  renderApp,
  setAirplaneMode,
} from '../../support';

// A union replaces the bundled tile set, so these tests bring their own.
jest.mock('../../../assets/map-tiles/tile-set.json', () => ({
  bounds: { west: -47.5, south: -22.3, east: -47.3, north: -22.1 },
  minZoom: 12,
  maxZoom: 16,
  attribution: '© OpenStreetMap contributors',
}));

const HEADQUARTERS = {
  id: 'headquarters',
  name: 'Sede Central',
  kind: 'headquarters',
  lat: -22.2,
  lng: -47.4,
  phone: '1935550100',
  hours: 'Segunda a sexta, das 8h às 17h',
  address: {
    street: 'Rua do Comércio',
    number: '120',
    complement: null,
    district: 'Centro',
    city: 'Vale Sereno',
    state: 'SP',
  },
};
const CLUB = {
  ...HEADQUARTERS,
  id: 'club',
  name: 'Clube',
  kind: 'leisure',
  lat: -22.213,
};

async function openLocations(reply = { items: [CLUB, HEADQUARTERS] }) {
  const device = await renderApp({ replies: { 'GET /locations': reply } });
  await openScreen('Locations');
  return device;
}

async function layOutMap() {
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

async function openMap(reply?) {
  const device = await openLocations(reply);
  await layOutMap();
  return device;
}

async function pressPin(name) {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

function expectMapCenter(coordinates) {
  expect(screen.getByTestId('map-center')).toHaveTextContent(coordinates);
}

test('opens centered on the headquarters', async () => {
  await openMap();

  expectMapCenter('-22.2,-47.4');
});

test('a pin opens the address, hours and phone', async () => {
  await openMap();

  await pressPin('Sede Central');

  expect(
    screen.getByText('Rua do Comércio, 120 – Centro, Vale Sereno/SP'),
  ).toBeVisible();
  expect(screen.getByText('Segunda a sexta, das 8h às 17h')).toBeVisible();
  expect(screen.getByText('(19) 3555-0100')).toBeVisible();
});

test('Directions hands the coordinates to the maps app', async () => {
  const { platform } = await openMap();

  await pressPin('Clube');
  await pressButton('Directions');

  expect(platform.links.destinations).toEqual([{ lat: -22.213, lng: -47.4 }]);
});

test('the list calls a location', async () => {
  const { platform } = await openLocations({ items: [HEADQUARTERS] });

  await pressTab('List');
  await pressButton('Call');

  expect(platform.links.openedUrls).toEqual(['tel:+551935550100']);
});

test("My location shows the user's position and the distances", async () => {
  await openMap();

  await pressButton('My location');

  expectMapCenter('-22.204,-47.396');
  expect(screen.getByLabelText('You are here')).toBeVisible();
  expect(screen.getByText('Headquarters · 0.7 km away')).toBeVisible();
});

test.each([
  [{ status: 'denied' }, /allow location/],
  [
    { status: 'located', coordinates: { lat: -23.5, lng: -46.6 } },
    /outside the area/,
  ],
])(
  'the position result %j returns to the headquarters',
  async (result, message) => {
    const { platform } = await openMap();
    jest
      .spyOn(platform.geolocation, 'requestPosition')
      .mockResolvedValue(result);
    await pressPin('Clube');
    await pressButton('Close');

    await pressButton('My location');

    expectMapCenter('-22.2,-47.4');
    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

test('a location beyond the tiles has no pin but is still named', async () => {
  await openMap({ items: [HEADQUARTERS, { ...CLUB, lat: -24 }] });

  expect(screen.queryByLabelText('Clube')).toBeNull();
  expect(screen.getByRole('button', { name: /Clube/ })).toHaveTextContent(
    /Outside the map/,
  );
});

test('the pins survive an offline relaunch', async () => {
  const device = await openMap();
  await setAirplaneMode(device, true);

  await relaunchApp(device);
  await openScreen('Locations');
  await layOutMap();

  expect(screen.getByLabelText('Sede Central')).toBeVisible();
});

test('says when there are no locations', async () => {
  await openLocations({ items: [] });

  expect(await screen.findByText('No addresses yet')).toBeVisible();
});

test('a failed load can be retried', async () => {
  const { api } = await openLocations(
    createErrorReply(500, 'unexpected_error'),
  );
  await screen.findByRole('button', { name: 'Retry' });
  api.setReply('GET /locations', { items: [HEADQUARTERS] });

  await pressButton('Retry');

  expect(await screen.findByText('Sede Central')).toBeVisible();
});
