import type { Couple, PhotoPage } from '@duvak/api-types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { useCouple } from './use-couples';

const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 1000;
/** The list is large and rarely changes. A changed photo count refetches it sooner. */
const LIST_STALE_TIME_MS = 15 * 60_000;

export const photoKeys = {
  couple: (coupleId: string) => ['photos', coupleId] as const,
  list: (coupleId: string) => ['photos', coupleId, 'list'] as const,
  favourites: ({ id, favouriteCount, selectionStatus }: Couple, limit: number) =>
    ['photos', id, 'favourites', { favouriteCount, selectionStatus, limit }] as const,
};

function flattenPages({ pages }: InfiniteData<PhotoPage>) {
  return pages.flatMap((page) => page.items);
}

/**
 * Loads a couple's photos in gallery order: a small page first, then the rest in the background.
 * A refetch replaces all pages at once. Hearts are in the selection store, not in these photos.
 */
export function usePhotos(coupleId: string) {
  const api = useApi();
  const couple = useCouple(coupleId);
  const query = useInfiniteQuery({
    queryKey: photoKeys.list(coupleId),
    queryFn: ({ pageParam: cursor, signal }) => {
      const page = { cursor, limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE };
      const params = { path: { coupleId }, query: page };
      return readResponse(api.GET('/couples/{coupleId}/photos', { params, signal }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    staleTime: LIST_STALE_TIME_MS,
  });
  const { data: photos, error, hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const loadedCount = photos?.length ?? 0;
  const expectedCount = couple.data?.photoCount ?? loadedCount;

  const shouldFetchNextPage = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, loadedCount, fetchNextPage]);

  const isOutdated =
    photos !== undefined &&
    !hasNextPage &&
    expectedCount !== loadedCount &&
    couple.dataUpdatedAt > query.dataUpdatedAt;
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  return {
    photos,
    /** Includes the photos of pages that have not loaded yet. */
    photoCount: hasNextPage ? Math.max(expectedCount, loadedCount) : loadedCount,
    error,
    hasNextPage,
    fetchNextPage,
    refetch,
  };
}

/** Loads the first `limit` favourites, again whenever `couple` reports a changed selection. */
export function useFirstFavourites(couple: Couple, limit: number) {
  const api = useApi();
  return useQuery({
    queryKey: photoKeys.favourites(couple, limit),
    queryFn: ({ signal }) => {
      const params = { path: { coupleId: couple.id }, query: { isFavourite: true, limit } };
      return readResponse(api.GET('/couples/{coupleId}/photos', { params, signal }));
    },
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}
