import * as keychain from 'react-native-keychain';

import { tokenStorage } from '../token-storage-service';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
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
