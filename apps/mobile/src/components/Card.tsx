import { colors, radii, shadows, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTranslucent,
    boxShadow: shadows.card,
  },
});
