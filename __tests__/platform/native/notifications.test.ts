import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundHandlers } from '../../../src/platform/native/background-handlers';
import {
  createNotifeeGateway,
  handleNotifeeEvent,
} from '../../../src/platform/native/notifee-gateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
  AndroidImportance: { HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const gateway = createNotifeeGateway('https://api.test');
const target = { kind: 'declaration_ready', targetId: 'request-1' };

beforeEach(() => jest.clearAllMocks());

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('the authorization status %i gives %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: status });

  expect(await gateway.requestPermission()).toBe(expected);
});

test('escapes markup on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await gateway.displayNotification({
    id: '1',
    title: 'Casa & Obra <b>',
    body: 'Texto',
    target,
  });
  platform.restore();

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Casa &amp; Obra &lt;b>' }),
  );
});

test('reports a launching tap once although two sources deliver it', async () => {
  const notification = { id: '1', data: target };
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();

  await handleNotifeeEvent({ type: EventType.PRESS, detail: { notification } });
  const unsubscribe = gateway.subscribeToTaps(listener);
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[target]]);
});

test('reports a foreground tap that precedes the first screen', () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  registerBackgroundHandlers(async () => {});
  const [[emitEvent]] = notifee.onForegroundEvent.mock.calls;
  const listener = jest.fn();

  emitEvent({
    type: EventType.PRESS,
    detail: { notification: { id: '2', data: target } },
  });
  gateway.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
});

test('finishes a headless task whose poll fails', async () => {
  registerBackgroundHandlers(() => Promise.reject(new Error('Offline')));
  const [[runHeadlessTask]] = BackgroundFetch.registerHeadlessTask.mock.calls;

  await runHeadlessTask({ taskId: 'task-1', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
