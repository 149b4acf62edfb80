import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../device-services';

const SERVICE = 'duvak.session';
const USERNAME = 'token';

export const tokenStorage: TokenStorage = {
  async loadToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Keeps the token out of backups that are restored on another phone.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`keychain did not store the token: service=${SERVICE}`);
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
