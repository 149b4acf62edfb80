import type { DeviceInput } from '@duvak/api-types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { PushPermission, PushService, PushToken } from '../services/push-service';

// Both keys describe the phone, so they outlast a session.
const IS_ENABLED_KEY = 'push.isEnabled';
const HAS_PROMPTED_KEY = 'push.hasPrompted';

interface PushState {
  /** Null until `refreshPermission` has read it and `isEnabled`. */
  permission: PushPermission | null;
  /** The user's choice in the app. Pushes also need the permission. */
  isEnabled: boolean;
  token: PushToken | null;
  /** Reads the permission and the token. It prompts at most once per installation. */
  refreshPermission: () => Promise<void>;
  /** Sends the current state to the server, unless the server has it or there is no token. */
  syncRegistration: () => Promise<void>;
  /** Enabling prompts if the system still can. If the server fails, it reverts and rejects. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

interface PushStoreOptions {
  push: PushService;
  getLanguage: () => DeviceInput['language'];
  registerDevice: (input: DeviceInput) => Promise<unknown>;
}

/** Holds one session's push registration. */
export function createPushStore({ push, getLanguage, registerDevice }: PushStoreOptions) {
  let registeredJson: string | undefined;
  let syncPromise = Promise.resolve();

  return createStore<PushState>((set, get) => {
    async function requestToken() {
      const token = await push.register();
      set({ token, permission: await push.getPermission() });
    }

    async function sendRegistration() {
      const { token, isEnabled } = get();
      if (!token) return;
      const input = { ...token, language: getLanguage(), notifyEnabled: isEnabled };
      const json = JSON.stringify(input);
      if (json === registeredJson) return;
      // After a failure, the server can hold either state.
      registeredJson = undefined;
      await registerDevice(input);
      registeredJson = json;
    }

    return {
      permission: null,
      isEnabled: true,
      token: null,

      refreshPermission: async () => {
        if (get().permission === null) {
          set({ isEnabled: (await AsyncStorage.getItem(IS_ENABLED_KEY)) !== 'false' });
        }
        const permission = await push.getPermission();
        set({ permission });
        if (permission === 'denied') return;
        if (permission === 'undetermined') {
          // Android stays undetermined after the first refusal.
          if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return;
          await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
        }
        await requestToken();
      },

      // Requests are sent one at a time, so that the newest state reaches the server last.
      syncRegistration: () => (syncPromise = syncPromise.then(sendRegistration, sendRegistration)),

      setEnabled: async (isEnabled) => {
        const wasEnabled = get().isEnabled;
        set({ isEnabled });
        try {
          if (isEnabled && get().permission !== 'granted') await requestToken();
          await get().syncRegistration();
        } catch (error) {
          set({ isEnabled: wasEnabled });
          throw error;
        }
        await AsyncStorage.setItem(IS_ENABLED_KEY, String(isEnabled));
      },
    };
  });
}
