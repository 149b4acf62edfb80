import type { Order } from '@duvak/api-types';
import { act, screen } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { pressControl } from '../../../../dev/testing/render-app';
import {
  createOrderAfter,
  renderOrderDetail,
  serveOrder,
} from '../../../../dev/testing/render-orders';

async function renderOrder(order: Order) {
  const app = await renderOrderDetail('couple', serveOrder(order));
  await screen.findByText('Order #1001');
  return app;
}

function listStepLabels() {
  return screen.getAllByRole('listitem').map((step) => String(step.props['aria-label']));
}

test('an order shows its lines, address, total and how it is paid', async () => {
  await renderOrder(createOrderAfter());

  expect(screen.getByText('2 × 450.00 TRY')).toBeOnTheScreen();
  expect(screen.getAllByText('900.00 TRY')).toHaveLength(2);
  expect(screen.getByText(/34710 Kadıköy \/ İstanbul/)).toBeOnTheScreen();
  expect(screen.getByText('Payment is settled with the studio outside the app.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm order' })).toBeNull();
});

test('the timeline dates each reached status, and not a skipped one', async () => {
  await renderOrder(createOrderAfter('in_production'));

  expect(listStepLabels()).toEqual([
    expect.stringMatching(/^Placed, .+, 5 Mar 2020$/),
    expect.stringMatching(/^Confirmed, [^,]+$/),
    expect.stringMatching(/^In production, .+, 6 Mar 2020, Your order is being made\.$/),
    expect.stringMatching(/^Shipped, [^,]+$/),
  ]);
});

test('the timeline of a cancelled order ends at its dated cancellation', async () => {
  await renderOrder(createOrderAfter('confirmed', 'cancelled'));

  expect(listStepLabels()).toEqual([
    expect.stringMatching(/^Placed, .+, 5 Mar 2020$/),
    expect.stringMatching(/^Confirmed, .+, 6 Mar 2020$/),
    expect.stringMatching(/^Cancelled, 7 Mar 2020, /),
  ]);
  expect(screen.queryByText(/^Payment is settled/)).toBeNull();
});

test('a status change appears live', async () => {
  const { api, sockets } = await renderOrder(createOrderAfter());

  serveOrder(createOrderAfter('shipped'), api);
  act(() => sockets.getLatest().receiveEvent({ type: 'orders' }));

  expect(await screen.findByText('Your order is on its way to you.')).toBeOnTheScreen();
});

test('a question about the order starts with its number', async () => {
  await renderOrder(createOrderAfter());

  await pressControl('Ask about this order');

  expect(await screen.findByDisplayValue(/^About order #1001:/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const order = createOrderAfter();
  const api = serveOrder(order).setReply(
    'GET /orders/{orderId}',
    createProblemResponse(404, 'not_found'),
  );
  await renderOrderDetail('couple', api);
  await screen.findByText('This didn’t load');

  serveOrder(order, api);
  await pressControl('Try again');

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
});
