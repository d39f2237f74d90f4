import Config from 'react-native-config';

import { readAppConfig } from '../../../src/platform/native/read-app-config';

jest.mock('react-native-config', () => ({}));

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

test('removes the trailing slash from the API address', () => {
  Config.API_URL = 'https://api.example.org/';

  expect(readAppConfig().apiUrl).toBe('https://api.example.org');
});

test('a debug build accepts an HTTP address', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readAppConfig().apiUrl).toBe('http://localhost:8000');
});

test('a release build refuses an HTTP address', () => {
  Object.assign(globalThis, { __DEV__: false });
  Config.API_URL = 'http://api.example.org';

  expect(readAppConfig).toThrow('API_URL must use HTTPS in a release');
});

test('names the setting when the address is missing', () => {
  Config.API_URL = undefined;

  expect(readAppConfig).toThrow('API_URL in .env');
});
