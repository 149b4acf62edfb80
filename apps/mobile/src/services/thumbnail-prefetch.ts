import type { PhotoPage } from '@duvak/api-types';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { AccountScope } from '../stores/account-scope';

/** The image cache evicts its oldest files, so more would replace the start of the gallery. */
export const MAX_PREFETCH_COUNT = 5_000;

/**
 * Stores the thumbnails of the photo list at `listKey` on disk once the list is complete, and again
 * when it changes, until the returned function is called or the session ends.
 */
export function startThumbnailPrefetch(scope: AccountScope, listKey: QueryKey) {
  const { apiUrl, authHeaders: headers, queryClient, services, sessionSignal } = scope;
  let prefetchedList: InfiniteData<PhotoPage> | undefined;
  let controller: AbortController | undefined;

  function prefetchChangedList() {
    const list = queryClient.getQueryData<InfiniteData<PhotoPage>>(listKey);
    if (!list || list === prefetchedList || list.pages.at(-1)?.nextCursor) return;
    prefetchedList = list;
    controller?.abort();
    controller = new AbortController();

    const photos = list.pages.flatMap((page) => page.items).slice(0, MAX_PREFETCH_COUNT);
    const paths = photos.map((photo) => photo.thumbUrl);
    void services.imageCache.prefetchImages({ apiUrl, headers, paths, signal: controller.signal });
  }

  function stopPrefetch() {
    unsubscribe();
    controller?.abort();
    sessionSignal.removeEventListener('abort', stopPrefetch);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(prefetchChangedList);
  sessionSignal.addEventListener('abort', stopPrefetch);
  prefetchChangedList();
  return stopPrefetch;
}
