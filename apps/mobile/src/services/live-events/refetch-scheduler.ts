import { hashKey, type QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

/** The events of one server transaction, and its push, arrive within this delay. */
export const COALESCE_DELAY_MS = 100;
const DEFAULT_INTERVAL_MS = 400;

export interface RefetchTarget {
  queryKey: QueryKey;
  /** The least time from the end of one refetch to the next. */
  intervalMs?: number;
}

/** Invalidates queries, with one refetch per key at a time however many changes are reported. */
export function createRefetchScheduler(queryClient: QueryClient) {
  const changedHashes = new Set<string>();
  const runningHashes = new Set<string>();
  const timeouts = new Set<ReturnType<typeof setTimeout>>();

  function waitForDelay(delayMs: number) {
    return new Promise<void>((resolve) => {
      const timeout = setTimeout(() => {
        timeouts.delete(timeout);
        resolve();
      }, delayMs);
      timeouts.add(timeout);
    });
  }

  async function refetchWhileChanged(hash: string, target: RefetchTarget) {
    const { queryKey, intervalMs = DEFAULT_INTERVAL_MS } = target;
    runningHashes.add(hash);
    await waitForDelay(COALESCE_DELAY_MS);
    while (changedHashes.has(hash)) {
      // A running request can predate the change. Cancelling it would starve a slow network.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      if (!changedHashes.delete(hash)) break;
      await queryClient.invalidateQueries({ queryKey });
      if (runningHashes.has(hash)) await waitForDelay(intervalMs);
    }
    runningHashes.delete(hash);
  }

  function scheduleRefetch(target: RefetchTarget) {
    const hash = hashKey(target.queryKey);
    changedHashes.add(hash);
    if (!runningHashes.has(hash)) void refetchWhileChanged(hash, target);
  }

  return {
    scheduleRefetch,

    /** Refetches the active queries that match `filters`, and marks the inactive ones as stale. */
    refetchMissedChanges: (filters?: QueryFilters) => {
      void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
      const activeQueries = queryClient.getQueryCache().findAll({ ...filters, type: 'active' });
      for (const { queryKey } of activeQueries) scheduleRefetch({ queryKey });
    },

    cancelRefetches: () => {
      timeouts.forEach(clearTimeout);
      timeouts.clear();
      changedHashes.clear();
      runningHashes.clear();
    },
  };
}
