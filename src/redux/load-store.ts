import type { AxiosAdapter } from 'axios';
import { persistStore } from 'redux-persist';

import { showToast } from '../components/feedback/ToastHost';
import { i18n } from '../i18n';
import type { DevicePlatform } from '../platform';
import { HttpClient } from '../services/api/http-client';
import { endSession, resumeSession } from '../services/auth/session';
import { TokenStore } from '../services/auth/token-store';
import { SavedResponses } from '../services/offline/saved-responses';
import { createAppStore, type AppStore } from './store';

/** Creates the services and the store, then restores the settings and the session. */
export async function loadStore(
  platform: DevicePlatform,
  httpAdapter?: AxiosAdapter,
): Promise<AppStore> {
  const tokenStore = new TokenStore(platform.secrets);
  const httpClient = new HttpClient({
    apiUrl: platform.config.apiUrl,
    adapter: httpAdapter,
    tokenStore,
    onRefreshRefused: () => {
      void store.dispatch(endSession());
      showToast(i18n.t('errors.unauthenticated'), 'warning');
    },
  });
  const savedResponses = new SavedResponses(platform);
  const store = createAppStore({
    platform,
    httpClient,
    tokenStore,
    savedResponses,
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(resumeSession());
  return store;
}
