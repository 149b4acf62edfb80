import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The cache is discarded with its session.
        gcTime: Infinity,
        networkMode: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
        retryDelay: 300,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
