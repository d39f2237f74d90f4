import Config from 'react-native-config';

import { version } from '../../../package.json';
import type { AppConfig } from '../app-config';

export function readAppConfig(): AppConfig {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(`API_URL in .env must be an HTTP(S) URL, got "${apiUrl}"`);
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must use HTTPS in a release, got "${apiUrl}"`);
  }
  return { apiUrl, appVersion: version };
}
