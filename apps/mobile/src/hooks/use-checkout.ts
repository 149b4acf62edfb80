import type { Cart, Order, OrderInput } from '@duvak/api-types';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readResponse } from '../services/api-client';
import { ApiError, hasErrorCode } from '../services/api-error';
import { useAccountScope, useOwnCoupleId } from '../stores/account-scope';
import { showErrorToast, showToast } from '../stores/toast-store';
import { addressKeys } from './use-addresses';
import { cacheCart, refetchCart } from './use-cart';
import { useIdempotencyKey } from './use-idempotency-key';
import { orderKeys } from './use-orders';

export interface PriceChange {
  previousTotalMinor: number;
  totalMinor: number;
}

interface OrderDraft {
  cart: Cart;
  addressId: string | undefined;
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
    onSuccess: () => {
      cacheCart(queryClient, { lines: [], totalMinor: 0 });
      // A retry can return an earlier order, after which the partner has added new lines.
      refetchCart(queryClient);
    },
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
 * Orders `currentDraft` at the total that it had when checkout opened. Any other total is reported
 * in `priceChange`, and is ordered only by another call of `placeOrder`.
 */
export function useCheckout(currentDraft: OrderDraft, onPlaced: (order: Order) => void) {
  const { t } = useTranslation();
  const mutation = usePlaceOrder();
  const [expectedTotalMinor, setExpectedTotalMinor] = useState(currentDraft.cart.totalMinor);
  const [priceChange, setPriceChange] = useState<PriceChange>();
  // Kept until the server refuses it. An order whose response is lost empties the cart, and only a
  // retry with the same `addressId` repeats the Idempotency-Key that returns this order.
  const [submittedDraft, setSubmittedDraft] = useState<OrderDraft>();
  const { cart, addressId } = submittedDraft ?? currentDraft;
  // A second tap can arrive before the render that disables the button.
  const isPlacingRef = useRef(false);

  function handleFailure(error: unknown) {
    isPlacingRef.current = false;
    if (isUnanswered(error)) return;
    setSubmittedDraft(undefined);
    if (hasErrorCode(error, 'not_found')) {
      return showToast(t('shop.checkout.addressDeleted'), 'warning');
    }
    const changedCart = hasErrorCode(error, 'price_changed') && error.problem?.cart;
    if (!changedCart) return showErrorToast(error);
    setPriceChange({ previousTotalMinor: expectedTotalMinor, totalMinor: changedCart.totalMinor });
    setExpectedTotalMinor(changedCart.totalMinor);
  }

  function placeOrder() {
    if (!addressId || isPlacingRef.current) return;
    isPlacingRef.current = true;
    setPriceChange(undefined);
    setSubmittedDraft({ cart, addressId });
    mutation.mutateAsync({ addressId, expectedTotalMinor }).then(onPlaced, handleFailure);
  }

  return {
    cart,
    addressId,
    placeOrder,
    isAddressLocked: submittedDraft !== undefined,
    isPlacing: mutation.isPending || mutation.isSuccess,
    /** True if the last request received no response, so the order may or may not exist. */
    isUnconfirmed: isUnanswered(mutation.error),
    priceChange,
    dismissPriceChange: () => setPriceChange(undefined),
  };
}
