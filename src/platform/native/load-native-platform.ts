import type { DevicePlatform } from '../device-platform';
import { createNativePlatform } from './create-native-platform';

let platformPromise: Promise<DevicePlatform> | null = null;

/** Returns the one platform of the process. After a rejection, the next call tries again. */
export function loadNativePlatform(): Promise<DevicePlatform> {
  platformPromise ??= createNativePlatform().catch(error => {
    platformPromise = null;
    throw error;
  });
  return platformPromise;
}
