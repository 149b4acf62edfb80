import type { Order } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { Refetchable } from '../../hooks/use-pull-to-refresh';
import { Button } from '../Button';
import { ScrollContent } from '../ScrollContent';
import { OrderAddress } from './OrderAddress';
import { OrderLines } from './OrderLines';
import { OrderTimeline } from './OrderTimeline';

/** An order as the couple follows it. */
export function CoupleOrder({ order, query }: { order: Order; query: Refetchable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRequest() {
    const text = t('orders.ask.text', { number: order.number });
    navigation.navigate('NewRequest', { category: 'other', text });
  }

  return (
    <ScrollContent refreshQueries={[query]}>
      <OrderTimeline order={order} />
      <OrderLines order={order} />
      {order.addressSnapshot && <OrderAddress address={order.addressSnapshot} />}
      <Button
        icon={MessageCircle}
        label={t('orders.ask.action')}
        onPress={openRequest}
        variant="text"
      />
    </ScrollContent>
  );
}
