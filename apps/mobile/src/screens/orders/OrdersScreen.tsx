import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { OrderCard } from '../../components/orders/OrderCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCoupleOrders } from '../../hooks/use-orders';
import type { ScreenProps } from '../../navigation/stack';
import { useOwnCoupleId } from '../../stores/account-scope';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const ordersQuery = useCoupleOrders(useOwnCoupleId());

  const emptyState = (
    <EmptyState
      action={{
        label: t('orders.empty.action'),
        onPress: () => navigation.popTo('CoupleTabs', { screen: 'Shop' }),
      }}
      icon={Package}
      message={t('orders.empty.message')}
      title={t('orders.empty.title')}
    />
  );
  return (
    <Screen header={<StackHeader title={t('orders.myOrders')} />}>
      <PagedList
        emptyState={emptyState}
        query={ordersQuery}
        renderCard={(order) => <OrderCard order={order} />}
      />
    </Screen>
  );
}
