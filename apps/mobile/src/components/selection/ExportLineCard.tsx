import type { SelectionExport } from '@duvak/api-types';
import { radii, spacing, tints } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { Text } from '../Text';

/** Keeps the warnings below the card in view. Copy and Share always take every name. */
const MAX_LINE_COUNT = 6;

export function ExportLineCard({ line, photoCount }: Omit<SelectionExport, 'warnings'>) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('selectionExport.favouriteCount', { count: photoCount })}
      </Text>
      <View style={styles.line}>
        <Text numberOfLines={MAX_LINE_COUNT}>{line}</Text>
      </View>
      <Text color="textSecondary" variant="secondary">
        {t('selectionExport.instruction')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tints.info.background,
  },
});
