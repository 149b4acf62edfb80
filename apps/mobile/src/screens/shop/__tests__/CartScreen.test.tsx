import { act, screen, waitFor } from '@testing-library/react-native';

import { createAddress, createCart, createCartLine } from '../../../../dev/testing/factories/shop';
import { createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import { FakeShop, renderShop } from '../../../../dev/testing/fake-shop';
import { pressControl } from '../../../../dev/testing/render-app';

const SET_QUANTITY = 'PUT /cart-lines/{lineId}';
const INCREASE = /^Increase quantity/;
const WITHDRAWN_LINE = createCartLine({ id: 'line-2', optionLabel: '60 × 90', isAvailable: false });

function renderCart(shop: FakeShop) {
  return renderShop(shop, /^Cart/);
}

function delayQuantityReplies(shop: FakeShop) {
  const reply = createDeferred();
  shop.api.setReply(SET_QUANTITY, (request) => reply.promise.then(() => shop.setQuantity(request)));
  return reply;
}

it('shows quick taps at once, and sends those made during a request as one', async () => {
  const shop = new FakeShop({ lines: [createCartLine()] });
  const reply = delayQuantityReplies(shop);
  const { api } = await renderCart(shop);

  for (let tapCount = 0; tapCount < 3; tapCount++) await pressControl(INCREASE);
  expect(screen.getByLabelText('Total 2,250.00 TRY')).toBeOnTheScreen();
  reply.resolve();

  await waitFor(() => expect(shop.lines[0]?.quantity).toBe(5));
  const bodies = api.listRequests(SET_QUANTITY).map(({ body }) => body);
  expect(bodies).toEqual([{ quantity: 3 }, { quantity: 5 }]);
});

it('reverts a refused quantity and says so', async () => {
  const shop = new FakeShop({ lines: [createCartLine()] });
  shop.api.setReply(SET_QUANTITY, createProblemResponse(500, 'internal_error'));
  await renderCart(shop);

  await pressControl(INCREASE);

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 900.00 TRY')).toBeOnTheScreen();
});

it('offers Place order only after a pending quantity is stored', async () => {
  const shop = new FakeShop({ lines: [createCartLine()], addresses: [createAddress()] });
  const reply = delayQuantityReplies(shop);
  await renderCart(shop);
  await pressControl(INCREASE);
  await pressControl('Checkout');
  expect(screen.queryByRole('button', { name: 'Place order' })).not.toBeOnTheScreen();

  reply.resolve();
  await pressControl('Place order');

  await screen.findByText('#1001');
  expect(screen.getByText('1,350.00 TRY')).toBeOnTheScreen();
});

it('marks a withdrawn line and blocks checkout until it is removed', async () => {
  await renderCart(new FakeShop({ lines: [createCartLine(), WITHDRAWN_LINE] }));
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText(/Remove it to continue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();

  await pressControl('Remove Gallery canvas, 60 × 90');
  await pressControl('Remove');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled());
});

it('disables changes and checkout while offline', async () => {
  const { services } = await renderCart(new FakeShop({ lines: [createCartLine()] }));
  await screen.findByRole('button', { name: 'Checkout' });

  act(() => services.connectivity.setHasNetwork(false));

  expect(screen.getByRole('button', { name: INCREASE })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

it('shows the empty state on retry after a failure', async () => {
  const shop = new FakeShop();
  shop.api.setReply('GET /couples/{coupleId}/cart', createProblemResponse(500, 'internal_error'));
  await renderCart(shop);
  await screen.findByText('This didn’t load');
  shop.api.setReply('GET /couples/{coupleId}/cart', createCart());

  await pressControl('Try again');

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});
