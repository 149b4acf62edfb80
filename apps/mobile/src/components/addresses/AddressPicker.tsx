import type { Address } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddressText } from '../orders/AddressText';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Touchable } from '../Touchable';

interface AddressPickerProps {
  addresses: readonly Address[];
  selectedId: string | undefined;
  /** True while an order to `selectedId` is unanswered. */
  isLocked: boolean;
  onSelect: (addressId: string) => void;
  onAdd: () => void;
}

export function AddressPicker(props: AddressPickerProps) {
  const { addresses, selectedId, isLocked, onSelect, onAdd } = props;
  const { t } = useTranslation();
  return (
    <RowGroup>
      {addresses.map((address) => (
        <Touchable
          aria-checked={address.id === selectedId}
          disabled={isLocked}
          key={address.id}
          onPress={() => onSelect(address.id)}
          role="radio"
          style={styles.option}
        >
          <AddressText address={address} />
          <View>
            {address.id === selectedId ? (
              <CircleCheck color={colors.surface} fill={colors.primary} size={28} />
            ) : (
              <Circle color={colors.textMuted} size={28} strokeWidth={1} />
            )}
          </View>
        </Touchable>
      ))}
      <Row
        icon={MapPinPlus}
        onPress={isLocked ? undefined : onAdd}
        subtitle={t(isLocked ? 'shop.checkout.addressLocked' : 'shop.checkout.addressHint')}
        title={t('addresses.new')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
});
