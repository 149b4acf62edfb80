import type { PhotoSummary } from '@duvak/api-types';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi, useOwnCoupleId } from '../stores/account-scope';
import { useCouple } from './use-couples';
import { photoKeys } from './use-photos';

const SHOWCASE_PHOTO_COUNT = 8;

/**
 * Returns a few photos to draw products with: the cover, then favourites, then others. It is
 * undefined while they load. A failure leaves the cover, because the shop works without photos.
 */
export function useShowcasePhotos(): PhotoSummary[] | undefined {
  const api = useApi();
  const coupleId = useOwnCoupleId();
  const couple = useCouple(coupleId);
  const { coverPhoto, favouriteCount = 0, photoCount = 0 } = couple.data ?? {};

  async function listPhotos(isFavourite: true | undefined, signal: AbortSignal) {
    const params = { path: { coupleId }, query: { isFavourite, limit: SHOWCASE_PHOTO_COUNT } };
    return (await readResponse(api.GET('/couples/{coupleId}/photos', { params, signal }))).items;
  }

  const query = useQuery({
    queryKey: [...photoKeys.couple(coupleId), 'showcase', { favouriteCount, photoCount }],
    queryFn: ({ signal }) =>
      Promise.all([
        favouriteCount > 0 ? listPhotos(true, signal) : [],
        favouriteCount < SHOWCASE_PHOTO_COUNT ? listPhotos(undefined, signal) : [],
      ]),
    enabled: photoCount > 0,
    placeholderData: keepPreviousData,
  });

  if (couple.isLoading || query.isLoading) return undefined;
  if (!coverPhoto) return [];
  const photos = [coverPhoto, ...(query.data?.flat() ?? [])];
  return [...new Map(photos.map((photo) => [photo.id, photo])).values()];
}
