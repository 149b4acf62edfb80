import type { Session } from '@duvak/api-types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { TokenStorage } from '../services/device-services';

const SESSION_KEY = 'session';

type SessionDetails = Omit<Session, 'token'>;

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** True if the last session ended without the user signing out. */
  isExpired: boolean;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  endSession: (reason: 'signedOut' | 'expired') => Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** The token is kept in `tokenStorage` and the rest of the session in app storage. */
export function createSessionStore(tokenStorage: TokenStorage) {
  async function loadSession(): Promise<Session | null> {
    const storedDetails = await AsyncStorage.getItem(SESSION_KEY);
    if (storedDetails === null) {
      // The iOS Keychain survives an uninstall, so it can hold an earlier installation's token.
      await tokenStorage.deleteToken();
      return null;
    }
    const token = await tokenStorage.loadToken();
    return token === null ? null : { ...(JSON.parse(storedDetails) as SessionDetails), token };
  }

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    isExpired: false,

    restoreSession: async () => {
      // Unreadable storage leads to Sign-in, which overwrites it.
      const session = await loadSession().catch(() => null);
      if (session && Date.parse(session.expiresAt) <= Date.now()) {
        await get().endSession('expired');
      } else {
        set({ session });
      }
      set({ isRestored: true });
    },

    startSession: async (session) => {
      const { token, ...details } = session;
      await tokenStorage.saveToken(token);
      await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(details));
      set({ session, isExpired: false });
    },

    endSession: async (reason) => {
      set({ session: null, isExpired: reason === 'expired' });
      // Either deletion prevents a restore, so one failure is harmless.
      await Promise.allSettled([AsyncStorage.removeItem(SESSION_KEY), tokenStorage.deleteToken()]);
    },
  }));
}
