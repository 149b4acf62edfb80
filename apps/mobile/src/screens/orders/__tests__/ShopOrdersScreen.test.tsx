import { act, screen } from '@testing-library/react-native';

import { createOrder } from '../../../../dev/testing/factories/shop';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import { pressControl } from '../../../../dev/testing/render-app';
import {
  createOrderAfter,
  renderShopOrders,
  serveOrder,
} from '../../../../dev/testing/render-orders';
import { createCoupleApi } from '../../../../dev/testing/staff-couples';

const BADGES = { unreadNotificationCount: 0, unreadReplyCount: 0, openThreadCount: 0 };

test('a skeleton shows until the empty state does', async () => {
  const reply = createDeferred();
  await renderShopOrders(
    createCoupleApi().setReply('GET /orders', () => reply.promise.then(() => createPage([]))),
  );
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  reply.resolve();

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createCoupleApi().setReply('GET /orders', createProblemResponse(404, 'not_found'));
  await renderShopOrders(api);
  await screen.findByText('This didn’t load');

  serveOrder(createOrderAfter(), api);
  await pressControl('Try again');

  expect(await screen.findByText('#1001 · 5 March 2020')).toBeOnTheScreen();
  expect(screen.getByText('900.00 TRY')).toBeOnTheScreen();
});

test('the filter requests one status, and its empty state leads back to all orders', async () => {
  const api = createCoupleApi().setReply('GET /orders', ({ url }) =>
    createPage(url.searchParams.get('status') === 'shipped' ? [] : [createOrder()]),
  );
  await renderShopOrders(api);

  await pressControl('Shipped', 'radio');
  await screen.findByText('No order has the status “Shipped” right now.');
  await pressControl('Show all orders');

  expect(await screen.findByText('2 × Gallery canvas')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const api = createCoupleApi().setReply('GET /orders', ({ url }) =>
    url.searchParams.get('cursor') === 'page-2'
      ? createPage([createOrder()])
      : { items: [createOrder({ id: 'order-2', number: 1002 })], nextCursor: 'page-2' },
  );
  await renderShopOrders(api);

  expect(await screen.findByText(/^#1001/)).toBeOnTheScreen();
  expect(screen.getByText(/^#1002/)).toBeOnTheScreen();
});

test('a new order appears live, in the list and on the tab', async () => {
  const api = createCoupleApi()
    .setReply('GET /orders', createPage([]))
    .setReply('GET /badges', { ...BADGES, placedOrderCount: 0 });
  const { sockets } = await renderShopOrders(api);
  await screen.findByText('No orders yet');

  serveOrder(createOrder(), api).setReply('GET /badges', { ...BADGES, placedOrderCount: 1 });
  act(() => sockets.getLatest().receiveEvent({ type: 'orders' }));

  expect(await screen.findByText(/^#1001/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Shop orders, 1 new' })).toBeOnTheScreen();
});
