import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { NetworkStatus } from '../../src/platform';

/** Sends requests to the real API, and fails them while `network` is offline. */
export function createAirplaneModeAdapter(
  network: NetworkStatus,
): AxiosAdapter {
  const sendRequest = getAdapter('xhr');
  return async config => {
    if (!network.isOnline()) {
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
    }
    return sendRequest(config);
  };
}
