import {
  createErrorReply,
  TIMEOUT_REPLY,
} from '../../../dev/fakes/api/fake-api';
import { loadStore } from '../../../src/redux/load-store';
import { cursorPaging, generatedApi } from '../../../src/services/api';
import { signOut } from '../../../src/services/auth/session';
import { buildCard } from '../../support/sample-data';
import { createDevice, type DeviceOptions } from '../../support/test-device';

const { endpoints } = generatedApi.injectEndpoints({
  endpoints: build => ({
    createNote: build.mutation<object, string>({
      query: text => ({ url: '/notes', method: 'POST', body: { text } }),
    }),
    getUnsavedNote: build.query<object, void>({
      query: () => ({ url: '/notes/1' }),
      extraOptions: { timeoutMs: 5000, saving: 'never' },
    }),
    listNotes: build.infiniteQuery<{ nextCursor: string }, void, string | null>(
      {
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({ url: '/notes', params: { pageParam } }),
      },
    ),
  }),
});

async function startSignedIn(replies?: DeviceOptions['replies']) {
  const device = await createDevice({ signedIn: true, replies });
  const launchStore = () => loadStore(device.platform, device.api.adapter);
  return { ...device, launchStore, store: await launchStore() };
}

describe('timeouts', () => {
  test('a read times out at 10 s unless its endpoint overrides it', async () => {
    const { api, store } = await startSignedIn();

    await store.dispatch(endpoints.getCard.initiate());
    await store.dispatch(endpoints.getUnsavedNote.initiate());

    expect(api.getRequests('GET /me/card')[0].timeoutMs).toBe(10_000);
    expect(api.getRequests('GET /notes/1')[0].timeoutMs).toBe(5000);
  });
});

describe('token refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const { accounts, api, store } = await startSignedIn();
    accounts.expireAccessTokens();

    const results = await Promise.all([
      store.dispatch(endpoints.getCard.initiate()),
      store.dispatch(endpoints.getUnion.initiate()),
    ]);

    expect(results.map(result => result.isSuccess)).toEqual([true, true]);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['a timeout', TIMEOUT_REPLY],
    ['a server error', createErrorReply(503, 'service_unavailable')],
    ["a proxy's 401", createErrorReply(401, 'unexpected_error')],
  ])('%s keeps the session', async (_name, reply) => {
    const { accounts, store } = await startSignedIn({
      'POST /auth/refresh': reply,
    });
    accounts.expireAccessTokens();

    await store.dispatch(endpoints.getCard.initiate());

    expect(store.getState().session.isSignedIn).toBe(true);
  });

  test('a refusal erases the tokens', async () => {
    const { accounts, platform, store } = await startSignedIn();
    accounts.revokeSessions();

    await store.dispatch(endpoints.getCard.initiate());

    expect(await platform.secrets.getSecret('tokens')).toBeNull();
  });
});

describe('Idempotency-Key', () => {
  test.each([
    ['repeats after a timeout', TIMEOUT_REPLY, 'first', 1],
    [
      'repeats after a 500',
      createErrorReply(500, 'internal_error'),
      'first',
      1,
    ],
    ['changes with the body', TIMEOUT_REPLY, 'second', 2],
    ['changes after a refusal', createErrorReply(409, 'conflict'), 'first', 2],
    ['changes after a success', {}, 'first', 2],
  ])('%s', async (_name, reply, secondText, expectedKeyCount) => {
    const { api, store } = await startSignedIn({ 'POST /notes': reply });

    await store.dispatch(endpoints.createNote.initiate('first'));
    await store.dispatch(endpoints.createNote.initiate(secondText));

    const requests = api.getRequests('POST /notes');
    const keys = requests.map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  });
});

describe('saved responses', () => {
  test('every loaded page returns after an offline relaunch', async () => {
    const { launchStore, platform, store } = await startSignedIn({
      'GET /notes': ({ params }) => ({
        nextCursor: params.pageParam ? 'third' : 'second',
      }),
    });
    await store.dispatch(endpoints.listNotes.initiate());
    await store.dispatch(
      endpoints.listNotes.initiate(undefined, { direction: 'forward' }),
    );
    platform.network.setAirplaneMode(true);

    const { dispatch } = await launchStore();
    const { data } = await dispatch(endpoints.listNotes.initiate());

    expect(data?.pages).toEqual([
      { nextCursor: 'second' },
      { nextCursor: 'third' },
    ]);
  });

  test('member data stays out of the public storage', async () => {
    const { platform, store } = await startSignedIn();

    await store.dispatch(endpoints.getCard.initiate());

    expect(platform.publicStorage.getAllKeys()).toEqual(['persist:root']);
    expect(platform.memberStorage.getAllKeys()).toHaveLength(1);
  });

  test('an endpoint can opt out', async () => {
    const { platform, store } = await startSignedIn({ 'GET /notes/1': {} });

    await store.dispatch(endpoints.getUnsavedNote.initiate());

    expect(platform.memberStorage.getAllKeys()).toEqual([]);
  });

  test('a 404 removes the copy', async () => {
    const { api, platform, store } = await startSignedIn();
    const query = store.dispatch(endpoints.getCard.initiate());
    await query;
    api.setReply('GET /me/card', createErrorReply(404, 'not_found'));

    await query.refetch();

    expect(platform.memberStorage.getAllKeys()).toEqual([]);
  });
});

describe('sign-out', () => {
  test('revokes the refresh token', async () => {
    const { api, store } = await startSignedIn();

    await store.dispatch(signOut());

    expect(api.getRequests('POST /auth/logout')[0].body).toEqual({
      refreshToken: 'refresh-1',
    });
  });

  test('keeps public responses', async () => {
    const { platform, store } = await startSignedIn();
    await store.dispatch(endpoints.getUnion.initiate());

    await store.dispatch(signOut());

    expect(platform.publicStorage.getAllKeys()).toContain(
      'response:getUnion(undefined)',
    );
  });

  test('discards a response in flight', async () => {
    const { api, platform, store } = await startSignedIn();
    api.setReply('GET /me/card', async () => {
      await store.dispatch(signOut());
      return buildCard();
    });

    void store.dispatch(endpoints.getCard.initiate());
    await jest.advanceTimersByTimeAsync(100);

    expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
    expect(platform.memberStorage.getAllKeys()).toEqual([]);
    expect(JSON.stringify(store.getState())).not.toContain('Mariana');
  });
});
