import { colors, radii, shadows, sizes, tints } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { background: colors.surface, foreground: colors.text },
  primary: { background: colors.primary, foreground: colors.textInverse },
  secondary: tints.info,
  plain: { background: 'transparent', foreground: colors.textSecondary },
  onDark: { background: colors.surfaceInverse, foreground: colors.textInverse },
  onPhoto: { background: colors.scrim, foreground: colors.textInverse },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { t } = useTranslation();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.withUnread', { label, count: badgeCount }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: background },
        variant === 'surface' && styles.raised,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon color={foreground} size={sizes.icon} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  raised: { boxShadow: shadows.control },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
