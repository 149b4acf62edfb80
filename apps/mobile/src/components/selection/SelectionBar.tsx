import { colors, radii, shadows, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useSelectionSummary } from '../../hooks/use-selection';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { SelectionCounter } from './SelectionCounter';

/** The height that content under the bar must be able to scroll by. */
export const SELECTION_BAR_CLEARANCE = 116;

/** Floats above the tab bar. */
export function SelectionBar({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottom = useBottomInset() + spacing.sm;
  const { count, limit, status } = useSelectionSummary(coupleId);

  if (status === 'submitted') {
    return (
      <View style={[styles.bar, { bottom }]}>
        <View style={styles.row}>
          <IconTile icon={Lock} tint="success" />
          <Text style={styles.summary} variant="bodyStrong">
            {t('gallery.sent.title')}
          </Text>
          <SelectionCounter coupleId={coupleId} />
        </View>
        <Note text={t('gallery.bar.locked')} />
      </View>
    );
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <SelectionCounter coupleId={coupleId} />
          <ProgressBar color="accent" fraction={count / limit} label={t('gallery.favourites')} />
        </View>
        <Button
          isCompact
          isDisabled={count === 0}
          label={t('gallery.bar.send')}
          onPress={() => navigation.navigate('SelectionReview')}
          style={styles.button}
        />
      </View>
      {count === 0 && <Note text={t('gallery.bar.noFavourites')} />}
      {count > 0 && status === 'reopened' && <Note text={t('gallery.bar.reopened')} />}
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text color="textSecondary" variant="secondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 6 },
  button: { maxWidth: '60%', marginRight: -spacing.xs },
});
