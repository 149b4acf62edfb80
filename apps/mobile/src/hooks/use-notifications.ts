import type { NotificationPage } from '@duvak/api-types';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { badgeKeys } from './use-badges';
import { useInvalidatingMutation } from './use-invalidating-mutation';

const PAGE_SIZE = 30;

export const notificationKeys = {
  list: ['notifications'] as const,
};

const READ_STATE_KEYS = [notificationKeys.list, badgeKeys.all];

function flattenPages({ pages }: InfiniteData<NotificationPage>) {
  return pages.flatMap((page) => page.items);
}

/** Newest first. */
export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      readResponse(
        api.GET('/notifications', { params: { query: { cursor, limit: PAGE_SIZE } }, signal }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useMarkNotificationRead() {
  return useInvalidatingMutation(READ_STATE_KEYS, (api, notificationId: string) =>
    readResponse(
      api.POST('/notifications/{notificationId}/read', { params: { path: { notificationId } } }),
    ),
  );
}

export function useMarkAllNotificationsRead() {
  return useInvalidatingMutation(READ_STATE_KEYS, (api) =>
    readResponse(api.POST('/notifications/read')),
  );
}
