import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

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

  return {
    scheduleRefetch: (target: RefetchTarget) => {
      const hash = hashKey(target.queryKey);
      changedHashes.add(hash);
      if (!runningHashes.has(hash)) void refetchWhileChanged(hash, target);
    },

    cancelRefetches: () => {
      timeouts.forEach(clearTimeout);
      timeouts.clear();
      changedHashes.clear();
      runningHashes.clear();
    },
  };
}

/**
 * Refetches what can have changed while no socket was open. A query that is loading, or that has
 * loaded since `connectionStartedAt`, is only marked stale, so a cold start requests nothing twice.
 */
export async function refetchMissedChanges(queryClient: QueryClient, connectionStartedAt: number) {
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.dataUpdatedAt < connectionStartedAt },
    { cancelRefetch: false },
  );
}
