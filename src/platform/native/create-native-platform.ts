import SystemClipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';

import type { DevicePlatform } from '../device-platform';
import { deviceFiles } from './device-files';
import { deviceGeolocation } from './device-geolocation';
import { devicePhotos } from './device-photos';
import { keychainSecrets } from './keychain-secrets';
import { openStorage } from './mmkv-storage';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { NativePager } from './NativePager';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { createNetworkStatus } from './netinfo-status';
import { createNotifeeGateway } from './notifee-gateway';
import { readAppConfig } from './read-app-config';
import { systemLinks } from './system-links';
import { createSystemAppearance } from './window-appearance';
import { createScreenBrightness } from './window-brightness';

export async function createNativePlatform(): Promise<DevicePlatform> {
  const config = readAppConfig();
  const [storage, network] = await Promise.all([
    openStorage(),
    createNetworkStatus(config.apiUrl),
  ]);

  return {
    config,
    secrets: keychainSecrets,
    ...storage,
    network,
    locale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    appearance: createSystemAppearance(),
    brightness: createScreenBrightness(),
    clipboard: {
      copyText: async text => SystemClipboard.setString(text),
      readText: () => SystemClipboard.getString(),
    },
    links: systemLinks,
    photos: devicePhotos,
    files: deviceFiles,
    geolocation: deviceGeolocation,
    push: createNotifeeGateway(config.apiUrl),
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
    MapView: NativeMapView,
    Pager: NativePager,
    PdfView: NativePdfView,
    WebView: NativeWebView,
  };
}
