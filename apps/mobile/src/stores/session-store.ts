import type { Session } from '@duvak/api-types';
import { t as translate } from 'i18next';
import { createStore } from 'zustand';

import type { OfflineStorage } from '../services/offline-storage';
import {
  PromptCancelledError,
  type BiometryType,
  type TokenStorage,
} from '../services/token-storage';
import {
  createSessionStorage,
  type BiometricsPreference,
  type SessionDetails,
} from './session-storage';
import { showToast } from './toast-store';

/** A stored session whose token needs biometrics. */
export interface LockedSession extends SessionDetails {
  /** Why the last attempt did not unlock it. Absent before the first attempt. */
  unlockFailure?: 'cancelled' | 'failed' | 'invalidated';
}

interface SessionState {
  isRestored: boolean;
  /** Null while signed out or locked. */
  session: Session | null;
  lockedSession: LockedSession | null;
  /** True if the last session ended without the user signing out. */
  isExpired: boolean;
  biometryType: BiometryType | null;
  isBiometricsEnabled: boolean;
  /** True from an account's first sign-in on a phone with biometrics until the user answers. */
  isBiometricsOffered: boolean;
  restoreSession: () => Promise<void>;
  unlockSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  endSession: (reason: 'signedOut' | 'expired') => Promise<void>;
  refreshBiometryType: () => Promise<void>;
  /** Enabling prompts for biometrics. If it rejects, the session stays stored as it was. */
  setBiometricsEnabled: (isEnabled: boolean) => Promise<void>;
  declineBiometrics: () => Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

function hasExpired({ expiresAt }: SessionDetails) {
  return Date.parse(expiresAt) <= Date.now();
}

/** `offlineStorage` is open before a session is set, so its first screen has the stored data. */
export function createSessionStore(tokenStorage: TokenStorage, offlineStorage?: OfflineStorage) {
  const storage = createSessionStorage(tokenStorage);

  /** Stores a new session's token as `preference` asks, and resolves with the preference in effect. */
  async function saveToken(session: Session, preference: BiometricsPreference) {
    if (preference !== 'enabled') {
      await tokenStorage.saveToken(session.token);
      return preference;
    }
    try {
      await tokenStorage.saveProtectedToken(session.token);
      return preference;
    } catch {
      // Removed biometrics or a cancelled prompt must not block a correct password.
      await storage.unprotectToken(session);
      showToast(translate('biometrics.turnedOff'), 'warning');
      return 'disabled';
    }
  }

  return createStore<SessionState>((set, get) => {
    async function loadSession() {
      const details = await storage.loadDetails();
      if (!details) return;
      if (hasExpired(details)) return get().endSession('expired');
      await offlineStorage?.openAccount(details.account.id);
      if ((await storage.loadPreference(details)) === 'enabled') {
        return set({ lockedSession: details, isBiometricsEnabled: true });
      }
      const token = await tokenStorage.loadToken();
      if (token !== null) set({ session: { ...details, token } });
    }

    return {
      isRestored: false,
      session: null,
      lockedSession: null,
      isExpired: false,
      biometryType: null,
      isBiometricsEnabled: false,
      isBiometricsOffered: false,

      restoreSession: async () => {
        // Unreadable storage leads to Sign-in, which overwrites it.
        await Promise.allSettled([loadSession(), get().refreshBiometryType()]);
        set({ isRestored: true });
      },

      unlockSession: async () => {
        const { lockedSession } = get();
        if (!lockedSession) return;
        const [result] = await Promise.allSettled([tokenStorage.loadProtectedToken()]);
        if (get().lockedSession !== lockedSession) return;

        const { account, expiresAt } = lockedSession;
        if (hasExpired(lockedSession)) {
          await get().endSession('expired');
        } else if (result.status === 'rejected') {
          const isCancelled = result.reason instanceof PromptCancelledError;
          set({
            lockedSession: {
              ...lockedSession,
              unlockFailure: isCancelled ? 'cancelled' : 'failed',
            },
          });
        } else if (result.value === null) {
          set({ lockedSession: { ...lockedSession, unlockFailure: 'invalidated' } });
        } else {
          set({ session: { account, expiresAt, token: result.value }, lockedSession: null });
        }
      },

      startSession: async (session) => {
        // A locked session, which can be another account's, must not leave its token behind.
        await storage.deleteSession();
        const preference = await saveToken(session, await storage.loadPreference(session));
        await Promise.all([
          storage.saveDetails(session),
          offlineStorage?.openAccount(session.account.id),
          get().refreshBiometryType(),
        ]);
        set({
          session,
          lockedSession: null,
          isExpired: false,
          isBiometricsEnabled: preference === 'enabled',
          isBiometricsOffered: preference === null && get().biometryType !== null,
        });
      },

      endSession: async (reason) => {
        set({
          session: null,
          lockedSession: null,
          isExpired: reason === 'expired',
          isBiometricsOffered: false,
        });
        await Promise.all([storage.deleteSession(), offlineStorage?.closeAccount(reason)]);
      },

      refreshBiometryType: async () => {
        set({ biometryType: await tokenStorage.getBiometryType().catch(() => null) });
      },

      setBiometricsEnabled: async (isEnabled) => {
        const { session } = get();
        if (!session) return;
        await (isEnabled ? storage.protectToken(session) : storage.unprotectToken(session));
        set({ isBiometricsEnabled: isEnabled, isBiometricsOffered: false });
      },

      declineBiometrics: async () => {
        const { session, isBiometricsOffered } = get();
        if (!session || !isBiometricsOffered) return;
        set({ isBiometricsOffered: false });
        await storage.savePreference(session, 'disabled');
      },
    };
  });
}
