import {
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecretStorage } from '../secret-storage';
import { getErrorCode } from './get-error-code';

export const keychainSecrets: SecretStorage = {
  async getSecret(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose a Keystore key, after which its entry never decrypts.
      if (getErrorCode(error) === ERROR_CODE.INTERNAL_ERROR) {
        return null;
      }
      throw error;
    }
  },

  async setSecret(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // Background fetch reads the device credential while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};

export async function removeAllSecrets(): Promise<void> {
  const keys = await getAllGenericPasswordServices();
  await Promise.all(keys.map(keychainSecrets.removeSecret));
}
