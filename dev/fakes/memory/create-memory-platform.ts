import type { Clipboard, DevicePlatform } from '../../../src/platform';
import {
  createFakeBrightness,
  type FakeBrightness,
} from '../common/fake-brightness';
import { createFakeNetwork, type FakeNetwork } from '../common/fake-network';
import { createFakeSecretStorage } from '../common/fake-secret-storage';
import { createMemoryFiles, type MemoryFiles } from './memory-files';
import { createMemoryLinks, type MemoryLinks } from './memory-links';
import {
  createMemoryPushGateway,
  type MemoryPushGateway,
} from './memory-push-gateway';
import { createMemoryStorage } from './memory-storage';
import {
  MemoryCameraView,
  MemoryDatePicker,
  MemoryMapView,
  MemoryPager,
  MemoryPdfView,
  MemoryWebView,
} from './MemoryViews';

interface MemoryClipboard extends Clipboard {
  text: string | null;
}

/** Records what the app asked of the device, for tests to assert on. */
export interface MemoryPlatform extends DevicePlatform {
  network: FakeNetwork;
  brightness: FakeBrightness;
  clipboard: MemoryClipboard;
  links: MemoryLinks;
  files: MemoryFiles;
  push: MemoryPushGateway;
}

function createMemoryClipboard(): MemoryClipboard {
  const clipboard: MemoryClipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
    readText: async () => clipboard.text ?? '',
  };
  return clipboard;
}

/** Every request succeeds; use `jest.spyOn` for a denial or a failure. */
export function createMemoryPlatform(languageTag = 'en-US'): MemoryPlatform {
  return {
    config: { apiUrl: 'https://api.test', appVersion: '1.0.0' },
    secrets: createFakeSecretStorage(createMemoryStorage()),
    publicStorage: createMemoryStorage(),
    memberStorage: createMemoryStorage(),
    network: createFakeNetwork(createMemoryStorage()),
    locale: { getLanguageTags: () => [languageTag] },
    splash: { hide: async () => {} },
    appearance: { applyTheme: () => {} },
    brightness: createFakeBrightness(),
    clipboard: createMemoryClipboard(),
    links: createMemoryLinks(),
    photos: {
      requestCameraPermission: async () => 'granted',
      pickFromGallery: async () => ({
        status: 'selected',
        uri: 'file:///gallery.jpg',
      }),
      cropSquare: async uri => ({
        status: 'selected',
        uri: uri.replace('.jpg', '-cropped.jpg'),
      }),
    },
    files: createMemoryFiles(),
    geolocation: {
      requestPosition: async () => ({
        status: 'located',
        coordinates: { lat: -22.204, lng: -47.396 },
      }),
    },
    push: createMemoryPushGateway(),
    CameraView: MemoryCameraView,
    DatePicker: MemoryDatePicker,
    MapView: MemoryMapView,
    Pager: MemoryPager,
    PdfView: MemoryPdfView,
    WebView: MemoryWebView,
  };
}
