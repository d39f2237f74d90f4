import type { KeyValueStorage, NetworkStatus } from '../../../src/platform';

export interface FakeNetwork extends NetworkStatus {
  isAirplaneMode(): boolean;
  setAirplaneMode(isEnabled: boolean): void;
  notifyListeners(): void;
}

/** The airplane mode switch persists in `storage`, as it does on a phone. */
export function createFakeNetwork(
  storage: KeyValueStorage,
  hasConnection: () => boolean = () => true,
): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const isAirplaneMode = (): boolean =>
    storage.getItem('airplaneMode') === 'true';
  const isOnline = (): boolean => hasConnection() && !isAirplaneMode();
  const notifyListeners = (): void =>
    listeners.forEach(listener => listener(isOnline()));

  return {
    isOnline,
    isAirplaneMode,
    notifyListeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setAirplaneMode(isEnabled) {
      storage.setItem('airplaneMode', String(isEnabled));
      notifyListeners();
    },
  };
}
