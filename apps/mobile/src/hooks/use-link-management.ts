import type { DeliveryLinkInput } from '@duvak/api-types';

import { readResponse } from '../services/api-client';
import { deliveryLinkKeys } from './use-delivery-links';
import { useInvalidatingMutation } from './use-invalidating-mutation';

/** Creates a link if `linkId` is undefined. An update ignores `state`. */
export function useSaveLink(coupleId: string, linkId: string | undefined) {
  const queryKeys = [deliveryLinkKeys.list(coupleId)];
  return useInvalidatingMutation(queryKeys, (api, { state, ...body }: DeliveryLinkInput) =>
    readResponse(
      linkId
        ? api.PUT('/delivery-links/{linkId}', { params: { path: { linkId } }, body })
        : api.POST('/couples/{coupleId}/delivery-links', {
            params: { path: { coupleId } },
            body: { ...body, state },
          }),
    ),
  );
}

export function useLinkActions(coupleId: string, linkId: string) {
  const queryKeys = [deliveryLinkKeys.list(coupleId)];
  const params = { path: { linkId } };
  return {
    publish: useInvalidatingMutation(queryKeys, (api) =>
      readResponse(api.POST('/delivery-links/{linkId}/publish', { params })),
    ),
    extend: useInvalidatingMutation(queryKeys, (api, expiresAt: string) =>
      readResponse(api.POST('/delivery-links/{linkId}/extend', { params, body: { expiresAt } })),
    ),
    expire: useInvalidatingMutation(queryKeys, (api) =>
      readResponse(api.POST('/delivery-links/{linkId}/expire', { params })),
    ),
    delete: useInvalidatingMutation(queryKeys, (api) =>
      readResponse(api.DELETE('/delivery-links/{linkId}', { params })),
    ),
  };
}
