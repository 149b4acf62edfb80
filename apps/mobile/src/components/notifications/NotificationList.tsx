import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useNotifications } from '../../hooks/use-notifications';
import { useOpenNotification } from '../../hooks/use-open-notification';
import { useAccountScope } from '../../stores/account-scope';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { NotificationCard } from './NotificationCard';

export function NotificationList() {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const query = useNotifications();
  const openNotification = useOpenNotification();

  const emptyState = (
    <EmptyState
      icon={Bell}
      message={t(`notifications.empty.${role}`)}
      title={t('notifications.empty.title')}
    />
  );
  return (
    <PagedList
      emptyState={emptyState}
      query={query}
      renderCard={(notification) => (
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
    />
  );
}
