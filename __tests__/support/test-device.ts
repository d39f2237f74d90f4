import { FakeAccounts } from '../../dev/fakes/api/fake-accounts';
import { FakeApi, type FakeReply } from '../../dev/fakes/api/fake-api';
import { registerPostalCodeRoutes } from '../../dev/fakes/api/fake-postal-codes';
import { createMemoryPlatform } from '../../dev/fakes/memory/create-memory-platform';
import type { Settings } from '../../src/redux';
import { TokenStore } from '../../src/services/auth/token-store';
import { buildCard, SAMPLE_UNION } from './sample-data';

export interface DeviceOptions {
  signedIn?: boolean;
  offline?: boolean;
  languageTag?: string;
  settings?: Partial<Settings>;
  /** By method and path, such as `GET /fees`. */
  replies?: Record<string, FakeReply>;
}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

/** A phone and its API, both in memory. By default: English, online, tutorial seen. */
export async function createDevice(options: DeviceOptions = {}) {
  const platform = createMemoryPlatform(options.languageTag);
  const accounts = new FakeAccounts();
  const api = new FakeApi(platform.network, request =>
    accounts.isAuthorized(request),
  );
  accounts.registerRoutes(api);
  registerPostalCodeRoutes(api);
  api.setReply('GET /union', SAMPLE_UNION);
  api.setReply('GET /news', { items: [], nextCursor: null });
  api.setReply('GET /me/card', buildCard());
  api.setReply('POST /devices', { token: 'device-token' });
  api.setReply('PUT /devices/current', null);
  api.setReply('DELETE /devices/current', null);
  for (const [route, reply] of Object.entries(options.replies ?? {})) {
    api.setReply(route, reply);
  }

  const settings = JSON.stringify({ tutorialSeen: true, ...options.settings });
  platform.publicStorage.setItem('persist:root', JSON.stringify({ settings }));
  platform.network.setAirplaneMode(options.offline ?? false);
  if (options.signedIn) {
    await new TokenStore(platform.secrets).saveTokens(accounts.issueTokens());
  }
  return { platform, api, accounts };
}
