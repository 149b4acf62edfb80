import type { Notification } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import {
  createOpenAction,
  getNotificationRoute,
  type NotificationSubject,
} from '../navigation/notification-routes';
import { useAccountScope } from '../stores/account-scope';
import { useMarkNotificationRead } from './use-notifications';

/** Returns a function that shows a notification's subject. Offline, the notification stays unread. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead().mutate;
  return useCallback(
    (notification: NotificationSubject & Pick<Notification, 'id' | 'read'>) => {
      if (!notification.read) markRead(notification.id);
      navigation.dispatch((state) => createOpenAction(getNotificationRoute(notification), state));
    },
    [navigation, markRead],
  );
}

/** Opens each tapped push of this account. `PushService` holds a tap until a session listens. */
export function useOpenedPushes() {
  const { account, services } = useAccountScope();
  const openNotification = useOpenNotification();
  useEffect(
    () =>
      services.push.onOpen(({ accountId, notificationId, ...subject }) => {
        if (accountId !== account.id) return;
        openNotification({ ...subject, id: notificationId, read: false });
      }),
    [account, services, openNotification],
  );
}
