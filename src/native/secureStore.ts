import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../platform/deviceServices';

const SERVICE = 'app.sheaf.session';
const ACCOUNT_NAME = 'session';

export const secureStore: SecureStore = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await Keychain.setGenericPassword(ACCOUNT_NAME, secret, {
      service: SERVICE,
      // Readable by background work while the phone is locked, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android's RSA storage holds at most 245 bytes.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused the secret of service "${SERVICE}"`);
    }
  },
  async clearSecret() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
