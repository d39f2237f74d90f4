import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from '../../../src/platform/native/netinfo-status';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

function createStatus(isConnected, isInternetReachable) {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable });
  return createNetworkStatus('https://api.test');
}

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, false, false],
])(
  'connected=%s and reachable=%s gives online=%s',
  async (isConnected, isReachable, expected) => {
    const network = await createStatus(isConnected, isReachable);

    expect(network.isOnline()).toBe(expected);
  },
);

test("probes the union's own server", async () => {
  await createStatus(true, true);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

test('notifies a listener only when the status changes', async () => {
  const listener = jest.fn();
  (await createStatus(true, true)).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: true, isInternetReachable: null });
  emitState({ isConnected: false, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reads the status again on return to the foreground', async () => {
  await createStatus(false, false);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
