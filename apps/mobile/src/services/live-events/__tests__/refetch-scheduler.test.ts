import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../query-client';
import { COALESCE_DELAY_MS, createRefetchScheduler } from '../refetch-scheduler';

const RESPONSE_DELAY_MS = 1_000;
const queryKey = ['songs'];

/** Starts the first request of an active query. */
function observeQuery() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve('data'), RESPONSE_DELAY_MS)),
  );
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  return { queryClient, queryFn, ...createRefetchScheduler(queryClient) };
}

async function loadQuery() {
  const query = observeQuery();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  query.queryFn.mockClear();
  return query;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes causes one refetch', async () => {
  const { queryFn, scheduleRefetch } = await loadQuery();
  for (let index = 0; index < 50; index++) scheduleRefetch({ queryKey });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a change during the interval is refetched when the interval ends', async () => {
  const { queryFn, scheduleRefetch } = await loadQuery();
  const target = { queryKey, intervalMs: 5_000 };
  scheduleRefetch(target);
  await jest.advanceTimersByTimeAsync(COALESCE_DELAY_MS + RESPONSE_DELAY_MS);

  scheduleRefetch(target);
  await jest.advanceTimersByTimeAsync(target.intervalMs - 1);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a change during the first request is refetched after it', async () => {
  const { queryFn, scheduleRefetch } = observeQuery();
  scheduleRefetch({ queryKey });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a cancelled refetch sends no request', async () => {
  const { queryFn, scheduleRefetch, cancelRefetches } = await loadQuery();
  scheduleRefetch({ queryKey });
  cancelRefetches();
  await jest.runAllTimersAsync();

  expect(queryFn).not.toHaveBeenCalled();
});

test.each([
  { state: 'is loading', elapsedMs: 1 },
  { state: 'has just loaded', elapsedMs: RESPONSE_DELAY_MS },
])('ready refetches a query that $state', async ({ elapsedMs }) => {
  const { queryFn, refetchMissedChanges } = observeQuery();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  refetchMissedChanges();
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('ready marks an inactive query as stale', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'data');
  createRefetchScheduler(queryClient).refetchMissedChanges();

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
