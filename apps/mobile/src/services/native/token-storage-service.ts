import { t as translate } from 'i18next';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
  type SetOptions,
} from 'react-native-keychain';

import { PromptCancelledError, type BiometryType, type TokenStorage } from '../token-storage';

const SERVICE = 'duvak.session';
/** Android names an entry's key after its service, so the two entries cannot share one. */
const PROTECTED_SERVICE = 'duvak.session.biometric';
const USERNAME = 'token';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
};

export const tokenStorage: TokenStorage = {
  loadToken: () => readEntry({ service: SERVICE }),

  saveToken: (token) =>
    writeEntry(token, {
      service: SERVICE,
      // Keeps the token out of backups that are restored on another phone.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },

  async getBiometryType() {
    const type = await getSupportedBiometryType();
    return type && BIOMETRY_TYPES[type];
  },

  async loadProtectedToken() {
    try {
      return await readEntry(getProtectedOptions());
    } catch (error) {
      // iOS reports an invalidated entry as missing; Android rejects.
      if (hasKeychainCode(error, ERROR_CODE.AUTH_INVALIDATED)) return null;
      throw toPromptError(error);
    }
  },

  async saveProtectedToken(token) {
    try {
      await writeEntry(token, {
        ...getProtectedOptions(),
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Left to choose, the library uses a key without authentication if biometrics are missing.
        storage: STORAGE_TYPE.AES_GCM,
      });
    } catch (error) {
      throw toPromptError(error);
    }
  },

  async deleteProtectedToken() {
    await resetGenericPassword({ service: PROTECTED_SERVICE });
  },
};

function getProtectedOptions() {
  return {
    service: PROTECTED_SERVICE,
    // Accepts no passcode in the prompt, and on iOS no face or finger that is enrolled later.
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: {
      title: translate('biometrics.prompt'),
      cancel: translate('common.actions.cancel'),
    },
  };
}

async function readEntry(options: GetOptions) {
  const credentials = await getGenericPassword(options);
  return credentials ? credentials.password : null;
}

async function writeEntry(token: string, options: SetOptions) {
  const result = await setGenericPassword(USERNAME, token, options);
  if (!result) throw new Error(`keychain did not store the token: service=${options.service}`);
}

function hasKeychainCode(error: unknown, code: ERROR_CODE) {
  return error instanceof Error && 'code' in error && error.code === code;
}

function toPromptError(error: unknown) {
  return hasKeychainCode(error, ERROR_CODE.AUTH_CANCELED) ? new PromptCancelledError() : error;
}
