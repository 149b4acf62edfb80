import { colors, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface FooterProps {
  children: ReactNode;
  /** Says what the action does, or why it is disabled. */
  note?: string;
}

/** The bar with a screen's main action. It stays above the keyboard. */
export function Footer({ children, note }: FooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
      {!!note && (
        <Text color="textSecondary" isCentered variant="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
