import { orderStatusValues, type OrderStatus } from '@duvak/api-types';
import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { OrderCard } from '../../components/orders/OrderCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useStudioOrders } from '../../hooks/use-orders';

const FILTERS = ['all', ...orderStatusValues] as const;

export function ShopOrdersScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OrderStatus | 'all'>('all');
  const ordersQuery = useStudioOrders(filter);

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon={Package}
        message={t('orders.staff.empty.message')}
        title={t('orders.staff.empty.title')}
      />
    ) : (
      <EmptyState
        action={{ label: t('orders.staff.emptyFilter.action'), onPress: () => setFilter('all') }}
        icon={PackageSearch}
        message={t('orders.staff.emptyFilter.message', { status: t(`orders.statuses.${filter}`) })}
        title={t('orders.staff.emptyFilter.title')}
      />
    );
  return (
    <Screen header={<TabHeader title={t('common.tabs.orders')} />}>
      <ChipBar>
        {FILTERS.map((value) => (
          <Chip
            isSelected={value === filter}
            key={value}
            label={value === 'all' ? t('orders.staff.all') : t(`orders.statuses.${value}`)}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipBar>
      <PagedList
        emptyState={emptyState}
        key={filter}
        query={ordersQuery}
        renderCard={(order) => <OrderCard order={order} />}
      />
    </Screen>
  );
}
