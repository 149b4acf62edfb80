import { colors } from '@duvak/theme';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectionSummary } from '../../hooks/use-selection';
import { Text } from '../Text';

export function SelectionCounter({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const { count, limit } = useSelectionSummary(coupleId);
  return (
    <View style={styles.counter}>
      <Heart color={colors.accent} fill={colors.accent} size={16} />
      <Text aria-live="polite" style={styles.count} variant="heading">
        {t('gallery.counter', { count, limit })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
