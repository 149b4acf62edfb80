import '../../../i18n';

import * as keychain from 'react-native-keychain';

import { PromptCancelledError } from '../../token-storage';
import { tokenStorage } from '../token-storage-service';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
  ACCESSIBLE: {
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  BIOMETRY_TYPE: { FACE_ID: 'FaceID', FINGERPRINT: 'Fingerprint' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED', AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM', AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getSupportedBiometryType: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const { getGenericPassword, resetGenericPassword, setGenericPassword } = jest.mocked(keychain);
const ENTRY = { service: 'duvak.session', storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };

test('stores the token for this device only', async () => {
  setGenericPassword.mockResolvedValueOnce(ENTRY);

  await tokenStorage.saveToken('jwt');

  expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'jwt', {
    ...ENTRY,
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
  });
});

test('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.saveToken('jwt')).rejects.toThrow('did not store the token');
});

test('loads the stored token', async () => {
  getGenericPassword.mockResolvedValueOnce({ ...ENTRY, username: 'token', password: 'jwt' });

  expect(await tokenStorage.loadToken()).toBe('jwt');
  expect(getGenericPassword).toHaveBeenLastCalledWith({ service: ENTRY.service });
});

test('loads null when no token is stored', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await tokenStorage.loadToken()).toBeNull();
});

test('rejects when the keychain denies access', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(tokenStorage.loadToken()).rejects.toThrow('not allowed');
});

test('deletes the entry that holds the token', async () => {
  await tokenStorage.deleteToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: ENTRY.service });
});

describe('the protected token', () => {
  const PROTECTED_OPTIONS = {
    service: 'duvak.session.biometric',
    accessControl: 'BiometryCurrentSet',
    authenticationPrompt: { title: 'Unlock Duvak', cancel: 'Cancel' },
  };

  const createKeychainError = (code: string) => Object.assign(new Error(code), { code });

  test.each([
    [keychain.BIOMETRY_TYPE.FACE_ID, 'faceId'],
    [keychain.BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
    [null, null],
  ])('names the biometry type %s as %s', async (type, expected) => {
    jest.mocked(keychain.getSupportedBiometryType).mockResolvedValueOnce(type);

    expect(await tokenStorage.getBiometryType()).toBe(expected);
  });

  test('is stored under a key that needs biometrics', async () => {
    setGenericPassword.mockResolvedValueOnce(ENTRY);

    await tokenStorage.saveProtectedToken('jwt');

    expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'jwt', {
      ...PROTECTED_OPTIONS,
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
    });
  });

  test('is loaded with a translated prompt', async () => {
    getGenericPassword.mockResolvedValueOnce({ ...ENTRY, username: 'token', password: 'jwt' });

    expect(await tokenStorage.loadProtectedToken()).toBe('jwt');
    expect(getGenericPassword).toHaveBeenLastCalledWith(PROTECTED_OPTIONS);
  });

  test('reports a cancelled prompt when loading', async () => {
    getGenericPassword.mockRejectedValueOnce(createKeychainError('E_AUTH_CANCELED'));

    await expect(tokenStorage.loadProtectedToken()).rejects.toThrow(PromptCancelledError);
  });

  test('reports a cancelled prompt when saving', async () => {
    setGenericPassword.mockRejectedValueOnce(createKeychainError('E_AUTH_CANCELED'));

    await expect(tokenStorage.saveProtectedToken('jwt')).rejects.toThrow(PromptCancelledError);
  });

  test('loads as null after Android has invalidated its key', async () => {
    getGenericPassword.mockRejectedValueOnce(createKeychainError('E_AUTH_INVALIDATED'));

    expect(await tokenStorage.loadProtectedToken()).toBeNull();
  });

  test('rejects on a lockout', async () => {
    getGenericPassword.mockRejectedValueOnce(createKeychainError('E_BIOMETRIC_LOCKOUT'));

    await expect(tokenStorage.loadProtectedToken()).rejects.toThrow('E_BIOMETRIC_LOCKOUT');
  });

  test('is deleted from its own entry', async () => {
    await tokenStorage.deleteProtectedToken();

    expect(resetGenericPassword).toHaveBeenLastCalledWith({ service: PROTECTED_OPTIONS.service });
  });
});
