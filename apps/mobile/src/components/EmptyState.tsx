import { radii, spacing, tints, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** Says what happens next or what to do. */
  message: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  title,
  message,
  icon: Icon,
  tint = 'info',
  illustration,
  action,
}: EmptyStateProps) {
  const { background: backgroundColor, foreground } = tints[tint];
  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={styles.art}>
          <View style={[styles.tile, styles.rearTile, { backgroundColor }]} />
          <View style={[styles.tile, { backgroundColor }]}>
            <Icon color={foreground} size={34} strokeWidth={1.5} />
          </View>
        </View>
      )}
      <Text isCentered role="heading" variant="section">
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  art: { marginBottom: spacing.lg },
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  rearTile: {
    position: 'absolute',
    opacity: 0.55,
    transform: [{ rotate: '16deg' }, { scale: 1.1 }],
  },
  action: { marginTop: spacing.md },
});
