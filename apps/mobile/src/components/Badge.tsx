import { radii, spacing, tints, type Tint } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function Badge({ label, tint = 'neutral' }: { label: string; tint?: Tint }) {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tint].background }]}>
      <Text numberOfLines={1} style={{ color: tints[tint].foreground }} variant="badge">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
