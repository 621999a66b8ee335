import type { SecureStore } from '../../../src/platform/deviceServices';
import type { KeyValueStore } from '../../../src/platform/keyValueStore';

/** Only the keys under this prefix are removed by a reinstall. */
export const APP_KEY_PREFIX = 'app/';
export const STORE_KEY_PREFIX = 'store/';
const KEYCHAIN_KEY = 'keychain';

export function createBrowserKeyValueStore(prefix: string): KeyValueStore {
  return {
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(prefix + key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
    removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

/** As on iOS, the secret outlives a reinstall. */
export const browserSecureStore: SecureStore = {
  readSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  writeSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  clearSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};
