import type { Order } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useAccountScope } from '../../stores/account-scope';
import { isInCurrentYear } from '../../utils/dates';
import { listOrderSteps } from '../../utils/order-timeline';
import { Card } from '../Card';
import { TimelineStep } from '../TimelineStep';

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isCouple = useAccountScope().account.role === 'couple';
  const steps = listOrderSteps(order);

  function formatChangeTime(instant: string) {
    if (!isInCurrentYear(instant)) return formatDate(instant, 'shortWithYear');
    return `${formatDate(instant, 'short')}, ${formatDate(instant, 'time')}`;
  }

  return (
    <Card>
      <View role="list">
        {steps.map(({ orderStatus, stepStatus, changedAt }, index) => (
          <TimelineStep
            date={changedAt && formatChangeTime(changedAt)}
            description={
              isCouple && orderStatus === order.status
                ? t(`orders.statusDescriptions.${orderStatus}`)
                : undefined
            }
            isLast={index === steps.length - 1}
            key={orderStatus}
            name={t(`orders.statuses.${orderStatus}`)}
            status={stepStatus}
            statusLabel={
              stepStatus === 'cancelled' ? undefined : t(`home.stageStatuses.${stepStatus}`)
            }
          />
        ))}
      </View>
    </Card>
  );
}
