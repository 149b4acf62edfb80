import { spacing } from '@duvak/theme';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/use-bottom-inset';
import type { PagedListQuery } from '../hooks/use-paged-list';
import { usePullToRefresh } from '../hooks/use-pull-to-refresh';
import { NextPageState } from './NextPageState';
import { QueryView } from './QueryView';
import { ScrollContent } from './ScrollContent';

// With anchoring, an item that is added at the top would be above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item extends { id: string }> {
  query: PagedListQuery<Item>;
  emptyState: ReactNode;
  renderCard: (item: Item) => ReactNode;
}

/** A list of cards with its loading, error and empty states. It loads pages as it is scrolled. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  renderCard,
}: PagedListProps<Item>) {
  const paddingBottom = useBottomInset() + spacing.gutter;
  const refreshProps = usePullToRefresh([query]);
  const nextPageError = query.isFetchNextPageError && !query.isFetching && query.error;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          <ScrollContent refreshQueries={[query]}>{emptyState}</ScrollContent>
        ) : (
          <FlashList
            {...refreshProps}
            contentContainerStyle={{ paddingBottom }}
            data={items}
            keyExtractor={({ id }) => id}
            ListFooterComponent={
              query.hasNextPage ? (
                <NextPageState error={nextPageError} onRetry={loadNextPage} />
              ) : null
            }
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
