import type { ProductInput } from '@duvak/api-types';
import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { useIdempotencyKey } from './use-idempotency-key';
import { useInvalidatingMutation } from './use-invalidating-mutation';

export const productKeys = {
  all: ['products'] as const,
};

/** Couples receive the active products; staff receive all. */
export function useProducts() {
  const api = useApi();
  return useQuery({
    queryKey: productKeys.all,
    queryFn: async ({ signal }) => (await readResponse(api.GET('/products', { signal }))).items,
  });
}

/** Creates a product if `productId` is undefined. */
export function useSaveProduct(productId: string | undefined) {
  const sendWithKey = useIdempotencyKey();
  return useInvalidatingMutation([productKeys.all], (api, body: ProductInput) =>
    productId
      ? readResponse(api.PUT('/products/{productId}', { params: { path: { productId } }, body }))
      : sendWithKey(body, (header) =>
          readResponse(api.POST('/products', { params: { header }, body })),
        ),
  );
}
