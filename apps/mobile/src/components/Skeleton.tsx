import { colors, radii, sizes, spacing } from '@duvak/theme';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a screen. It pulses its `SkeletonBlock` descendants. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-label={t('common.loading')}
      role="progressbar"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  return <View style={[styles.block, style]} />;
}

/** The loading state of a list of cards. */
export function SkeletonCards({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock style={styles.tile} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.titleLine} />
            <SkeletonBlock style={styles.subtitleLine} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.chip, backgroundColor: colors.track },
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: sizes.input, height: sizes.input },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '55%', height: 14 },
  subtitleLine: { width: '80%', height: 12 },
});
