import { Image } from 'expo-image';

import type { ImageCache, ImagePrefetch } from '../device-services';
import { fileTransfer } from './file-transfer-service';
import { deleteAllTemporaryFiles } from './temporary-files';

/** Leaves connections free for the images on screen. */
const CONCURRENT_DOWNLOAD_COUNT = 3;

export const imageCache: ImageCache = {
  async prefetchImages(prefetch) {
    const remainingPaths = prefetch.paths.values();

    async function cacheRemainingImages() {
      for (const path of remainingPaths) {
        if (prefetch.signal.aborted) return;
        await Promise.allSettled([cacheImage(path, prefetch)]);
      }
    }

    await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, cacheRemainingImages));
  },

  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    deleteAllTemporaryFiles();
  },
};

/** `Image.prefetch` always uses the URL as the cache key, whereas `PhotoImage` uses the path. */
async function cacheImage(path: string, { apiUrl, headers, signal }: ImagePrefetch) {
  if (await Image.getCachePathAsync(path)) return;

  const uri = await fileTransfer.downloadFile({
    url: apiUrl + path,
    headers,
    filename: 'image.jpg',
    onProgress: () => {},
    signal,
  });
  try {
    // After a sign-out, the write would follow `clearImages`.
    if (!signal.aborted) await Image.writeToCacheAsync(uri, path);
  } finally {
    fileTransfer.deleteTemporaryFile(uri);
  }
}
