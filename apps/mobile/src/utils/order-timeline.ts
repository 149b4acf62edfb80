import { orderStatusValues, type Order, type OrderStatus } from '@duvak/api-types';

import type { StepStatus } from '../components/TimelineStep';

const FULFILMENT_STATUSES = orderStatusValues.filter((status) => status !== 'cancelled');

/**
 * Returns the timeline of `order`. A skipped or upcoming step has no `changedAt`, and a cancelled
 * order has only the steps that happened.
 */
export function listOrderSteps({ status: currentStatus, statusHistory }: Order) {
  const statuses =
    currentStatus === 'cancelled' ? statusHistory.map(({ status }) => status) : FULFILMENT_STATUSES;
  return statuses.map((orderStatus) => ({
    orderStatus,
    stepStatus: getStepStatus(orderStatus, currentStatus),
    changedAt: statusHistory.find(({ status }) => status === orderStatus)?.changedAt,
  }));
}

function getStepStatus(status: OrderStatus, currentStatus: OrderStatus): StepStatus {
  if (status === 'cancelled') return 'cancelled';
  if (status === currentStatus && status !== 'shipped') return 'current';
  const isReached = orderStatusValues.indexOf(status) <= orderStatusValues.indexOf(currentStatus);
  return isReached ? 'completed' : 'upcoming';
}
