import type { Order } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { useAccountScope } from '../../stores/account-scope';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { LineFile } from './LineFile';
import { LineRow } from './LineRow';

/** The lines and the total. Staff also see the file to print for each line. */
export function OrderLines({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { role } = useAccountScope().account;
  return (
    <>
      <SectionLabel>{t('orders.items')}</SectionLabel>
      <RowGroup>
        {order.lines.map((line) => (
          <LineRow key={line.id} line={line}>
            {role === 'staff' && <LineFile line={line} />}
          </LineRow>
        ))}
        <View style={styles.summary}>
          <View accessible style={styles.total}>
            <Text variant="bodyStrong">{t('shop.total')}</Text>
            <Text variant="heading">{formatMoney(order.totalMinor)}</Text>
          </View>
          {order.status !== 'cancelled' && (
            <Text color="textSecondary" variant="secondary">
              {t(role === 'staff' ? 'orders.staff.paymentNote' : 'shop.paymentNote')}
            </Text>
          )}
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: 14 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
