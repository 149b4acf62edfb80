import { useEffect } from 'react';

import { openEventSocket } from '../services/live-events/event-socket';
import {
  createRefetchScheduler,
  refetchMissedChanges,
} from '../services/live-events/refetch-scheduler';
import { createPerSession, useAccountScope, type AccountScope } from '../stores/account-scope';
import { listEventTargets, listPushTargets } from './live-event-targets';
import { useIsOffline } from './use-connection';
import { useIsForeground } from './use-is-foreground';

const getScheduler = createPerSession(({ queryClient }) => createRefetchScheduler(queryClient));

function openSessionSocket(scope: AccountScope) {
  const { apiUrl, queryClient, sessionSignal, sessionStore } = scope;
  const { session, endSession } = sessionStore.getState();
  if (!session || sessionSignal.aborted) return;
  return openEventSocket({
    apiUrl,
    token: session.token,
    onReady: (startedAt) => void refetchMissedChanges(queryClient, startedAt),
    onEvent: (event) => listEventTargets(event).forEach(getScheduler(scope).scheduleRefetch),
    onUnauthenticated: () => {
      if (!sessionSignal.aborted) void endSession('expired');
    },
  });
}

/** Keeps the session's queries current while the app is in the foreground and online. */
export function useLiveUpdates() {
  const scope = useAccountScope();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const shouldConnect = isForeground && !isOffline;

  useEffect(() => (shouldConnect ? openSessionSocket(scope) : undefined), [scope, shouldConnect]);
  useEffect(
    () =>
      scope.services.push.onMessage((message) =>
        listPushTargets(message).forEach(getScheduler(scope).scheduleRefetch),
      ),
    [scope],
  );
  useEffect(() => getScheduler(scope).cancelRefetches, [scope]);
}
