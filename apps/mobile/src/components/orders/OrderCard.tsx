import type { Order } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { useAccountScope } from '../../stores/account-scope';
import { formatPartnerNames } from '../../utils/text';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Text } from '../Text';
import { ProductThumbnail } from './ProductThumbnail';

const STATUS_TINTS = {
  placed: 'accent',
  confirmed: 'info',
  in_production: 'warning',
  shipped: 'success',
  cancelled: 'neutral',
} as const;

export function OrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const isStaff = useAccountScope().account.role === 'staff';
  const { lines, number, partnerNames, status } = order;
  const shownLine = lines.find(({ image }) => image) ?? lines[0];
  const names = partnerNames ? formatPartnerNames(partnerNames) : t('orders.staff.deletedCouple');
  const date = formatDate(order.placedAt, 'long');
  const lineSummaries = lines.map(({ productName: name, quantity }) =>
    t('orders.lineSummary', { name, quantity }),
  );

  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        {shownLine && <ProductThumbnail image={shownLine.image} kind={shownLine.productKind} />}
        <View style={styles.text}>
          <Text numberOfLines={2} variant="bodyStrong">
            {isStaff ? names : t('orders.number', { number })}
          </Text>
          <Text color="textSecondary" variant="secondary">
            {isStaff ? `#${number} · ${date}` : date}
          </Text>
          <Text color="textSecondary" numberOfLines={1} variant="secondary">
            {lineSummaries.join(', ')}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <Badge label={t(`orders.statuses.${status}`)} tint={STATUS_TINTS[status]} />
        <Text color={status === 'cancelled' ? 'textSecondary' : 'text'} variant="bodyStrong">
          {formatMoney(order.totalMinor)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
