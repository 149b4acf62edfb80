import type { Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import type { useCouples } from '../../hooks/use-couples';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { EmptyState } from '../EmptyState';
import { NextPageState } from '../NextPageState';
import { ScrollContent } from '../ScrollContent';
import { SectionLabel } from '../SectionLabel';
import { CoupleCard } from './CoupleCard';

// By default FlashList keeps the first visible item still, which hides a couple inserted above it.
const SCROLL_ANCHORING = { disabled: true };

type Section = 'waiting' | 'all';
type ListItem = Couple | Section;

interface CoupleListProps {
  couples: Couple[];
  /** The text that `couples` match. */
  search: string;
  query: ReturnType<typeof useCouples>;
}

export function CoupleList({ couples, search, query }: CoupleListProps) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh([query]);
  const items = useMemo(() => buildItems(couples, search), [couples, search]);
  const nextPageError = query.isFetchNextPageError && !query.isFetching ? query.error : null;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (couples.length === 0) {
    return (
      <ScrollContent refreshQueries={[query]}>
        <EmptyList search={search} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      {...refreshProps}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.gutter }}
      data={items}
      getItemType={(item) => typeof item}
      // Each search starts at the top.
      key={search}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      ListFooterComponent={
        query.hasNextPage ? <NextPageState error={nextPageError} onRetry={loadNextPage} /> : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      renderItem={renderItem}
    />
  );
}

/** Search results, and a list in which nobody waits, have no sections. */
function buildItems(couples: Couple[], search: string): ListItem[] {
  const waitingCouples = couples.filter((couple) => couple.pendingActions.length > 0);
  if (search || waitingCouples.length === 0) return couples;
  const otherCouples = couples.filter((couple) => couple.pendingActions.length === 0);
  const waitingItems: ListItem[] = ['waiting', ...waitingCouples];
  return otherCouples.length > 0 ? [...waitingItems, 'all', ...otherCouples] : waitingItems;
}

function renderItem({ item }: { item: ListItem }) {
  if (typeof item === 'string') return <SectionHeader section={item} />;
  return (
    <View style={styles.item}>
      <CoupleCard couple={item} />
    </View>
  );
}

function SectionHeader({ section }: { section: Section }) {
  const { t } = useTranslation();
  return (
    <View style={styles.sectionHeader}>
      <SectionLabel>{t(`couples.sections.${section}`)}</SectionLabel>
    </View>
  );
}

function EmptyList({ search }: { search: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (search) {
    return (
      <EmptyState
        icon={SearchX}
        message={t('couples.noMatch.message', { search })}
        tint="neutral"
        title={t('couples.noMatch.title')}
      />
    );
  }
  return (
    <EmptyState
      action={{
        label: t('couples.empty.action'),
        onPress: () => navigation.navigate('CreateCouple'),
      }}
      icon={HeartHandshake}
      message={t('couples.empty.message')}
      tint="accent"
      title={t('couples.empty.title')}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
  sectionHeader: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
