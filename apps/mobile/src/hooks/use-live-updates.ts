import { matchQuery, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openEventSocket } from '../services/live-events/event-socket';
import { createRefetchScheduler } from '../services/live-events/refetch-scheduler';
import { createPerSession, useAccountScope, type AccountScope } from '../stores/account-scope';
import { listEventTargets, listPushTargets } from './live-event-targets';
import { useIsOffline } from './use-connection';
import { useIsForeground } from './use-is-foreground';
import { photoKeys } from './use-photos';

const getScheduler = createPerSession(({ queryClient }) => createRefetchScheduler(queryClient));

/** A photo list that is loading is too large to load twice. `usePhotos` detects added photos. */
function shouldRefetchOnReady(query: Query) {
  const coupleId = String(query.queryKey[1]);
  return !matchQuery({ queryKey: photoKeys.list(coupleId), fetchStatus: 'fetching' }, query);
}

function openSessionSocket(scope: AccountScope) {
  const { apiUrl, sessionSignal, sessionStore } = scope;
  const { session, endSession } = sessionStore.getState();
  if (!session || sessionSignal.aborted) return;
  const { refetchMissedChanges, scheduleRefetch } = getScheduler(scope);
  return openEventSocket({
    apiUrl,
    token: session.token,
    onReady: () => refetchMissedChanges({ predicate: shouldRefetchOnReady }),
    onEvent: (event) => listEventTargets(event).forEach(scheduleRefetch),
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
