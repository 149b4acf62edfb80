import { radii, spacing, tints, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  /** Emphasized, before the message. */
  title?: string;
  tint?: Tint;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice about the state of a screen, such as a lock or a failure. */
export function Banner({ icon: Icon, message, title, tint = 'info', style }: BannerProps) {
  const { background, foreground: color } = tints[tint];
  return (
    <View
      accessible
      role={tint === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <View>
        <Icon color={color} size={18} />
      </View>
      <Text style={[styles.message, { color }]} variant="secondary">
        {title && <Text style={{ color }} variant="label">{`${title} `}</Text>}
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
