import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhoto } from '../../../../dev/testing/factories/photos';
import { createProduct } from '../../../../dev/testing/factories/shop';
import { createProblemResponse, failNetwork } from '../../../../dev/testing/fake-api';
import { FakeShop, renderShop } from '../../../../dev/testing/fake-shop';
import { pressControl } from '../../../../dev/testing/render-app';
import { renderGallery } from '../../../../dev/testing/render-gallery';

const ADD_LINE = 'POST /couples/{coupleId}/cart/lines';
const CANVAS_LINE = { productId: 'product-1', optionId: 'option-1', quantity: 1 };
const INCREASE = /^Increase quantity/;
const IMAGE_ROW = 'Photo';

function renderProduct(shop: FakeShop) {
  return renderShop(shop, /Gallery canvas/);
}

/** Resolves with the body of the last request. */
async function addToCart({ api }: FakeShop) {
  await pressControl('Add to cart');
  await screen.findByText('Added to your cart');
  return api.listRequests(ADD_LINE).at(-1)?.body;
}

function listKeys({ api }: FakeShop) {
  return api.listRequests(ADD_LINE).map(({ headers }) => headers.get('Idempotency-Key'));
}

async function startUpload(shop: FakeShop) {
  const { services } = await renderProduct(shop);
  services.imagePicker.images = [{ uri: 'file:///picked/us.heic', filename: 'us.heic' }];
  await pressControl(IMAGE_ROW);
  await pressControl(/From your phone/);
  await waitFor(() => expect(services.fileTransfer.uploads).toHaveLength(1));
  return services.fileTransfer.uploads;
}

it('totals the chosen option and quantity, and adds them to the cart', async () => {
  const shop = new FakeShop();
  await renderProduct(shop);

  await pressControl(/60 × 90/, 'radio');
  await pressControl(INCREASE);

  expect(screen.getByLabelText('Total 2,300.00 TRY')).toBeOnTheScreen();
  expect(await addToCart(shop)).toEqual({ ...CANVAS_LINE, optionId: 'option-2', quantity: 2 });
  expect(screen.getByRole('button', { name: 'Cart, 2 items' })).toBeOnTheScreen();
});

it('keeps the quantity from 1 to 10', async () => {
  await renderProduct(new FakeShop());
  expect(await screen.findByRole('button', { name: /^Decrease quantity/ })).toBeDisabled();

  for (let tapCount = 0; tapCount < 10; tapCount++) await pressControl(INCREASE);

  expect(screen.getByText('At most 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 4,500.00 TRY')).toBeOnTheScreen();
});

it('adds the photo picked from the gallery', async () => {
  const shop = new FakeShop().publishPhotos(3);
  await renderProduct(shop);

  await pressControl(IMAGE_ROW);
  await pressControl('The photos that the studio took');
  await pressControl('Photo 2', 'radio');
  await pressControl('Use this photo');

  expect(await addToCart(shop)).toEqual({ ...CANVAS_LINE, photoId: 'photo-2' });
});

it('adds the photo that was open in the viewer', async () => {
  const shop = new FakeShop().publishPhotos(3);
  await renderGallery(shop.gallery);

  await pressControl('Photo 2');
  await pressControl('Order');
  await pressControl('Gallery canvas');

  expect(await addToCart(shop)).toEqual({ ...CANVAS_LINE, photoId: 'photo-2' });
});

it('adds no image after the photo is removed', async () => {
  const shop = new FakeShop().publishPhotos(3);
  await renderProduct(shop);

  await pressControl(IMAGE_ROW);
  await pressControl('Remove the photo');

  expect(await addToCart(shop)).toEqual(CANVAS_LINE);
});

it('shows the progress of an upload and disables Add to cart meanwhile', async () => {
  const uploads = await startUpload(new FakeShop());

  act(() => uploads[0]?.onProgress(0.4));

  expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  expect(screen.getByText('Wait until your photo has uploaded.')).toBeOnTheScreen();
});

it('adds a photo from the phone after a failed upload is retried', async () => {
  const shop = new FakeShop();
  const uploads = await startUpload(shop);
  uploads[0]?.fail(new Error('connection lost'));

  await pressControl('Try again');
  await waitFor(() => expect(uploads).toHaveLength(2));
  uploads[1]?.respond({ status: 201, body: JSON.stringify(createPhoto(1, { id: 'upload-1' })) });
  await screen.findByText('From your phone');

  expect(await addToCart(shop)).toEqual({ ...CANVAS_LINE, uploadId: 'upload-1' });
});

it('repeats the Idempotency-Key after a lost response', async () => {
  const shop = new FakeShop();
  shop.api.setReply(ADD_LINE, failNetwork);
  await renderProduct(shop);

  await pressControl('Add to cart');
  await screen.findByText(/^We can’t reach the studio/);
  await pressControl('Add to cart');

  await waitFor(() => expect(listKeys(shop)).toHaveLength(2));
  expect(new Set(listKeys(shop)).size).toBe(1);
});

it('uses a new Idempotency-Key to add the same line again', async () => {
  const shop = new FakeShop();
  await renderProduct(shop);

  await addToCart(shop);
  await pressControl('Keep shopping');
  await waitFor(() => expect(screen.queryByText('Added to your cart')).not.toBeOnTheScreen());
  await addToCart(shop);

  expect(new Set(listKeys(shop)).size).toBe(2);
});

it.each([
  ['product', [], 'No longer offered'],
  [
    'option',
    [createProduct({ options: createProduct().options.slice(1) })],
    'Choose an option to continue.',
  ],
])('explains that the %s was withdrawn', async (_, products, expectedText) => {
  const shop = new FakeShop();
  await renderProduct(shop);
  shop.products = products;
  shop.api.setReply(ADD_LINE, createProblemResponse(409, 'product_unavailable'));

  await pressControl('Add to cart');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
