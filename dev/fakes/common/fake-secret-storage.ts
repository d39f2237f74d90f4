import type { KeyValueStorage, SecretStorage } from '../../../src/platform';

export function createFakeSecretStorage(
  storage: KeyValueStorage,
): SecretStorage {
  return {
    getSecret: async key => storage.getItem(key),
    setSecret: async (key, value) => storage.setItem(key, value),
    removeSecret: async key => storage.removeItem(key),
  };
}
