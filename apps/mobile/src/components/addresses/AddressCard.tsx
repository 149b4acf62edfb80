import type { Address } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetDefaultAddress } from '../../hooks/use-addresses';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { AddressText } from '../orders/AddressText';

interface AddressCardProps {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({ address, onEdit, onDelete }: AddressCardProps) {
  const { t } = useTranslation();
  const setDefault = useSetDefaultAddress();
  const { line } = address;

  function makeDefault() {
    setDefault.mutate(address.id, {
      onSuccess: () => showToast(t('addresses.defaultChanged')),
      onError: showErrorToast,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <IconTile icon={MapPin} tint={address.isDefault ? 'success' : 'info'} />
        <AddressText address={address} />
      </View>
      <View style={styles.actions}>
        <View style={styles.status}>
          {address.isDefault ? (
            <Badge label={t('addresses.default')} tint="success" />
          ) : (
            <Button
              isCompact
              isLoading={setDefault.isPending}
              label={t('addresses.makeDefault')}
              needsConnection
              onPress={makeDefault}
              variant="text"
            />
          )}
        </View>
        <IconButton
          icon={Pencil}
          label={t('addresses.editNamed', { line })}
          onPress={onEdit}
          variant="plain"
        />
        <IconButton
          icon={Trash}
          label={t('addresses.delete.action', { line })}
          onPress={onDelete}
          variant="plain"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  details: { flexDirection: 'row', gap: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  status: { flex: 1, alignItems: 'flex-start' },
});
