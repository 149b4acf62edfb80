import type { CartLine, OrderLine } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { calculateTotal } from '../../utils/money';
import { Text } from '../Text';
import { ProductThumbnail } from './ProductThumbnail';

interface LineRowProps {
  line: CartLine | OrderLine;
  /** Shown under the line, such as its controls. */
  children?: ReactNode;
}

/** A line of a cart or an order, as one row of a `RowGroup`. */
export function LineRow({ line, children }: LineRowProps) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const image = line.image ?? ('productImage' in line ? line.productImage : undefined);
  const isExcludedFromTotal = 'isAvailable' in line && !line.isAvailable;
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <ProductThumbnail image={image} kind={line.productKind} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{line.productName}</Text>
          <Text color="textSecondary" variant="secondary">
            {line.optionLabel}
          </Text>
          <View style={styles.prices}>
            <Text color="textSecondary" variant="secondary">
              {t('orders.unitPrice', {
                quantity: line.quantity,
                price: formatMoney(line.unitPriceMinor),
              })}
            </Text>
            <Text style={isExcludedFromTotal && styles.excludedPrice} variant="label">
              {formatMoney(calculateTotal([line]))}
            </Text>
          </View>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  excludedPrice: { textDecorationLine: 'line-through' },
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
