import { createContext, use } from 'react';

import { checkServerHealth, createApiClient, type ApiClient } from '../services/api-client';
import type { DeviceServices } from '../services/device-services';
import { createOfflineStorage, type OfflineStorage } from '../services/offline-storage';
import { createConnectionStore, type ConnectionStore } from './connection-store';
import { createSessionStore, type SessionStore } from './session-store';

/** The dependencies that live as long as the app. */
export interface AppScope {
  apiUrl: string;
  services: DeviceServices;
  /** Sends no token. */
  publicApi: ApiClient;
  connectionStore: ConnectionStore;
  offlineStorage: OfflineStorage;
  sessionStore: SessionStore;
}

export const AppContext = createContext<AppScope | null>(null);

export function createAppScope(apiUrl: string, services: DeviceServices): AppScope {
  const publicApi = createApiClient({ apiUrl });
  const offlineStorage = createOfflineStorage(services.imageCache);
  return {
    apiUrl,
    services,
    publicApi,
    connectionStore: createConnectionStore(services.connectivity, () =>
      checkServerHealth(publicApi),
    ),
    offlineStorage,
    sessionStore: createSessionStore(services.tokenStorage, offlineStorage),
  };
}

export function useAppScope() {
  const scope = use(AppContext);
  if (!scope) throw new Error('useAppScope must be called inside <App>');
  return scope;
}

export function useServices() {
  return useAppScope().services;
}
