import type { Order, OrderStatus } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetOrderStatus } from '../../hooks/use-orders';
import type { Refetchable } from '../../hooks/use-pull-to-refresh';
import { formatPartnerNames } from '../../utils/text';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { Footer } from '../Footer';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ScrollContent } from '../ScrollContent';
import { SectionLabel } from '../SectionLabel';
import { OrderAddress } from './OrderAddress';
import { OrderLines } from './OrderLines';
import { OrderTimeline } from './OrderTimeline';

type TargetStatus = Exclude<OrderStatus, 'placed'>;

/** An order as staff work on it. The footer holds its next step. */
export function StaffOrder({ order, query }: { order: Order; query: Refetchable }) {
  const { t } = useTranslation();
  const setStatus = useSetOrderStatus(order.id);
  // `status` outlives `isOpen`, so the sheet keeps its text while it closes.
  const [change, setChange] = useState({ status: 'confirmed' as TargetStatus, isOpen: false });
  const [nextStatus, ...laterStatuses] = order.nextStatuses.filter(
    (status) => status !== 'placed' && status !== 'cancelled',
  );
  const isCancelling = change.status === 'cancelled';

  function getActionProps(status: TargetStatus) {
    return {
      label: t(`orders.staff.changes.${status}.action`),
      needsConnection: true,
      onPress: () => setChange({ status, isOpen: true }),
    };
  }

  return (
    <>
      <ScrollContent hasFooter={!!nextStatus} refreshQueries={[query]}>
        <CoupleRow order={order} />
        <OrderTimeline order={order} />
        <OrderLines order={order} />
        {order.addressSnapshot && <OrderAddress address={order.addressSnapshot} />}
        {laterStatuses.length > 0 && <SectionLabel>{t('orders.staff.skipAhead')}</SectionLabel>}
        {laterStatuses.map((status) => (
          <Button {...getActionProps(status)} key={status} variant="secondary" />
        ))}
        {order.nextStatuses.includes('cancelled') && (
          <Button {...getActionProps('cancelled')} variant="dangerText" />
        )}
      </ScrollContent>
      {nextStatus && (
        <Footer>
          <Button {...getActionProps(nextStatus)} />
        </Footer>
      )}
      <ConfirmRequestSheet
        cancelLabel={isCancelling ? t('orders.staff.keepOrder') : undefined}
        confirmLabel={t(`orders.staff.changes.${change.status}.action`)}
        isDestructive={isCancelling}
        // It also closes if another phone moves the order past `status`.
        isOpen={change.isOpen && order.nextStatuses.includes(change.status)}
        message={t(`orders.staff.changes.${change.status}.message`)}
        onClose={() => setChange({ ...change, isOpen: false })}
        sendRequest={() => setStatus.mutateAsync(change.status)}
        successMessage={t(`orders.staff.changes.${change.status}.done`)}
        title={t(`orders.staff.changes.${change.status}.title`, { number: order.number })}
      />
    </>
  );
}

function CoupleRow({ order: { coupleId, partnerNames } }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {coupleId && partnerNames ? (
        <Row
          icon={Users}
          onPress={() => navigation.navigate('CoupleDetail', { coupleId })}
          subtitle={t('orders.staff.openCouple')}
          title={formatPartnerNames(partnerNames)}
        />
      ) : (
        <Row
          icon={UserX}
          subtitle={t('orders.staff.deletedCoupleHint')}
          tint="neutral"
          title={t('orders.staff.deletedCouple')}
        />
      )}
    </RowGroup>
  );
}
