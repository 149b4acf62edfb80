import { spacing } from '@duvak/theme';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '../hooks/use-connection';
import { Banner } from './Banner';

/** Renders only while offline. `Screen` shows it below a header; a screen without one adds it. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon={WifiOff}
      message={t('connection.showingCached')}
      style={[styles.banner, style]}
      tint="warning"
      title={t('connection.offline')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
