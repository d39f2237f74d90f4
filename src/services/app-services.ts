import type { DevicePlatform } from '../platform';
import type { HttpClient } from './api/http-client';
import type { TokenStore } from './auth/token-store';
import type { SavedResponses } from './offline/saved-responses';

/** The `extra` argument of every thunk, listener and base query. */
export interface AppServices {
  platform: DevicePlatform;
  httpClient: HttpClient;
  tokenStore: TokenStore;
  savedResponses: SavedResponses;
}
