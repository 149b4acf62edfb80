import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useBadges } from '../../hooks/use-badges';
import { IconButton } from '../IconButton';

/** Shows the unread count, and opens the list. */
export function NotificationBell({ variant }: { variant?: 'onPhoto' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      badgeCount={useBadges().data?.unreadNotificationCount}
      icon={Bell}
      label={t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
      variant={variant}
    />
  );
}
