import type { Geolocation } from '../../../src/platform';

export const browserGeolocation: Geolocation = {
  requestPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        ({ code, PERMISSION_DENIED }) =>
          resolve({
            status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { timeout: 10_000 },
      ),
    ),
};
