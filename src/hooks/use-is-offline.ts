import { useSyncExternalStore } from 'react';

import { usePlatform } from '../platform';

/** Whether the device has no connection to the API. Write actions are disabled meanwhile. */
export function useIsOffline(): boolean {
  const { network } = usePlatform();
  return !useSyncExternalStore(network.subscribe, network.isOnline);
}
