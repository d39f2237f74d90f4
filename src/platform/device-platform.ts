import type { ComponentType } from 'react';

import type { AppConfig } from './app-config';
import type { Clipboard } from './clipboard';
import type { DatePickerProps } from './date-picker';
import type { DeviceLocale } from './device-locale';
import type { ExternalLinks } from './external-links';
import type { Files } from './files';
import type { Geolocation } from './geolocation';
import type { KeyValueStorage } from './key-value-storage';
import type { MapViewProps } from './map-view';
import type { NetworkStatus } from './network-status';
import type { PagerProps } from './pager';
import type { PdfViewProps } from './pdf-view';
import type { CameraViewProps, Photos } from './photos';
import type { PushGateway } from './push-gateway';
import type { ScreenBrightness } from './screen-brightness';
import type { SecretStorage } from './secret-storage';
import type { SplashScreen } from './splash-screen';
import type { SystemAppearance } from './system-appearance';
import type { WebViewProps } from './web-view';

/** Every device capability that the app uses. The entry point provides it. */
export interface DevicePlatform {
  config: AppConfig;
  secrets: SecretStorage;
  /** Settings and public content. Not encrypted. */
  publicStorage: KeyValueStorage;
  /** The signed-in member's data, encrypted with a key in the keychain. */
  memberStorage: KeyValueStorage;
  network: NetworkStatus;
  locale: DeviceLocale;
  splash: SplashScreen;
  appearance: SystemAppearance;
  brightness: ScreenBrightness;
  clipboard: Clipboard;
  links: ExternalLinks;
  photos: Photos;
  files: Files;
  geolocation: Geolocation;
  push: PushGateway;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
}
