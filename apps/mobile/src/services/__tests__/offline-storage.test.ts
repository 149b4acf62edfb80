import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { FakeImageCache } from '../../../dev/fakes/fake-media-services';
import { flushPromises } from '../../../dev/testing/app-storage';
import { saveText } from '../chunked-storage';
import { createOfflineStorage } from '../offline-storage';
import { restoreQueries } from '../query-persistence';

async function openStorage(accountId = 'a', imageCache = new FakeImageCache()) {
  await flushPromises();
  const storage = createOfflineStorage(imageCache);
  await storage.openAccount(accountId);
  return { ...storage, ...storage.getRecords() };
}

// Installed apps hold exactly these entries. Add a case for a new format; never edit this one.
it('opens format 1', async () => {
  await AsyncStorage.multiSet([
    ['offline:a:selection', '{"generation":4,"chunkCount":2}'],
    ['offline:a:selection#4.0', '{"formatVersion":1,"value":{"selection":null,'],
    ['offline:a:selection#4.1', '"pendingTaps":[{"photoId":"p","isFavourite":true}]}}'],
    ['offline:a:query:["studio"]', '{"generation":1,"chunkCount":1}'],
    [
      'offline:a:query:["studio"]#1.0',
      '{"formatVersion":1,"value":{"queryKey":["studio"],"data":{"name":"Lale"},"updatedAt":5}}',
    ],
  ]);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  const records = await openStorage();
  restoreQueries(queryClient, records);

  expect(records.values.get('selection')).toEqual({
    selection: null,
    pendingTaps: [{ photoId: 'p', isFavourite: true }],
  });
  expect(queryClient.getQueryData(['studio'])).toEqual({ name: 'Lale' });
});

it('skips damaged records and unknown formats, and loads the rest', async () => {
  await saveText('offline:a:damaged', '{"formatVersion":1,"val');
  await saveText('offline:a:newer', '{"formatVersion":999,"value":1}');
  await AsyncStorage.setItem('offline:a:incomplete', '{"generation":1,"chunkCount":1}');
  await saveText('offline:a:intact', '{"formatVersion":1,"value":1}');

  expect([...(await openStorage()).values]).toEqual([['intact', 1]]);
});

it('leaves nothing after sign-out, also of writes that were queued or come later', async () => {
  const { saveRecord, closeAccount } = await openStorage();
  saveRecord('selection', 1);

  const closing = closeAccount('signedOut');
  saveRecord('query:late', 2);
  await closing;
  await flushPromises();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps only unsent taps and text after the session expires', async () => {
  const { saveRecord, closeAccount } = await openStorage();
  saveRecord('outbox', 3);
  saveRecord('selection', 1);
  saveRecord('query:["studio"]', 2);

  await closeAccount('expired');

  expect(Object.fromEntries((await openStorage()).values)).toEqual({ outbox: 3, selection: 1 });
});

it('deletes the records and images of one account when another opens', async () => {
  const imageCache = new FakeImageCache();
  (await openStorage('a', imageCache)).saveRecord('selection', 1);
  imageCache.cachedPaths = ['/photo-of-a'];

  await openStorage('b', imageCache);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(imageCache.cachedPaths).toEqual([]);
});

it('opens empty if storage cannot be read', async () => {
  jest
    .mocked(AsyncStorage)
    .getAllKeys.mockRejectedValueOnce(new Error('unreadable'))
    .mockRejectedValueOnce(new Error('unreadable'));

  expect((await openStorage()).values.size).toBe(0);
});
