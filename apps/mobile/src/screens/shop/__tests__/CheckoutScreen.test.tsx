import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAddress, createCartLine, createOrder } from '../../../../dev/testing/factories/shop';
import { createProblemResponse, failNetwork } from '../../../../dev/testing/fake-api';
import { FakeShop, renderShop } from '../../../../dev/testing/fake-shop';
import { enterText, pressControl } from '../../../../dev/testing/render-app';

const PLACE_ORDER = 'POST /couples/{coupleId}/orders';
const OTHER_ADDRESS = createAddress({ id: 'address-2', recipient: 'Ayşe Kaya', isDefault: false });

async function renderCheckout(addresses = [OTHER_ADDRESS, createAddress()]) {
  const shop = new FakeShop({ lines: [createCartLine()], addresses });
  await renderShop(shop, /^Cart/, 'Checkout');
  await screen.findByRole('button', { name: 'Place order' });
  return shop;
}

/** Loses the response to the first order. The next request receives that order. */
async function renderUnconfirmedCheckout() {
  const shop = await renderCheckout();
  shop.api.setReply(PLACE_ORDER, failNetwork);
  await pressControl('Place order');
  await screen.findByText(/^We couldn’t confirm your order/);
  shop.api.setReply(PLACE_ORDER, createOrder());
  return shop;
}

async function findOrderBodies({ api }: FakeShop) {
  await screen.findByText('#1001');
  return api.listRequests(PLACE_ORDER).map(({ body }) => body);
}

it('sends one order to the default address on a double tap', async () => {
  const shop = await renderCheckout();
  const button = screen.getByRole('button', { name: 'Place order' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await findOrderBodies(shop)).toEqual([
    { addressId: 'address-1', expectedTotalMinor: 90_000 },
  ]);
});

it('repeats the address and the Idempotency-Key after a lost response', async () => {
  const shop = await renderUnconfirmedCheckout();

  expect(screen.getByRole('radio', { name: /Ayşe Kaya/ })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /New address/ })).not.toBeOnTheScreen();
  await pressControl('Place order');

  expect(await findOrderBodies(shop)).toMatchObject([
    { addressId: 'address-1' },
    { addressId: 'address-1' },
  ]);
  const keys = shop.api
    .listRequests(PLACE_ORDER)
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('keeps the lines that the partner added between an order and its retry', async () => {
  const shop = await renderUnconfirmedCheckout();
  shop.lines = [createCartLine({ id: 'cart-line-2', quantity: 3 })];

  await pressControl('Place order');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Cart, 3 items' })).toBeOnTheScreen();
});

it('asks for an address instead of using the default when the chosen one is deleted', async () => {
  const shop = await renderCheckout();
  await pressControl(/Ayşe Kaya/, 'radio');
  shop.addresses = [createAddress()];
  shop.api.setReply(PLACE_ORDER, createProblemResponse(404, 'not_found'));

  await pressControl('Place order');

  expect(await screen.findByText(/^That address was deleted/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Choose a delivery address/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

it('orders to another saved address', async () => {
  const shop = await renderCheckout();

  await pressControl(/Ayşe Kaya/, 'radio');
  await pressControl('Place order');

  expect(await findOrderBodies(shop)).toMatchObject([{ addressId: 'address-2' }]);
});

it('selects a new address instead of the default', async () => {
  await renderCheckout();

  await pressControl(/New address/);
  await enterText('Recipient', 'Mert Demir');
  await enterText('Recipient’s phone', '05321234567');
  await enterText('Street address', 'Tunalı Hilmi Caddesi 8');
  await enterText('District', 'Çankaya');
  await enterText('City', 'Ankara');
  await enterText('Postal code', '06680');
  await pressControl('Save address');

  expect(await screen.findByRole('radio', { name: /Mert Demir/, checked: true })).toBeOnTheScreen();
});

it('says that an address is required', async () => {
  await renderCheckout([]);

  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  expect(screen.getByText('Add a delivery address to place your order.')).toBeOnTheScreen();
});

it('shows both totals after a price change, and orders only after confirmation', async () => {
  const shop = await renderCheckout();
  shop.lines = [createCartLine({ unitPriceMinor: 50_000 })];

  await pressControl('Place order');
  await screen.findByText('The total has changed');
  expect(screen.getByText('900.00 TRY')).toBeOnTheScreen();
  expect(shop.api.listRequests(PLACE_ORDER)).toHaveLength(1);
  await pressControl('Place order for 1,000.00 TRY');

  expect(await findOrderBodies(shop)).toMatchObject([
    { expectedTotalMinor: 90_000 },
    { expectedTotalMinor: 100_000 },
  ]);
});

it('blocks the order when a line was withdrawn during checkout', async () => {
  const shop = await renderCheckout();
  shop.lines = [createCartLine({ isAvailable: false })];

  await pressControl('Place order');

  expect(await screen.findByRole('button', { name: /Back to cart/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

it('points to My orders when the partner has ordered the cart', async () => {
  const shop = await renderCheckout();
  shop.lines = [];

  await pressControl('Place order');

  expect(await screen.findByText(/^If your order has already been placed/)).toBeOnTheScreen();
});

it('offers a retry when the addresses fail to load', async () => {
  const shop = new FakeShop({ lines: [createCartLine()] });
  const failure = createProblemResponse(500, 'internal_error');
  shop.api.setReply('GET /couples/{coupleId}/addresses', failure);

  await renderShop(shop, /^Cart/, 'Checkout');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
