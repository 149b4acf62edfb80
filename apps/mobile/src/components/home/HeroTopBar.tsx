import { sizes, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The hero's first line. It aligns `children`, such as `onPhoto` icon buttons, to the right. */
export function HeroTopBar({ children }: { children?: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
