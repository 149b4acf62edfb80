import type { Session } from '@duvak/api-types';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useOfflineSync } from '../hooks/use-offline-sync';
import { createQueryClient } from '../services/query-client';
import { AccountContext, createAccountScope } from './account-scope';
import { useAppScope } from './app-scope';
import { selectIsOffline } from './connection-store';

interface SessionProviderProps {
  /** Null while signed out. It must not change; give the provider a new key instead. */
  session: Session | null;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps) {
  const appScope = useAppScope();
  const { connectionStore } = appScope;
  const [queryClient] = useState(() =>
    createQueryClient(() => selectIsOffline(connectionStore.getState())),
  );
  const [accountScope] = useState(
    () => session && createAccountScope(appScope, session, queryClient),
  );

  // Stale queries are refetched when the app returns to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => connectionStore.getState().startMonitoring(), [connectionStore]);
  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        const isReconnected = selectIsOffline(previousState) && !selectIsOffline(state);
        if (isReconnected) void queryClient.invalidateQueries();
      }),
    [connectionStore, queryClient],
  );
  useOfflineSync(accountScope);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={accountScope}>{children}</AccountContext>
    </QueryClientProvider>
  );
}
