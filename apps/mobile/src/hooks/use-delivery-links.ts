import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { photoKeys } from './use-photos';

const ART_CANDIDATE_COUNT = 30;

export const deliveryLinkKeys = {
  list: (coupleId: string) => ['deliveryLinks', coupleId] as const,
  art: (coupleId: string) => [...photoKeys.couple(coupleId), 'deliveryArt'] as const,
};

/** Newest first. Couples receive no hidden links. */
export function useDeliveryLinks(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: deliveryLinkKeys.list(coupleId),
    queryFn: ({ signal }) =>
      readResponse(
        api.GET('/couples/{coupleId}/delivery-links', { params: { path: { coupleId } }, signal }),
      ),
    select: (list) => list.items,
  });
}

/** Loads the first photos of the gallery, which illustrate the links. */
export function useDeliveryArt(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: deliveryLinkKeys.art(coupleId),
    queryFn: ({ signal }) => {
      const params = { path: { coupleId }, query: { limit: ART_CANDIDATE_COUNT } };
      return readResponse(api.GET('/couples/{coupleId}/photos', { params, signal }));
    },
    select: (page) => page.items,
  });
}
