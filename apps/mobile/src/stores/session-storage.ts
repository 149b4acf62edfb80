import type { Session } from '@duvak/api-types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../services/token-storage';

const SESSION_KEY = 'session';

export type SessionDetails = Omit<Session, 'token'>;

/** Kept per account on this phone, also after signing out. Null until the user has been asked. */
export type BiometricsPreference = 'enabled' | 'disabled' | null;

function getPreferenceKey({ account }: SessionDetails) {
  return `biometrics:${account.id}`;
}

/**
 * The token is kept in `tokenStorage` and the rest of the session in app storage. The preference
 * decides which of the two token entries counts, so a change writes the new entry before it.
 */
export function createSessionStorage(tokenStorage: TokenStorage) {
  async function deleteSession() {
    // Deleting the details or the token prevents a restore, so one failure is harmless.
    await Promise.allSettled([
      AsyncStorage.removeItem(SESSION_KEY),
      tokenStorage.deleteToken(),
      tokenStorage.deleteProtectedToken(),
    ]);
  }

  function savePreference(details: SessionDetails, preference: NonNullable<BiometricsPreference>) {
    return AsyncStorage.setItem(getPreferenceKey(details), preference);
  }

  return {
    deleteSession,
    savePreference,

    async loadDetails() {
      const storedDetails = await AsyncStorage.getItem(SESSION_KEY);
      if (storedDetails !== null) return JSON.parse(storedDetails) as SessionDetails;
      // The iOS Keychain survives an uninstall, so it can hold an earlier installation's token.
      await deleteSession();
      return null;
    },

    saveDetails({ account, expiresAt }: SessionDetails) {
      return AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ account, expiresAt }));
    },

    loadPreference(details: SessionDetails) {
      return AsyncStorage.getItem(getPreferenceKey(details)) as Promise<BiometricsPreference>;
    },

    async protectToken(session: Session) {
      try {
        await tokenStorage.saveProtectedToken(session.token);
        // iOS writes without a prompt. Reading proves that the user can unlock, and asks for the Face
        // ID permission. Android's key stays unlocked for 5 seconds, so it does not prompt twice.
        if ((await tokenStorage.loadProtectedToken()) !== session.token) {
          throw new Error(`protected token is unreadable: account_id=${session.account.id}`);
        }
        await savePreference(session, 'enabled');
      } catch (error) {
        await tokenStorage.deleteProtectedToken();
        throw error;
      }
      await tokenStorage.deleteToken();
    },

    async unprotectToken(session: Session) {
      await tokenStorage.saveToken(session.token);
      await savePreference(session, 'disabled');
      await tokenStorage.deleteProtectedToken();
    },
  };
}
