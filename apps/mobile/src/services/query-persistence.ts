import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { AccountRecords } from './offline-storage';

const RECORD_NAME_PREFIX = 'query:';
export const WRITE_DELAY_MS = 1_000;

/** Independent of the query library's internal state, which can change with its version. */
interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Restored queries are invalidated, so each is refetched when a screen first uses it. */
export function restoreQueries(queryClient: QueryClient, records: AccountRecords) {
  for (const [name, value] of records.values) {
    if (!name.startsWith(RECORD_NAME_PREFIX)) continue;
    const { queryKey, data, updatedAt } = value as StoredQuery;
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores the changed queries under `keyPrefixes`, until the returned function is called. */
export function startQueryPersistence(
  queryClient: QueryClient,
  records: AccountRecords,
  keyPrefixes: readonly QueryKey[],
) {
  const queryCache = queryClient.getQueryCache();
  let writeTimeout: ReturnType<typeof setTimeout> | undefined;

  function saveChangedQueries(fetchStatus?: 'idle') {
    for (const query of queryCache.findAll({ fetchStatus })) {
      const { data, dataUpdatedAt: updatedAt } = query.state;
      const name = RECORD_NAME_PREFIX + query.queryHash;
      // A refetch with an equal result keeps the reference of `data`.
      const isChanged = data !== (records.values.get(name) as StoredQuery | undefined)?.data;
      if (data === undefined || !isChanged) continue;
      if (keyPrefixes.some((queryKey) => matchQuery({ queryKey }, query))) {
        const storedQuery: StoredQuery = { queryKey: query.queryKey, data, updatedAt };
        records.saveRecord(name, storedQuery);
      }
    }
  }

  const unsubscribe = queryCache.subscribe(({ type }) => {
    if (type !== 'updated') return;
    writeTimeout ??= setTimeout(() => {
      writeTimeout = undefined;
      // A list that is still loading its pages is written once, after the last one.
      saveChangedQueries('idle');
    }, WRITE_DELAY_MS);
  });
  // The system can end a background app without notice.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') saveChangedQueries();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearTimeout(writeTimeout);
  };
}
