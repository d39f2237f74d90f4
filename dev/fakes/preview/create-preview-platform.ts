import { version } from '../../../package.json';
import type { DevicePlatform } from '../../../src/platform';
import { createFakeBrightness } from '../common/fake-brightness';
import { createFakeNetwork, type FakeNetwork } from '../common/fake-network';
import { createFakeSecretStorage } from '../common/fake-secret-storage';
import { createBrowserFiles } from './browser-files';
import { browserGeolocation } from './browser-geolocation';
import { browserLinks } from './browser-links';
import { browserPhotos } from './browser-photos';
import { createBrowserPushGateway } from './browser-push-gateway';
import { createBrowserStorage } from './browser-storage';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMapView } from './BrowserMapView';
import { BrowserPager } from './BrowserPager';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserWebView } from './BrowserWebView';

export interface PreviewPlatform extends DevicePlatform {
  network: FakeNetwork;
}

function createBrowserNetwork(): FakeNetwork {
  const network = createFakeNetwork(
    createBrowserStorage('balcao.'),
    () => navigator.onLine,
  );
  ['online', 'offline', 'storage'].forEach(eventType =>
    window.addEventListener(eventType, network.notifyListeners),
  );
  return network;
}

export function createPreviewPlatform(options: {
  apiUrl: string;
}): PreviewPlatform {
  return {
    config: { apiUrl: options.apiUrl, appVersion: version },
    secrets: createFakeSecretStorage(createBrowserStorage('balcao.secrets.')),
    publicStorage: createBrowserStorage('balcao.public.'),
    memberStorage: createBrowserStorage('balcao.member.'),
    network: createBrowserNetwork(),
    locale: { getLanguageTags: () => [...navigator.languages] },
    splash: { hide: async () => {} },
    appearance: { applyTheme: () => {} },
    brightness: createFakeBrightness(),
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    links: browserLinks,
    photos: browserPhotos,
    files: createBrowserFiles(),
    geolocation: browserGeolocation,
    push: createBrowserPushGateway(options.apiUrl),
    CameraView: BrowserCameraView,
    DatePicker: BrowserDatePicker,
    MapView: BrowserMapView,
    Pager: BrowserPager,
    PdfView: BrowserPdfView,
    WebView: BrowserWebView,
  };
}
