import { screen } from '@testing-library/react-native';

import { createPage, createProblemResponse, FakeApi } from '../../../../dev/testing/fake-api';
import { pressControl, renderApp } from '../../../../dev/testing/render-app';
import { createOrderAfter, serveOrder } from '../../../../dev/testing/render-orders';

const LIST_ROUTE = 'GET /couples/{coupleId}/orders';

async function renderMyOrders(api: FakeApi) {
  await renderApp({ role: 'couple', api });
  await pressControl('More', 'tab');
  await pressControl('My orders');
}

test('an order shows its status and total, and opens its detail', async () => {
  await renderMyOrders(serveOrder(createOrderAfter('confirmed')));
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(screen.getByText('900.00 TRY')).toBeOnTheScreen();

  await pressControl(/Order #1001/);

  expect(await screen.findByText('Placed on 5 March 2020')).toBeOnTheScreen();
});

test('the empty state leads to the shop', async () => {
  await renderMyOrders(new FakeApi().setReply(LIST_ROUTE, createPage([])));

  await pressControl('Browse the shop');

  expect(await screen.findByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = new FakeApi().setReply(LIST_ROUTE, createProblemResponse(404, 'not_found'));
  await renderMyOrders(api);
  await screen.findByText('This didn’t load');

  serveOrder(createOrderAfter(), api);
  await pressControl('Try again');

  expect(await screen.findByText('Order #1001')).toBeOnTheScreen();
});
