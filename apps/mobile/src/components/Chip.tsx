import { colors, radii, sizes, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip a radio button. Without it, the chip is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

export function Chip({ label, isSelected, onPress, leading }: ChipProps) {
  const role = isSelected === undefined ? 'button' : 'radio';
  return (
    <Touchable aria-checked={isSelected} onPress={onPress} role={role} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text color={isSelected ? 'textInverse' : 'text'} variant="chip">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling line of chips, as wide as the screen. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={styles.barContent}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
