import type { Notification, NotificationType } from '@duvak/api-types';
import { colors, radii, spacing, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Milestone from 'lucide-react-native/icons/milestone';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/language-preference';
import { isKnownNotificationType } from '../../navigation/notification-routes';
import { formatDate } from '../../utils/dates';
import { formatDayLabel } from '../../utils/message-times';
import { formatPartnerNames } from '../../utils/text';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const APPEARANCES: Record<NotificationType | 'unknown', { icon: LucideIcon; tint: Tint }> = {
  album_design_reviewed: { icon: BookHeart, tint: 'warning' },
  album_design_submitted: { icon: BookHeart, tint: 'warning' },
  links_open: { icon: Download, tint: 'success' },
  order_placed: { icon: Package, tint: 'success' },
  order_status: { icon: Package, tint: 'success' },
  photos_ready: { icon: Images, tint: 'accent' },
  request_received: { icon: MessageCircle, tint: 'info' },
  request_reply: { icon: MessageCircle, tint: 'info' },
  selection_reopened: { icon: Heart, tint: 'accent' },
  selection_submitted: { icon: Heart, tint: 'accent' },
  stage_changed: { icon: Milestone, tint: 'info' },
  unknown: { icon: Bell, tint: 'neutral' },
};

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation();
  const { partnerNames, read: isRead, sentAt } = notification;
  const type = isKnownNotificationType(notification.type) ? notification.type : 'unknown';
  const names = partnerNames ? formatPartnerNames(partnerNames) : '';
  const language = useLanguage();

  return (
    <Card onPress={onPress} style={[styles.card, !isRead && styles.unreadCard]}>
      <IconTile {...APPEARANCES[type]} />
      <View style={styles.text}>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>
          {t(`notifications.types.${type}`, { names })}
        </Text>
        <Text color="textSecondary" variant="secondary">
          {`${formatDayLabel(sentAt, new Date(), language)}, ${formatDate(sentAt, 'time', language)}`}
        </Text>
      </View>
      {!isRead && <View aria-label={t('notifications.unread')} role="img" style={styles.dot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  unreadCard: { backgroundColor: colors.surface },
  text: { flex: 1 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
