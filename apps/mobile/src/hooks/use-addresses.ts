import type { AddressInput } from '@duvak/api-types';
import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi, useOwnCoupleId } from '../stores/account-scope';
import { useIdempotencyKey } from './use-idempotency-key';
import { useInvalidatingMutation } from './use-invalidating-mutation';

export const addressKeys = {
  all: ['addresses'] as const,
};

export function useAddresses() {
  const api = useApi();
  const params = { path: { coupleId: useOwnCoupleId() } };
  return useQuery({
    queryKey: addressKeys.all,
    queryFn: ({ signal }) =>
      readResponse(api.GET('/couples/{coupleId}/addresses', { params, signal })),
    select: (list) => list.items,
  });
}

/** Replaces the address `addressId`, or adds an address if it is undefined. */
export function useSaveAddress(addressId: string | undefined) {
  const path = { coupleId: useOwnCoupleId() };
  const sendWithKey = useIdempotencyKey();
  return useInvalidatingMutation([addressKeys.all], (api, body: AddressInput) =>
    addressId
      ? readResponse(api.PUT('/addresses/{addressId}', { params: { path: { addressId } }, body }))
      : sendWithKey(body, (header) =>
          readResponse(
            api.POST('/couples/{coupleId}/addresses', { params: { path, header }, body }),
          ),
        ),
  );
}

export function useDeleteAddress() {
  return useInvalidatingMutation([addressKeys.all], (api, addressId: string) =>
    readResponse(api.DELETE('/addresses/{addressId}', { params: { path: { addressId } } })),
  );
}

export function useSetDefaultAddress() {
  return useInvalidatingMutation([addressKeys.all], (api, addressId: string) =>
    readResponse(api.POST('/addresses/{addressId}/default', { params: { path: { addressId } } })),
  );
}
