import { act, screen, waitFor } from '@testing-library/react-native';

import { COUPLE_ID } from '../../../dev/testing/factories/sessions';
import {
  createAddress,
  createCart,
  createCartLine,
  createProduct,
} from '../../../dev/testing/factories/shop';
import { createPage, FakeApi } from '../../../dev/testing/fake-api';
import { pressControl, renderApp } from '../../../dev/testing/render-app';

async function renderLiveShop() {
  const api = new FakeApi()
    .setReply('GET /products', createPage([createProduct()]))
    .setReply('GET /couples/{coupleId}/photos', createPage([]))
    .setReply('GET /couples/{coupleId}/cart', createCart())
    .setReply('GET /couples/{coupleId}/addresses', createPage([createAddress()]));
  const { sockets } = await renderApp({ role: 'couple', api });
  await pressControl('Shop', 'tab');
  await screen.findByText('Gallery canvas');
  const receiveEvent = (type: string) =>
    act(() => sockets.getLatest().receiveEvent({ type, coupleId: COUPLE_ID }));
  return { api, receiveEvent };
}

test('a renamed product appears live', async () => {
  const { api, receiveEvent } = await renderLiveShop();

  api.setReply('GET /products', createPage([createProduct({ name: 'Framed canvas' })]));
  receiveEvent('products');

  expect(await screen.findByText('Framed canvas')).toBeOnTheScreen();
});

test('a line that the partner adds appears in the open cart', async () => {
  const { api, receiveEvent } = await renderLiveShop();
  await pressControl(/^Cart/);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());

  api.setReply('GET /couples/{coupleId}/cart', createCart([createCartLine()]));
  receiveEvent('cart');

  expect(await screen.findByText('2 × 450.00 TRY')).toBeOnTheScreen();
});

test('an address that the partner edits appears live', async () => {
  const { api, receiveEvent } = await renderLiveShop();
  await pressControl('More', 'tab');
  await pressControl(/addresses/i);
  await screen.findByText('Elif Kaya');

  const addresses = createPage([createAddress({ recipient: 'Mert Aydın' })]);
  api.setReply('GET /couples/{coupleId}/addresses', addresses);
  receiveEvent('addresses');

  expect(await screen.findByText('Mert Aydın')).toBeOnTheScreen();
});
