import type { Photo } from '@duvak/api-types';
import { useMemo, useState } from 'react';

import type { Refetchable } from './use-pull-to-refresh';
import { usePhotos } from './use-photos';
import { useSelectionQuery, useSelectionState } from './use-selection';

export type PhotoFilter = 'all' | 'favourites';

export type Gallery = ReturnType<typeof useGallery>;

/** A couple's photos and selection, as one query for `QueryView` and `usePullToRefresh`. */
export function useGallery(coupleId: string) {
  const { photos, error, refetch: refetchPhotos, ...pagination } = usePhotos(coupleId);
  const selection = useSelectionQuery(coupleId);
  return {
    ...pagination,
    coupleId,
    data: selection.data && photos,
    error: error ?? selection.error,
    nextPageError: pagination.hasNextPage ? error : null,
    refetch: (options?: Parameters<Refetchable['refetch']>[0]) =>
      Promise.all([refetchPhotos(options), selection.refetch(options)]),
  };
}

function usePhotosWithIds(photos: readonly Photo[], photoIds: ReadonlySet<string> | null) {
  return useMemo(
    () => (photoIds ? photos.filter(({ id }) => photoIds.has(id)) : photos),
    [photos, photoIds],
  );
}

/** Null for the filter `all`, so that a heart tap does not re-render the caller. */
function useFilterIds(coupleId: string, filter: PhotoFilter) {
  return useSelectionState(coupleId, (state) => (filter === 'all' ? null : state.favouriteIds));
}

export function useFilteredPhotos(coupleId: string, photos: readonly Photo[], filter: PhotoFilter) {
  return usePhotosWithIds(photos, useFilterIds(coupleId, filter));
}

/**
 * Like `useFilteredPhotos`, but a photo that has matched once stays, so that removing a favourite
 * can be undone. `initialPhotoId` counts as having matched.
 */
export function useRetainedPhotos(
  coupleId: string,
  photos: readonly Photo[],
  filter: PhotoFilter,
  initialPhotoId?: string,
) {
  const filterIds = useFilterIds(coupleId, filter);
  const [retainedIds, setRetainedIds] = useState(new Set(initialPhotoId ? [initialPhotoId] : []));
  if (filterIds && [...filterIds].some((photoId) => !retainedIds.has(photoId))) {
    setRetainedIds(new Set([...retainedIds, ...filterIds]));
  }
  return usePhotosWithIds(photos, filterIds && retainedIds);
}
