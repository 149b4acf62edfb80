import { colors, sizes } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/use-connection';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const ACTION_ICON_SIZE = 26;

interface ViewerActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** From 0 to 1 while the action runs. */
  progress?: number;
}

/** An action under the photo. It is disabled offline; `ViewerActions` says why. */
export function ViewerAction({ icon: Icon, label, onPress, progress }: ViewerActionProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isBusy = progress !== undefined;
  const percentText = progress
    ? t('gallery.progress', { percent: Math.round(progress * 100) })
    : '';
  return (
    <Touchable
      accessibilityHint={isOffline ? t('connection.needsConnection') : percentText}
      aria-busy={isBusy}
      aria-label={label}
      disabled={isOffline || isBusy}
      onPress={onPress}
      style={[actionStyles.action, isOffline && actionStyles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textInverse} style={actionStyles.spinner} />
      ) : (
        <Icon color={colors.textInverse} size={ACTION_ICON_SIZE} strokeWidth={1.6} />
      )}
      <Text color="textInverse" isCentered variant="chip">
        {percentText || label}
      </Text>
    </Touchable>
  );
}

export const actionStyles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: 52,
    alignItems: 'center',
    gap: 2,
    paddingTop: 4,
  },
  disabled: { opacity: 0.4 },
  spinner: { height: ACTION_ICON_SIZE },
});
