import { colors, durations, sizes, spacing } from '@duvak/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The controls have faded out when a drag to dismiss has covered this distance. */
const FADE_DISTANCE = 60;

interface ViewerControlsProps {
  title: string;
  subtitle: string;
  isVisible: boolean;
  dismissY: SharedValue<number>;
  onClose: () => void;
  /** A button at the end of the top bar. */
  menu?: ReactNode;
  /** The content of the bottom bar. */
  children: ReactNode;
}

/** The bars above and below the photo. */
export function ViewerControls({
  title,
  subtitle,
  isVisible,
  dismissY,
  onClose,
  menu,
  children,
}: ViewerControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const visibility = useDerivedValue(() =>
    withTiming(isVisible ? 1 : 0, { duration: durations.short }),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: visibility.get() * Math.max(0, 1 - Math.abs(dismissY.get()) / FADE_DISTANCE),
  }));

  const barStyle = [styles.bar, !isVisible && styles.hidden, fadeStyle];
  const paddingTop = insets.top + spacing.sm;
  const paddingBottom = Math.max(insets.bottom - spacing.sm, spacing.sm);

  return (
    <>
      <Animated.View aria-hidden={!isVisible} style={[barStyle, styles.topBar, { paddingTop }]}>
        <View style={styles.barBackground} />
        <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} variant="onDark" />
        <View style={styles.titles}>
          <Text color="textInverse" isCentered role="heading" variant="bodyStrong">
            {title}
          </Text>
          {!!subtitle && (
            <Text color="textInverseSecondary" isCentered numberOfLines={1} variant="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.menu}>{menu}</View>
      </Animated.View>
      <Animated.View
        aria-hidden={!isVisible}
        style={[barStyle, styles.bottomBar, { paddingBottom }]}
      >
        <View style={styles.barBackground} />
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0 },
  hidden: { pointerEvents: 'none' },
  barBackground: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backgroundInverse,
    opacity: 0.72,
  },
  topBar: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, paddingHorizontal: spacing.sm },
  menu: { width: sizes.touchTarget },
  bottomBar: { bottom: 0, gap: spacing.xs, paddingTop: spacing.sm },
});
