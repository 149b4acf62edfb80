import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PriceChange } from '../../hooks/use-checkout';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

interface PriceChangeSheetProps {
  /** The sheet is open while there is one. */
  priceChange: PriceChange | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

export function PriceChangeSheet({ priceChange, ...callbacks }: PriceChangeSheetProps) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  // Keeps the totals on screen during the closing animation.
  const [shownChange, setShownChange] = useState(priceChange);
  if (priceChange && priceChange !== shownChange) setShownChange(priceChange);
  if (!shownChange) return null;

  const total = formatMoney(shownChange.totalMinor);
  return (
    <ConfirmSheet
      {...callbacks}
      cancelLabel={t('shop.priceChange.cancel')}
      confirmLabel={t('shop.priceChange.confirm', { total })}
      isOpen={priceChange !== undefined}
      message={t('shop.priceChange.message')}
      needsConnection
      title={t('shop.priceChange.title')}
    >
      <RowGroup>
        <Row
          title={t('shop.priceChange.previous')}
          trailing={
            <Text color="textSecondary" style={styles.previousTotal}>
              {formatMoney(shownChange.previousTotalMinor)}
            </Text>
          }
        />
        <Row
          title={t('shop.priceChange.current')}
          trailing={<Text variant="heading">{total}</Text>}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  previousTotal: { textDecorationLine: 'line-through' },
});
