import { colors, radii, spacing } from '@duvak/theme';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

/** A count on an icon; nothing for 0. The icon's button puts the count in its label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text allowFontScaling={false} color="textInverse" variant="tabLabel">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
