import type { Notification } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import type { useNotifications } from '../../hooks/use-notifications';
import { useOpenNotification } from '../../hooks/use-open-notification';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useAccountScope } from '../../stores/account-scope';
import { EmptyState } from '../EmptyState';
import { NextPageState } from '../NextPageState';
import { ScrollContent } from '../ScrollContent';
import { NotificationCard } from './NotificationCard';

interface NotificationListProps {
  notifications: Notification[];
  query: ReturnType<typeof useNotifications>;
}

export function NotificationList({ notifications, query }: NotificationListProps) {
  const { t } = useTranslation();
  const { role } = useAccountScope().account;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh([query]);
  const openNotification = useOpenNotification();
  const nextPageError = query.isFetchNextPageError && !query.isFetching ? query.error : null;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (notifications.length === 0) {
    return (
      <ScrollContent refreshQueries={[query]}>
        <EmptyState
          icon={Bell}
          message={t(`notifications.empty.${role}`)}
          title={t('notifications.empty.title')}
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      {...refreshProps}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.gutter }}
      data={notifications}
      keyExtractor={({ id }) => id}
      ListFooterComponent={
        query.hasNextPage ? <NextPageState error={nextPageError} onRetry={loadNextPage} /> : null
      }
      // Near the top, a new notification scrolls into view.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xl }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
