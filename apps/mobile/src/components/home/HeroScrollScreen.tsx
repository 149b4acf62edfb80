import { colors, gradients, spacing } from '@duvak/theme';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { usePullToRefresh, type Refetchable } from '../../hooks/use-pull-to-refresh';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';

/** The scroll offset from which the hero's text can lie under the status bar. */
const STATUS_BAR_BACKDROP_OFFSET = 84;
const OVERSCROLL_HEIGHT = 1000;

interface HeroScrollScreenProps {
  hero: ReactNode;
  refreshQueries: readonly Refetchable[];
  children: ReactNode;
}

/** A screen that starts with a dark hero under the status bar, which stays legible on scroll. */
export function HeroScrollScreen({ hero, refreshQueries, children }: HeroScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(refreshQueries);
  const [hasBackdrop, setHasBackdrop] = useState(false);

  return (
    <Screen isDarkAtTop={!hasBackdrop}>
      <ScrollView
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.gutter }}
        onScroll={({ nativeEvent }) =>
          setHasBackdrop(nativeEvent.contentOffset.y > STATUS_BAR_BACKDROP_OFFSET)
        }
        refreshControl={
          <RefreshControl
            {...refreshProps}
            progressViewOffset={insets.top}
            style={styles.refreshControl}
            tintColor={colors.textInverse}
          />
        }
        scrollEventThrottle={16}
      >
        <View style={styles.overscroll} />
        {hero}
        <OfflineBanner style={styles.offlineBanner} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {hasBackdrop && <View style={[styles.backdrop, { height: insets.top }]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // iOS reveals the area above the content during a pull, and draws the spinner behind it.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: gradients.veil[0].color,
  },
  refreshControl: { zIndex: 1 },
  offlineBanner: { marginTop: spacing.lg, marginBottom: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  backdrop: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    width: '100%',
    backgroundColor: colors.tabBar,
  },
});
