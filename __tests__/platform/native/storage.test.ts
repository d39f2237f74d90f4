import { getGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';

import { keychainSecrets } from '../../../src/platform/native/keychain-secrets';
import { openStorage } from '../../../src/platform/native/mmkv-storage';

const mockKeychain = new Map();
const mockFiles = new Map();

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));
jest.mock('react-native-mmkv', () => ({
  deleteMMKV: id => mockFiles.delete(id),
  createMMKV: jest.fn(({ id }) => {
    const values = mockFiles.get(id) ?? new Map();
    mockFiles.set(id, values);
    return {
      getBoolean: key => values.get(key),
      getString: key => values.get(key),
      set: (key, value) => values.set(key, value),
    };
  }),
}));

function rejectNextKeychainRead(code) {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  mockKeychain.clear();
  mockFiles.clear();
});

test('a missing secret is null', async () => {
  expect(await keychainSecrets.getSecret('tokens')).toBeNull();
});

test('a secret that no longer decrypts is null', async () => {
  rejectNextKeychainRead('E_INTERNAL_ERROR');

  expect(await keychainSecrets.getSecret('tokens')).toBeNull();
});

test('a locked keychain is an error, not a missing secret', async () => {
  rejectNextKeychainRead('E_AUTH_INTERACTION_NOT_ALLOWED');

  await expect(keychainSecrets.getSecret('tokens')).rejects.toThrow(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  );
});

test('the first launch removes the secrets of a previous installation', async () => {
  await keychainSecrets.setSecret('tokens', 'stale');

  await openStorage();

  expect(await keychainSecrets.getSecret('tokens')).toBeNull();
});

test('a relaunch keeps secrets and member data', async () => {
  (await openStorage()).memberStorage.setItem('card', 'saved');
  await keychainSecrets.setSecret('tokens', 'current');

  const { memberStorage } = await openStorage();

  expect(memberStorage.getItem('card')).toBe('saved');
  expect(await keychainSecrets.getSecret('tokens')).toBe('current');
});

test('member storage is encrypted with a 32-character key from the keychain', async () => {
  await openStorage();

  const encryptionKey = await keychainSecrets.getSecret('memberStorageKey');
  expect(encryptionKey).toHaveLength(32);
  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'member',
    encryptionKey,
    encryptionType: 'AES-256',
  });
});

test('member data is discarded when its encryption key is lost', async () => {
  (await openStorage()).memberStorage.setItem('card', 'saved');
  mockKeychain.clear();

  const { memberStorage } = await openStorage();

  expect(memberStorage.getItem('card')).toBeNull();
});
