import type { Cart, CartLineInput } from '@duvak/api-types';
import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readResponse } from '../services/api-client';
import { createPerSession, useAccountScope, useOwnCoupleId } from '../stores/account-scope';
import { createCartStore } from '../stores/cart-store';
import { showErrorToast } from '../stores/toast-store';
import { applyQuantities } from '../utils/cart';
import { useIdempotencyKey } from './use-idempotency-key';
import { productKeys } from './use-products';

export const cartKeys = {
  all: ['cart'] as const,
};

/** Stores the cart of a response. A fetch that is under way can be older, so it is cancelled. */
export function cacheCart(queryClient: QueryClient, cart: Cart) {
  void queryClient.cancelQueries({ queryKey: cartKeys.all });
  queryClient.setQueryData(cartKeys.all, cart);
}

/** A change can fail because the other phone changed the cart, or be stored without a response. */
export function refetchCart(queryClient: QueryClient) {
  void queryClient.invalidateQueries({ queryKey: cartKeys.all });
}

const getCartStore = createPerSession(({ api, queryClient, sessionSignal }) =>
  createCartStore({
    sendQuantity: (lineId, quantity) =>
      readResponse(
        api.PUT('/cart-lines/{lineId}', { params: { path: { lineId } }, body: { quantity } }),
      ),
    onCartReceived: (cart) => cacheCart(queryClient, cart),
    onQuantityReverted: (error) => {
      showErrorToast(error);
      refetchCart(queryClient);
    },
    signal: sessionSignal,
  }),
);

/** The server's cart with the user's pending quantities applied. */
export function useCart() {
  const scope = useAccountScope();
  const params = { path: { coupleId: useOwnCoupleId() } };
  const { pendingQuantities, setQuantity } = useStore(getCartStore(scope));
  const { data, error, refetch } = useQuery({
    queryKey: cartKeys.all,
    queryFn: ({ signal }) =>
      readResponse(scope.api.GET('/couples/{coupleId}/cart', { params, signal })),
  });
  return {
    data: data && applyQuantities(data, pendingQuantities),
    error,
    refetch,
    isSyncing: Object.keys(pendingQuantities).length > 0,
    setQuantity,
  };
}

export function useAddCartLine() {
  const scope = useAccountScope();
  const path = { coupleId: useOwnCoupleId() };
  const sendWithKey = useIdempotencyKey();
  const { enqueueChange } = getCartStore(scope).getState();
  return useMutation({
    mutationFn: (body: CartLineInput) =>
      sendWithKey(body, (header) =>
        enqueueChange(() =>
          readResponse(
            scope.api.POST('/couples/{coupleId}/cart/lines', { params: { path, header }, body }),
          ),
        ),
      ),
    onError: () => {
      refetchCart(scope.queryClient);
      void scope.queryClient.invalidateQueries({ queryKey: productKeys.all });
    },
  });
}

export function useRemoveCartLine() {
  const scope = useAccountScope();
  const { enqueueChange } = getCartStore(scope).getState();
  return useMutation({
    mutationFn: (lineId: string) =>
      enqueueChange(() =>
        readResponse(scope.api.DELETE('/cart-lines/{lineId}', { params: { path: { lineId } } })),
      ),
    onError: () => refetchCart(scope.queryClient),
  });
}
