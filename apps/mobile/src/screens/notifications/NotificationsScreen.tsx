import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Screen } from '../../components/Screen';
import { useBadges } from '../../hooks/use-badges';
import { useIsOffline } from '../../hooks/use-connection';
import { useMarkAllNotificationsRead } from '../../hooks/use-notifications';
import { showErrorToast, showToast } from '../../stores/toast-store';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const unreadCount = useBadges().data?.unreadNotificationCount ?? 0;
  const markAllRead = useMarkAllNotificationsRead();
  const isOffline = useIsOffline();

  const markAllButton = (
    <IconButton
      icon={CheckCheck}
      isDisabled={isOffline || markAllRead.isPending}
      label={t('notifications.markAllRead')}
      onPress={() =>
        markAllRead.mutate(undefined, {
          onSuccess: () => showToast(t('notifications.allMarkedRead')),
          onError: showErrorToast,
        })
      }
    />
  );
  const header = (
    <StackHeader
      subtitle={unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : ''}
      title={t('notifications.title')}
      trailing={unreadCount > 0 ? markAllButton : undefined}
    />
  );
  return (
    <Screen header={header}>
      <NotificationList />
    </Screen>
  );
}
