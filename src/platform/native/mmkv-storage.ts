import 'react-native-get-random-values';

import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { DevicePlatform } from '../device-platform';
import type { KeyValueStorage } from '../key-value-storage';
import { keychainSecrets, removeAllSecrets } from './keychain-secrets';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };
declare function btoa(binaryString: string): string;

const MEMBER_STORAGE_ID = 'member';
const ENCRYPTION_KEY_NAME = 'memberStorageKey';

// Base64 turns 24 bytes into the 32 characters that MMKV accepts for AES-256.
const ENCRYPTION_KEY_BYTES = 24;

function adaptStorage(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}

/** iOS keeps keychain entries after an uninstall, but deletes MMKV's files. */
async function removeSecretsOfPreviousInstallation(): Promise<void> {
  const installation = createMMKV({ id: 'installation' });
  if (!installation.getBoolean('hasLaunched')) {
    await removeAllSecrets();
    installation.set('hasLaunched', true);
  }
}

async function createEncryptionKey(): Promise<string> {
  // Data encrypted with a previous key is unreadable, as after a restore from
  // a backup onto another phone.
  deleteMMKV(MEMBER_STORAGE_ID);
  const bytes = crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES));
  const encryptionKey = btoa(String.fromCharCode(...bytes));
  await keychainSecrets.setSecret(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}

export async function openStorage(): Promise<
  Pick<DevicePlatform, 'publicStorage' | 'memberStorage'>
> {
  await removeSecretsOfPreviousInstallation();
  const encryptionKey =
    (await keychainSecrets.getSecret(ENCRYPTION_KEY_NAME)) ??
    (await createEncryptionKey());

  return {
    publicStorage: adaptStorage(createMMKV({ id: 'public' })),
    memberStorage: adaptStorage(
      createMMKV({
        id: MEMBER_STORAGE_ID,
        encryptionKey,
        encryptionType: 'AES-256',
      }),
    ),
  };
}
