import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../types';
import type { InstallationFlag } from './installationFlag';

const SERVICE = 'app.wetside.session';

/**
 * An iOS keychain entry outlives the app. `tokenWritten` tells this
 * installation's token from one that an earlier installation left behind.
 */
export function createSecureStorage(
  tokenWritten: InstallationFlag,
): SecureStorage {
  async function removeToken() {
    await resetGenericPassword({ service: SERVICE });
  }

  return {
    async readToken() {
      if (!(await tokenWritten.isSet())) {
        await removeToken();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      const result = await setGenericPassword('session', token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain refused the entry for ${SERVICE}.`);
      }
      await tokenWritten.set();
    },
    removeToken,
  };
}
