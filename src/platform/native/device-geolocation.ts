import { Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { Geolocation, PositionResult } from '../geolocation';

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve =>
    GeolocationService.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      () => resolve({ status: 'unavailable' }),
      {
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        // Android's own provider, which works without Google Play services.
        forceLocationManager: true,
        maximumAge: 60_000,
        timeout: 10_000,
      },
    ),
  );
}

export const deviceGeolocation: Geolocation = {
  async requestPosition() {
    const permission = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    );
    if (permission === 'granted') {
      return readPosition();
    }
    return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
  },
};
