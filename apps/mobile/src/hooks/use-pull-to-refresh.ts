import { useState } from 'react';

import { showErrorToast } from '../stores/toast-store';

export interface Refetchable {
  refetch: (options: { throwOnError: boolean }) => Promise<unknown>;
}

/** Returns the `refreshing` and `onRefresh` props of a list. Background refetches show no spinner. */
export function usePullToRefresh(queries: readonly Refetchable[]) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    Promise.all(queries.map((query) => query.refetch({ throwOnError: true })))
      .catch(showErrorToast)
      .finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
