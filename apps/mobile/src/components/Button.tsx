import { colors, radii, sizes, spacing, tints } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '../hooks/use-connection';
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
  /** Disables the button while offline, and says so under the label. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

type BaseButtonProps = Omit<ButtonProps, 'needsConnection'> & { isWaitingForConnection?: boolean };

/** Without `needsConnection` it reads no context, so it also renders outside the app's providers. */
export function Button({ needsConnection, ...props }: ButtonProps) {
  return needsConnection ? <ConnectedButton {...props} /> : <BaseButton {...props} />;
}

function ConnectedButton(props: BaseButtonProps) {
  return <BaseButton {...props} isWaitingForConnection={useIsOffline()} />;
}

function BaseButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isDisabled: isDisabledByCaller,
  isLoading,
  isWaitingForConnection,
  style,
}: BaseButtonProps) {
  const { t } = useTranslation();
  const isDisabled = isDisabledByCaller || isWaitingForConnection;
  const variantColors = VARIANT_COLORS[variant];
  const isFilled = variantColors.background !== 'transparent';
  const backgroundColor = isDisabled && isFilled ? colors.track : variantColors.background;
  const color = isDisabled ? colors.textSecondary : variantColors.foreground;

  return (
    <Touchable
      aria-busy={isLoading}
      accessibilityHint={isWaitingForConnection ? t('connection.needsConnection') : undefined}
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
      <View style={styles.label}>
        <Text isCentered style={{ color }} variant="bodyStrong">
          {label}
        </Text>
        {isWaitingForConnection && (
          <Text isCentered style={{ color }} variant="tabLabel">
            {t('connection.needsConnection')}
          </Text>
        )}
      </View>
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
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  unfilled: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
