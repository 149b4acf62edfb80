import type { Couple, SelectionStatus } from '@duvak/api-types';
import { spacing, type Tint } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReopenSelection } from '../../hooks/use-selection';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { formatPartnerNames } from '../../utils/text';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Text } from '../Text';
import { FavouritesStrip } from './FavouritesStrip';

const STATUS_TINTS: Record<SelectionStatus, Tint> = {
  open: 'neutral',
  submitted: 'accent',
  reopened: 'warning',
};

/** Shows staff a couple's selection. It renders nothing while the couple has no photos. */
export function FavouritesCard({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reopening = useReopenSelection(couple.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { favouriteCount: count, favouriteLimit: limit, selectionStatus: status } = couple;
  if (couple.photoCount === 0) return null;

  function reopenSelection() {
    reopening.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('gallery.reopen.done'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('gallery.favourites')}
        </Text>
        <Badge
          label={t(`gallery.card.status.${status}`, { count, limit })}
          tint={STATUS_TINTS[status]}
        />
      </View>
      {count > 0 ? (
        <FavouritesStrip couple={couple} />
      ) : (
        <Text color="textSecondary" variant="secondary">
          {t('gallery.noFavourites.staff')}
        </Text>
      )}
      {count > 0 && (
        <View style={styles.actions}>
          <Button
            icon={Copy}
            isCompact
            label={t('selectionExport.title')}
            onPress={() => navigation.navigate('SelectionExport', { coupleId: couple.id })}
            style={styles.action}
            variant={status === 'submitted' ? 'primary' : 'secondary'}
          />
          {status === 'submitted' && (
            <Button
              isCompact
              label={t('gallery.reopen.action')}
              onPress={() => setIsConfirming(true)}
              style={styles.action}
              variant="secondary"
            />
          )}
        </View>
      )}
      <ConfirmSheet
        confirmLabel={t('gallery.reopen.confirm')}
        isLoading={reopening.isPending}
        isOpen={isConfirming}
        message={t('gallery.reopen.message', { names: formatPartnerNames(couple.partnerNames) })}
        needsConnection
        onClose={() => setIsConfirming(false)}
        onConfirm={reopenSelection}
        title={t('gallery.reopen.title')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
