import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { badgeKeys } from './use-badges';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { usePagedList } from './use-paged-list';

export const notificationKeys = {
  list: ['notifications'] as const,
};

const READ_STATE_KEYS = [notificationKeys.list, badgeKeys.all];

/** Newest first. */
export function useNotifications() {
  const api = useApi();
  return usePagedList(notificationKeys.list, (query, signal) =>
    readResponse(api.GET('/notifications', { params: { query }, signal })),
  );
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
