import { colors, radii, shadows, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useSelectionSummary, useWaitingPhotoCount } from '../../hooks/use-selection';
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
  const waitingCount = useWaitingPhotoCount(coupleId);

  function getNote() {
    if (waitingCount > 0) return t('gallery.queue.waiting', { count: waitingCount });
    if (count === 0) return t('gallery.bar.noFavourites');
    return status === 'reopened' ? t('gallery.bar.reopened') : undefined;
  }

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
      <Note text={getNote()} />
    </View>
  );
}

function Note({ text }: { text: string | undefined }) {
  if (!text) return null;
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
