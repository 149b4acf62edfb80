import type { Couple } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import type { useCouples } from '../../hooks/use-couples';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { ScrollContent } from '../ScrollContent';
import { CoupleCard } from './CoupleCard';

// By default FlashList keeps the first visible item still, which hides a couple inserted above it.
const SCROLL_ANCHORING = { disabled: true };

interface CoupleListProps {
  couples: Couple[];
  /** The text that `couples` match. */
  search: string;
  query: ReturnType<typeof useCouples>;
}

export function CoupleList({ couples, search, query }: CoupleListProps) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh([query]);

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
      data={couples}
      // Each search starts at the top.
      key={search}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(couple) => couple.id}
      ListFooterComponent={<NextPageState onRetry={loadNextPage} query={query} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      renderItem={renderCouple}
    />
  );
}

function renderCouple({ item }: { item: Couple }) {
  return (
    <View style={styles.item}>
      <CoupleCard couple={item} />
    </View>
  );
}

function NextPageState({
  query,
  onRetry,
}: Pick<CoupleListProps, 'query'> & { onRetry: () => void }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return query.isFetchNextPageError && <ErrorState error={query.error} onRetry={onRetry} />;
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
  spinner: { padding: spacing.lg },
});
