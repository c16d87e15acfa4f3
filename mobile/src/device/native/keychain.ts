import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../keyValueStorage';
import type { Keychain } from '../system';

const service = 'app.hanken.session';
const WRITTEN = 'keychainWritten';

/**
 * iOS keeps keychain items after the app is removed. `installation` goes with the app, so a secret
 * that it has no note of belongs to an earlier installation.
 */
export function createKeychain(installation: KeyValueStorage): Keychain {
  async function clear(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clear,

    async read() {
      try {
        if (!(await installation.getMany([WRITTEN]))[WRITTEN]) {
          await clear();
          return null;
        }
        const item = await getGenericPassword({ service });
        return item ? item.password : null;
      } catch {
        return null;
      }
    },

    async write(secret) {
      const saved = await setGenericPassword('session', secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain did not save the secret');
      }
      await installation.setMany({ [WRITTEN]: 'true' });
    },
  };
}
