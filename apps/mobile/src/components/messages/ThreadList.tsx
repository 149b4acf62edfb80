import { spacing } from '@duvak/theme';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useCurrentTime } from '../../hooks/use-current-time';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import type { ThreadListQuery } from '../../hooks/use-threads';
import { NextPageState } from '../NextPageState';
import { QueryView } from '../QueryView';
import { ScrollContent } from '../ScrollContent';
import { ThreadCard } from './ThreadCard';

// With anchoring, a thread that moves to the top would be above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface ThreadListProps {
  query: ThreadListQuery;
  emptyState: ReactNode;
}

export function ThreadList({ query, emptyState }: ThreadListProps) {
  const now = useCurrentTime();
  const paddingBottom = useBottomInset() + spacing.gutter;
  const refreshProps = usePullToRefresh([query]);
  const { error, fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } = query;

  function loadNextPage() {
    if (hasNextPage && !query.isFetchingNextPage) void fetchNextPage();
  }

  const nextPageState = (
    <NextPageState error={isFetchNextPageError && !isFetching && error} onRetry={loadNextPage} />
  );
  return (
    <QueryView query={query}>
      {(threads) =>
        threads.length === 0 ? (
          <ScrollContent refreshQueries={[query]}>{emptyState}</ScrollContent>
        ) : (
          <FlashList
            {...refreshProps}
            contentContainerStyle={{ paddingBottom }}
            data={threads}
            extraData={now}
            keyExtractor={({ id }) => id}
            ListFooterComponent={hasNextPage ? nextPageState : null}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <ThreadCard now={now} thread={item} />
              </View>
            )}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
