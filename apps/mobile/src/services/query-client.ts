import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

/** While `isOffline` returns true, a failed query reports its error without a retry. */
export function createQueryClient(isOffline = () => false) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The cache is discarded with its session.
        gcTime: Infinity,
        networkMode: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT &&
          error instanceof ApiError &&
          error.isTransient &&
          !isOffline(),
        retryDelay: 300,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
