import { createMemoryPushGateway } from '../../../dev/fakes/memory/memory-push-gateway';
import { LiveConnection } from '../../../src/services/live/live-connection';

async function startConnection(getDeviceToken = async () => 'token') {
  const push = createMemoryPushGateway();
  const onReady = jest.fn();
  const connection = new LiveConnection({
    push,
    getDeviceToken,
    onReady,
    onChange: jest.fn(),
    onTokenRefused: jest.fn(),
  });
  connection.start();
  await jest.advanceTimersByTimeAsync(0);
  return { push, onReady, connection };
}

afterEach(() => jest.restoreAllMocks());

test('doubles the retry delay up to a minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptSeconds: number[] = [];

  await startConnection(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('The server is unreachable');
  });
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('reports a reconnection after the server closes the socket', async () => {
  const { push, onReady } = await startConnection();
  push.connection?.onMessage({ type: 'ready' });

  push.connection?.onClose(1013);
  await jest.advanceTimersByTimeAsync(1000);
  push.connection?.onMessage({ type: 'ready' });

  expect(onReady.mock.calls).toEqual([[false], [true]]);
});

test('drops a connection whose heartbeats stop', async () => {
  const { push } = await startConnection();

  await jest.advanceTimersByTimeAsync(75_000);

  expect(push.connection).toBeUndefined();
});

test('does not reconnect once stopped', async () => {
  const { push, connection } = await startConnection();
  push.connection?.onClose(1006);

  connection.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(push.connection).toBeUndefined();
});
