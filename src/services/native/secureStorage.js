import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getService = key => `tailslate.${key}`;

/** Non-empty strings in the iOS keychain or the Android keystore. */
export function createSecureStorage() {
  return {
    /** Resolves null for a missing key. */
    async getItem(key) {
      const credentials = await getGenericPassword({service: getService(key)});
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for key ${key}`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({service: getService(key)});
    },
  };
}
