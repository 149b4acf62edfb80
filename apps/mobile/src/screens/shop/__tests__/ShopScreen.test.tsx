import { screen } from '@testing-library/react-native';

import { createCartLine, createProduct } from '../../../../dev/testing/factories/shop';
import { createPage, createProblemResponse } from '../../../../dev/testing/fake-api';
import { createDeferred } from '../../../../dev/testing/fake-gallery';
import { FakeShop, renderShop } from '../../../../dev/testing/fake-shop';
import { pressControl } from '../../../../dev/testing/render-app';

const ALBUM = createProduct({
  id: 'product-2',
  kind: 'album',
  name: 'Parents’ album',
  options: [{ id: 'option-3', label: '20 pages', priceMinor: 240_000 }],
});

it('shows the lowest price of each product, with "From" if it has several', async () => {
  await renderShop(new FakeShop({ products: [createProduct(), ALBUM] }));

  expect(await screen.findByText('From 450.00 TRY')).toBeOnTheScreen();
  expect(screen.getByText('2,400.00 TRY')).toBeOnTheScreen();
});

it('filters by kind, and offers only kinds that have products', async () => {
  await renderShop(new FakeShop({ products: [createProduct(), ALBUM] }));

  await pressControl('Albums', 'radio');

  expect(screen.getByText('Parents’ album')).toBeOnTheScreen();
  expect(screen.queryByText('Gallery canvas')).not.toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Prints' })).not.toBeOnTheScreen();
});

it('counts the items of the cart on its button', async () => {
  const lines = [createCartLine(), createCartLine({ id: 'cart-line-2', quantity: 3 })];
  await renderShop(new FakeShop({ lines }));

  expect(await screen.findByRole('button', { name: 'Cart, 5 items' })).toBeOnTheScreen();
});

it('requests only a few photos of a large gallery', async () => {
  const { api } = await renderShop(new FakeShop().publishPhotos(3000));
  await screen.findByText('Gallery canvas');

  const requests = api.listRequests('GET /couples/{coupleId}/photos');
  expect(requests.map(({ url }) => url.search)).toEqual(['?limit=8']);
});

it('shows a skeleton and then the empty state', async () => {
  const shop = new FakeShop();
  const reply = createDeferred();
  shop.api.setReply('GET /products', () => reply.promise.then(() => createPage([])));
  await renderShop(shop);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  reply.resolve();

  expect(await screen.findByText('The shop opens soon')).toBeOnTheScreen();
});

it('loads the products on retry after a failure', async () => {
  const shop = new FakeShop();
  shop.api.setReply('GET /products', createProblemResponse(500, 'internal_error'));
  await renderShop(shop);
  await screen.findByText('This didn’t load');
  shop.api.setReply('GET /products', createPage(shop.products));

  await pressControl('Try again');

  expect(await screen.findByText('Gallery canvas')).toBeOnTheScreen();
});
