import { colors, radii, sizes, spacing, tints } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.textInverse },
  secondary: tints.info,
  danger: { background: colors.error, foreground: colors.textInverse },
  text: { background: 'transparent', foreground: colors.primary },
  dangerText: { background: 'transparent', foreground: colors.error },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** 44 points high, for cards and bars. */
  isCompact?: boolean;
  /** Say why next to the button. */
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const variantColors = VARIANT_COLORS[variant];
  const isFilled = variantColors.background !== 'transparent';
  const backgroundColor = isDisabled && isFilled ? colors.track : variantColors.background;
  const color = isDisabled ? colors.textSecondary : variantColors.foreground;

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        !isFilled && styles.unfilled,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isLoading && <Icon color={color} size={18} />}
      <Text isCentered style={[styles.label, { color }]} variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  unfilled: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
