import type { Account, Session } from '@duvak/api-types';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { createApiClient, type ApiClient } from '../services/api-client';
import type { AccountRecords } from '../services/offline-storage';
import { restoreQueries } from '../services/query-persistence';
import type { AppScope } from './app-scope';

/** The dependencies that live as long as one session. */
export interface AccountScope extends AppScope {
  account: Account;
  /** Sends this session's token, and never a later session's. */
  api: ApiClient;
  /** For requests that `api` does not make: images and file transfers. */
  authHeaders: Record<string, string>;
  queryClient: QueryClient;
  /** What this account keeps on the phone for use offline. */
  records: AccountRecords;
  /** Aborted when the session ends. */
  sessionSignal: AbortSignal;
}

export const AccountContext = createContext<AccountScope | null>(null);

/** Fills `queryClient` with the account's stored queries. */
export function createAccountScope(
  appScope: AppScope,
  session: Session,
  queryClient: QueryClient,
): AccountScope {
  const { apiUrl, connectionStore, offlineStorage, sessionStore } = appScope;
  const records = offlineStorage.getRecords();
  restoreQueries(queryClient, records);

  const sessionController = new AbortController();
  const unsubscribe = sessionStore.subscribe((state) => {
    if (state.session === session) return;
    unsubscribe();
    sessionController.abort();
  });

  const authHeaders = { Authorization: `Bearer ${session.token}` };
  const api = createApiClient({
    apiUrl,
    headers: authHeaders,
    onUnauthenticated: () => {
      if (!sessionController.signal.aborted) void sessionStore.getState().endSession('expired');
    },
    onServerFailure: connectionStore.getState().reportFailure,
  });
  return {
    ...appScope,
    account: session.account,
    api,
    authHeaders,
    queryClient,
    records,
    sessionSignal: sessionController.signal,
  };
}

export function useAccountScope() {
  const scope = use(AccountContext);
  if (!scope) throw new Error('useAccountScope must be called while signed in');
  return scope;
}

export function useApi() {
  return useAccountScope().api;
}

/** Returns the id of the signed-in couple. Only the couple's screens call it. */
export function useOwnCoupleId() {
  const { coupleId, role } = useAccountScope().account;
  if (!coupleId) throw new Error(`useOwnCoupleId requires a couple account: role=${role}`);
  return coupleId;
}

/** Returns a getter that creates one instance, such as a store, per session, on first use. */
export function createPerSession<Instance>(createInstance: (scope: AccountScope) => Instance) {
  const instances = new WeakMap<AccountScope, Instance>();
  return function getInstance(scope: AccountScope): Instance {
    const instance = instances.get(scope) ?? createInstance(scope);
    instances.set(scope, instance);
    return instance;
  };
}
