import { createStore } from 'zustand';

import type { Connectivity } from '../services/device-services';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15_000;

interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** Reports a 5xx, a timeout or a transport failure of any request. */
  reportFailure: () => void;
  /** Follows the device's network until the returned function is called. */
  startMonitoring: () => () => void;
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

export function selectIsOffline(state: ConnectionState) {
  return !state.hasNetwork || !state.isServerReachable;
}

/**
 * Tracks whether the studio's server can be used. A failed request is confirmed with `checkServer`
 * first, so that one failing route does not disable the whole app.
 */
export function createConnectionStore(
  connectivity: Connectivity,
  checkServer: () => Promise<boolean>,
) {
  let isMonitoring = false;
  let isChecking = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<ConnectionState>((set, get) => {
    async function checkUntilReachable(retryDelayMs = FIRST_RETRY_DELAY_MS) {
      if (isChecking) return;
      clearTimeout(retryTimeout);
      isChecking = true;
      const isServerReachable = await checkServer();
      isChecking = false;
      if (!isMonitoring) return;

      set({ isServerReachable });
      if (!isServerReachable && get().hasNetwork) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        retryTimeout = setTimeout(() => void checkUntilReachable(nextDelayMs), retryDelayMs);
      }
    }

    return {
      hasNetwork: true,
      isServerReachable: true,

      reportFailure: () => {
        if (!selectIsOffline(get())) void checkUntilReachable();
      },

      startMonitoring: () => {
        isMonitoring = true;
        const unsubscribe = connectivity.subscribe((hasNetwork) => {
          set({ hasNetwork });
          if (hasNetwork && !get().isServerReachable) void checkUntilReachable();
        });
        return () => {
          isMonitoring = false;
          clearTimeout(retryTimeout);
          unsubscribe();
        };
      },
    };
  });
}
