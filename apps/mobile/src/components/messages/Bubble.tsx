import { colors, radii, shadows, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

const TAIL_RADIUS = 6;

interface BubbleProps {
  text: string;
  /** True for the signed-in side of the thread. */
  isOwn: boolean;
  /** Shown above the text. */
  photos?: ReactNode;
  /** Shown below the bubble. */
  children: ReactNode;
}

export function Bubble({ text, isOwn, photos, children }: BubbleProps) {
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, !!photos && styles.wide]}>
        {photos}
        <Text color={isOwn ? 'textInverse' : 'text'} selectable style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function BubbleCaption({ children }: { children: string }) {
  return (
    <Text color="textSecondary" style={styles.caption} variant="secondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs, marginBottom: spacing.md },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', borderRadius: radii.card },
  wide: { width: '82%' },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  other: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  caption: { marginHorizontal: 6 },
});
