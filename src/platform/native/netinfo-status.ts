import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkStatus } from '../network-status';

/** Either field is null while it is unknown. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export async function createNetworkStatus(
  apiUrl: string,
): Promise<NetworkStatus> {
  // The default probe goes to Google. Any response of our own server, whatever
  // its status, proves that the phone is online.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
  });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isOnlineState(await NetInfo.fetch());

  NetInfo.addEventListener(state => {
    if (isOnlineState(state) !== isOnline) {
      isOnline = !isOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  // iOS delivers no network event to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
