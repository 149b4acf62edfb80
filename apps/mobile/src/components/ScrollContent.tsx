import { spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/use-bottom-inset';
import { usePullToRefresh, type Refetchable } from '../hooks/use-pull-to-refresh';

interface ScrollContentProps {
  children: ReactNode;
  /** The queries that a pull refetches. */
  refreshQueries?: readonly Refetchable[];
  /** True if a `Footer` follows, which clears the home indicator itself. */
  hasFooter?: boolean;
}

/** The scrolling body of a screen, with gutters. Its last item clears the tab bar. */
export function ScrollContent({ children, refreshQueries, hasFooter }: ScrollContentProps) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(refreshQueries ?? []);
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.gutter + (hasFooter ? 0 : bottomInset) },
      ]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshQueries && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
