import type { CartLine } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/use-connection';
import { describeLine } from '../../utils/cart';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { LineRow } from '../orders/LineRow';
import { QuantityStepper } from './QuantityStepper';

interface CartLineRowProps {
  line: CartLine;
  onQuantityChange: (quantity: number) => void;
  onRemove: () => void;
}

export function CartLineRow({ line, onQuantityChange, onRemove }: CartLineRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const name = describeLine(line);
  return (
    <LineRow line={line}>
      <View style={styles.controls}>
        {line.isAvailable ? (
          <QuantityStepper
            isDisabled={isOffline}
            name={name}
            onChange={onQuantityChange}
            quantity={line.quantity}
          />
        ) : (
          <Badge label={t('shop.cart.unavailable')} tint="error" />
        )}
        <IconButton
          icon={Trash}
          label={t('shop.cart.remove.action', { name })}
          onPress={onRemove}
          variant="plain"
        />
      </View>
    </LineRow>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
});
