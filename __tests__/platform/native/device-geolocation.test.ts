import { getCurrentPosition } from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';

import { deviceGeolocation } from '../../../src/platform/native/device-geolocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('returns the position once permitted', async () => {
  request.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: -22.2, longitude: -47.4 } }),
  );

  expect(await deviceGeolocation.requestPosition()).toEqual({
    status: 'located',
    coordinates: { lat: -22.2, lng: -47.4 },
  });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('the permission result %s gives %s', async (permission, status) => {
  request.mockResolvedValue(permission);

  expect(await deviceGeolocation.requestPosition()).toEqual({ status });
});

test('a timeout gives unavailable', async () => {
  request.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );

  expect(await deviceGeolocation.requestPosition()).toEqual({
    status: 'unavailable',
  });
});
