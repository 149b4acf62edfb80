import { Image } from 'expo-image';

import { mockFiles } from '../../../../dev/testing/mock-file-system';
import { fileTransfer } from '../file-transfer-service';
import { imageCache } from '../image-cache-service';

const mockCachedUris = new Map<string, string>();

jest.mock('expo-image', () => ({
  Image: {
    getCachePathAsync: (cacheKey: string) => Promise.resolve(mockCachedUris.get(cacheKey) ?? null),
    writeToCacheAsync: (uri: string, key: string) => Promise.resolve(mockCachedUris.set(key, uri)),
    clearDiskCache: () => Promise.resolve(mockCachedUris.clear()),
    clearMemoryCache: jest.fn(),
  },
}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../../dev/testing/mock-file-system'),
);
jest.mock('../file-transfer-service', () => ({
  fileTransfer: { downloadFile: jest.fn(), deleteTemporaryFile: jest.fn() },
}));

const transfer = jest.mocked(fileTransfer);
const HEADERS = { Authorization: 'Bearer jwt' };
const PATHS = ['/1', '/2', '/3', '/4', '/5'];

function prefetchImages(paths: string[], signal = new AbortController().signal) {
  return imageCache.prefetchImages({
    apiUrl: 'https://api.example',
    headers: HEADERS,
    paths,
    signal,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockCachedUris.clear();
  transfer.downloadFile.mockResolvedValue('file:///image.jpg');
});

test('downloads with the headers and caches under the path', async () => {
  await prefetchImages(['/1']);

  expect(transfer.downloadFile.mock.calls).toMatchObject([
    [{ url: 'https://api.example/1', headers: HEADERS }],
  ]);
  expect([...mockCachedUris]).toEqual([['/1', 'file:///image.jpg']]);
  expect(transfer.deleteTemporaryFile.mock.calls).toEqual([['file:///image.jpg']]);
});

test('downloads each image once over repeated calls', async () => {
  await prefetchImages(PATHS);
  await prefetchImages(PATHS);

  expect(transfer.downloadFile.mock.calls).toHaveLength(PATHS.length);
});

test('caches the other images when one fails', async () => {
  transfer.downloadFile.mockRejectedValueOnce(new Error('response has status 404'));

  await prefetchImages(PATHS);

  expect([...mockCachedUris.keys()].sort()).toEqual(PATHS.slice(1));
});

test('starts no further download after an abort', async () => {
  const controller = new AbortController();
  const prefetch = prefetchImages(PATHS, controller.signal);

  controller.abort();
  await prefetch;

  expect(transfer.downloadFile.mock.calls).toHaveLength(3);
});

test('caches no download that completes after an abort', async () => {
  const controller = new AbortController();
  transfer.downloadFile.mockImplementation(() => {
    controller.abort();
    return Promise.resolve('file:///image.jpg');
  });

  await prefetchImages(['/1'], controller.signal);

  expect(mockCachedUris.size).toBe(0);
});

test('deletes shared photos with the cache', async () => {
  mockFiles.set('file:///cache/temporary/uuid/IMG_0001.jpg', 'jpeg');

  await imageCache.clearImages();

  expect(mockFiles.size).toBe(0);
});

test('clears the disk cache and the memory cache', async () => {
  await prefetchImages(PATHS);

  await imageCache.clearImages();

  expect(mockCachedUris.size).toBe(0);
  expect(jest.mocked(Image).clearMemoryCache.mock.calls).toHaveLength(1);
});
