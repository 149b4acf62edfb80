import type { Order, OrderStatus, Role } from '@duvak/api-types';
import { act } from '@testing-library/react-native';

import { createSession } from './factories/sessions';
import { createOrder } from './factories/shop';
import { createPage, type FakeApi } from './fake-api';
import { createPushMessage } from './fake-notifications';
import { pressControl, renderApp } from './render-app';
import { createCoupleApi } from './staff-couples';

const FORWARD_STATUSES: OrderStatus[] = ['confirmed', 'in_production', 'shipped'];

/** Returns an order placed on 5 March 2020 that moved through `statuses`, one each day. */
export function createOrderAfter(...statuses: OrderStatus[]) {
  const status = statuses.at(-1) ?? 'placed';
  const isFinished = status === 'shipped' || status === 'cancelled';
  return createOrder({
    status,
    placedAt: '2020-03-05T09:00:00Z',
    nextStatuses: isFinished
      ? []
      : [...FORWARD_STATUSES.slice(FORWARD_STATUSES.indexOf(status) + 1), 'cancelled'],
    statusHistory: (['placed', ...statuses] as const).map((entryStatus, index) => ({
      status: entryStatus,
      changedAt: `2020-03-0${5 + index}T09:00:00Z`,
    })),
  });
}

/** Makes `order` the only order that `api` serves to either role. */
export function serveOrder(order: Order, api: FakeApi = createCoupleApi()) {
  return api
    .setReply('GET /orders', createPage([order]))
    .setReply('GET /couples/{coupleId}/orders', createPage([order]))
    .setReply('GET /orders/{orderId}', order);
}

export async function renderShopOrders(api: FakeApi) {
  const app = await renderApp({ role: 'staff', api });
  await pressControl(/^Shop orders/, 'tab');
  return app;
}

/** Opens `order-1` from the push that `role` receives about it. */
export async function renderOrderDetail(role: Role, api: FakeApi) {
  const app = await renderApp({ role, api });
  const message = createPushMessage({
    type: role === 'staff' ? 'order_placed' : 'order_status',
    refId: 'order-1',
    accountId: createSession(role).account.id,
  });
  act(() => app.services.push.openMessage(message));
  return app;
}
