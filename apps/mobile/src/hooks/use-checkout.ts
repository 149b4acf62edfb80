import type { Cart, Order, OrderInput } from '@duvak/api-types';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { readResponse } from '../services/api-client';
import { ApiError, hasErrorCode } from '../services/api-error';
import { useAccountScope, useOwnCoupleId } from '../stores/account-scope';
import { showErrorToast } from '../stores/toast-store';
import { addressKeys } from './use-addresses';
import { cacheCart } from './use-cart';
import { useIdempotencyKey } from './use-idempotency-key';
import { orderKeys } from './use-orders';

export interface PriceChange {
  previousTotalMinor: number;
  totalMinor: number;
}

function isUnanswered(error: unknown) {
  return error instanceof ApiError && error.isTransient;
}

function usePlaceOrder() {
  const { api, queryClient } = useAccountScope();
  const path = { coupleId: useOwnCoupleId() };
  const sendWithKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: OrderInput) =>
      sendWithKey(body, (header) =>
        readResponse(api.POST('/couples/{coupleId}/orders', { params: { path, header }, body })),
      ),
    onSuccess: () => cacheCart(queryClient, { lines: [], totalMinor: 0 }),
    onError: (error) => {
      const cart = error instanceof ApiError && error.problem?.cart;
      if (cart) cacheCart(queryClient, cart);
      if (hasErrorCode(error, 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: addressKeys.all });
      }
    },
    // The server may have stored an order whose response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: orderKeys.all }),
  });
}

/**
 * Orders `currentCart` at the total that it had when checkout opened. Any other total is reported
 * in `priceChange`, and is ordered only by another call of `placeOrder`.
 */
export function useCheckout(currentCart: Cart, onPlaced: (order: Order) => void) {
  const mutation = usePlaceOrder();
  const [expectedTotalMinor, setExpectedTotalMinor] = useState(currentCart.totalMinor);
  const [priceChange, setPriceChange] = useState<PriceChange>();
  // Shown until the server refuses it. An order whose response is lost empties `currentCart`, and
  // the retry that fetches this order must stay available.
  const [submittedCart, setSubmittedCart] = useState<Cart>();
  const cart = submittedCart ?? currentCart;
  // A second tap can arrive before the render that disables the button.
  const isPlacingRef = useRef(false);

  function handleFailure(error: unknown) {
    isPlacingRef.current = false;
    if (isUnanswered(error)) return;
    setSubmittedCart(undefined);
    const changedCart = hasErrorCode(error, 'price_changed') && error.problem?.cart;
    if (!changedCart) return showErrorToast(error);
    setPriceChange({ previousTotalMinor: expectedTotalMinor, totalMinor: changedCart.totalMinor });
    setExpectedTotalMinor(changedCart.totalMinor);
  }

  function placeOrder(addressId: string) {
    if (isPlacingRef.current) return;
    isPlacingRef.current = true;
    setPriceChange(undefined);
    setSubmittedCart(cart);
    mutation.mutateAsync({ addressId, expectedTotalMinor }).then(onPlaced, handleFailure);
  }

  return {
    cart,
    placeOrder,
    isPlacing: mutation.isPending || mutation.isSuccess,
    /** True if the last request got no answer, so the order may or may not exist. */
    isUnconfirmed: isUnanswered(mutation.error),
    priceChange,
    dismissPriceChange: () => setPriceChange(undefined),
  };
}
