import type { OrderStatus } from '@duvak/api-types';
import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { badgeKeys } from './use-badges';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { usePagedList } from './use-paged-list';

export const orderKeys = {
  all: ['orders'] as const,
  couple: (coupleId: string) => ['orders', 'list', 'couple', coupleId] as const,
  studio: (status: OrderStatus | 'all') => ['orders', 'list', 'studio', status] as const,
  detail: (orderId: string) => ['orders', 'detail', orderId] as const,
};

export function useCoupleOrders(coupleId: string) {
  const api = useApi();
  return usePagedList(orderKeys.couple(coupleId), (query, signal) => {
    const params = { path: { coupleId }, query };
    return readResponse(api.GET('/couples/{coupleId}/orders', { params, signal }));
  });
}

/** The orders of all couples, for staff. */
export function useStudioOrders(status: OrderStatus | 'all') {
  const api = useApi();
  return usePagedList(orderKeys.studio(status), (page, signal) => {
    const query = { ...page, status: status === 'all' ? undefined : status };
    return readResponse(api.GET('/orders', { params: { query }, signal }));
  });
}

export function useOrder(orderId: string) {
  const api = useApi();
  return useQuery({
    queryKey: orderKeys.detail(orderId),
    queryFn: ({ signal }) =>
      readResponse(api.GET('/orders/{orderId}', { params: { path: { orderId } }, signal })),
  });
}

export function useSetOrderStatus(orderId: string) {
  const params = { path: { orderId } };
  return useInvalidatingMutation([orderKeys.all, badgeKeys.all], (api, status: OrderStatus) =>
    readResponse(api.PUT('/orders/{orderId}/status', { params, body: { status } })),
  );
}
