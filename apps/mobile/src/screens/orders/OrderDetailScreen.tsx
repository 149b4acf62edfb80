import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/Header';
import { CoupleOrder } from '../../components/orders/CoupleOrder';
import { StaffOrder } from '../../components/orders/StaffOrder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useOrder } from '../../hooks/use-orders';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountScope } from '../../stores/account-scope';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const orderQuery = useOrder(route.params.orderId);
  const OrderView = useAccountScope().account.role === 'staff' ? StaffOrder : CoupleOrder;
  const { number, placedAt } = orderQuery.data ?? {};

  const header = (
    <StackHeader
      subtitle={placedAt && t('orders.placedOn', { date: formatDate(placedAt, 'long') })}
      title={number ? t('orders.number', { number }) : t('orders.order')}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={orderQuery}>
        {(order) => <OrderView order={order} query={orderQuery} />}
      </QueryView>
    </Screen>
  );
}
