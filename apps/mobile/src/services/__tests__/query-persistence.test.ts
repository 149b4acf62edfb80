import { createQueryClient } from '../query-client';
import { restoreQueries, startQueryPersistence, WRITE_DELAY_MS } from '../query-persistence';

function startPersistence() {
  const queryClient = createQueryClient();
  const values = new Map<string, unknown>();
  const saveRecord = jest.fn((name: string, value: unknown) => void values.set(name, value));
  startQueryPersistence(queryClient, { values, saveRecord }, [['stored']]);
  return { queryClient, values, saveRecord };
}

function advanceToWrite() {
  return jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores only the queries under the given keys', async () => {
  const { queryClient, values } = startPersistence();

  queryClient.setQueryData(['stored', 1], 'a');
  queryClient.setQueryData(['other'], 'b');
  await advanceToWrite();

  expect([...values.keys()]).toEqual(['query:["stored",1]']);
});

it('writes a changed query once, and an equal result not at all', async () => {
  const { queryClient, saveRecord } = startPersistence();
  queryClient.setQueryData(['stored', 'equal'], { count: 1 });
  await advanceToWrite();
  saveRecord.mockClear();

  queryClient.setQueryData(['stored', 'equal'], { count: 1 });
  queryClient.setQueryData(['stored', 'changed'], { count: 1 });
  queryClient.setQueryData(['stored', 'changed'], { count: 2 });
  await advanceToWrite();

  expect(saveRecord.mock.calls).toMatchObject([
    ['query:["stored","changed"]', { data: { count: 2 } }],
  ]);
});

it('restores a query that was fresh as invalidated', async () => {
  const { queryClient, ...records } = startPersistence();
  queryClient.setQueryData(['stored'], 'a');
  await advanceToWrite();

  const restoredClient = createQueryClient();
  restoreQueries(restoredClient, records);

  expect(restoredClient.getQueryState(['stored'])).toMatchObject({
    data: 'a',
    isInvalidated: true,
  });
});
