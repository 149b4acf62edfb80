import type { Thread } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutbox } from '../../hooks/use-outbox';
import { useLanguage } from '../../i18n/language-preference';
import { useAccountScope } from '../../stores/account-scope';
import { formatListTime, formatWaitingTime } from '../../utils/message-times';
import { formatPartnerNames } from '../../utils/text';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { CATEGORY_TILES } from './categories';
import { ThreadStatusBadge } from './ThreadStatusBadge';

interface ThreadCardProps {
  thread: Thread;
  now: Date;
}

export const ThreadCard = memo(function ThreadCard({ thread, now }: ThreadCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isStaff = useAccountScope().account.role === 'staff';
  const { id: threadId, lastMessage, waitingSince } = thread;
  const category = t(`messages.categories.${thread.category}`);
  const unreadCount = isStaff ? 0 : thread.unreadReplyCount;
  const text = lastMessage.text.replace(/\s+/g, ' ');

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId })} style={styles.card}>
      <IconTile {...CATEGORY_TILES[thread.category]} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text numberOfLines={2} style={styles.title} variant="bodyStrong">
            {isStaff ? formatPartnerNames(thread.partnerNames) : category}
          </Text>
          <Text color={unreadCount > 0 ? 'accent' : 'textSecondary'} variant="secondary">
            {formatListTime(thread.lastMessageAt, now, language)}
          </Text>
        </View>
        <Text
          color={unreadCount > 0 ? 'text' : 'textSecondary'}
          numberOfLines={2}
          variant={unreadCount > 0 ? 'label' : 'secondary'}
        >
          {lastMessage.authorRole === 'staff' ? t('messages.list.fromStudio', { text }) : text}
        </Text>
        <View style={styles.badges}>
          {isStaff ? (
            <Badge label={category} tint="info" />
          ) : (
            <ThreadStatusBadge status={thread.status} />
          )}
          {isStaff && waitingSince && (
            <Badge label={formatWaitingTime(waitingSince, now)} tint="warning" />
          )}
          {unreadCount > 0 && (
            <Badge label={t('messages.list.unread', { count: unreadCount })} tint="accent" />
          )}
          <UnsentBadge threadId={threadId} />
          {lastMessage.photoCount > 0 && (
            <Badge label={t('common.photoCount', { count: lastMessage.photoCount })} />
          )}
        </View>
      </View>
    </Card>
  );
});

function UnsentBadge({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const hasFailure = useOutbox(({ messages }) =>
    messages.some((message) => message.threadId === threadId && message.status === 'failed'),
  );
  const hasDraft = useOutbox(({ drafts }) => !!drafts[threadId]?.text?.trim());
  if (hasFailure) return <Badge label={t('messages.outbox.failed')} tint="error" />;
  return hasDraft && <Badge label={t('messages.list.draft')} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 14 },
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
