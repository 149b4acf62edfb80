import type { Product } from '@duvak/api-types';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../../dev/fakes';
import { createPhoto } from '../../../../../dev/testing/factories/photos';
import { createProduct } from '../../../../../dev/testing/factories/shop';
import {
  createPage,
  createProblemResponse,
  type FakeApi,
} from '../../../../../dev/testing/fake-api';
import { API_URL, enterText, pressControl, renderApp } from '../../../../../dev/testing/render-app';
import { createCoupleApi } from '../../../../../dev/testing/staff-couples';

const UPDATE_ROUTE = 'PUT /products/{productId}';
const PICKED_IMAGE = { uri: 'file:///canvas.heic', filename: 'canvas.heic' };

async function renderProducts(listReply: object) {
  const api = createCoupleApi()
    .setReply('GET /products', listReply)
    .setReply('POST /products', createProduct())
    .setReply(UPDATE_ROUTE, createProduct());
  const app = await renderApp({ role: 'staff', api });
  await pressControl('Content', 'tab');
  await pressControl(/^Products/);
  return app;
}

async function renderEditor(product: Product = createProduct()) {
  const app = await renderProducts(createPage([product]));
  await pressControl(/^Gallery canvas/);
  await screen.findByText('Edit product');
  return app;
}

/** Resolves with the body of the update. */
async function saveProduct(api: FakeApi) {
  await pressControl('Save');
  await screen.findByText('Product saved');
  return api.listRequests(UPDATE_ROUTE).at(-1)?.body;
}

async function pickImage({ imagePicker }: FakeServices) {
  imagePicker.images = [PICKED_IMAGE];
  await pressControl('Choose an image');
}

async function findUpload({ fileTransfer }: FakeServices, index = 0) {
  return waitFor(() => {
    const upload = fileTransfer.uploads[index];
    if (!upload) throw new Error(`no upload has started: index=${index}`);
    return upload;
  });
}

describe('list', () => {
  test('products show their lowest price, and hidden ones have their own section', async () => {
    const options = [{ id: 'option-3', label: 'Set of 25', priceMinor: 62_500 }];
    await renderProducts(
      createPage([createProduct(), createProduct({ id: 'product-2', options, active: false })]),
    );

    expect(await screen.findByText('2 options from 450.00 TRY')).toBeOnTheScreen();
    expect(screen.getByText('Hidden from couples')).toBeOnTheScreen();
    expect(screen.getByText('Set of 25 · 625.00 TRY')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { api } = await renderProducts(createProblemResponse(404, 'not_found'));
    await screen.findByRole('button', { name: 'Try again' });

    api.setReply('GET /products', createPage([]));
    await pressControl('Try again');

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('a new product is sent with its typed price in kuruş, and joins the list', async () => {
    const { api } = await renderProducts(createPage([]));
    await pressControl('Add the first product');
    await pressControl('Canvas', 'radio');
    await enterText('Name', ' Gallery canvas ');
    await enterText('Size or name of option 1', '60 × 90');
    await enterText('Price of option 1', '1.250,50 TL');
    api.setReply('GET /products', createPage([createProduct()]));

    await pressControl('Save');

    expect(await screen.findByText('2 options from 450.00 TRY')).toBeOnTheScreen();
    expect(api.listRequests('POST /products')).toMatchObject([
      {
        body: {
          kind: 'canvas',
          name: 'Gallery canvas',
          options: [{ label: '60 × 90', priceMinor: 125_050 }],
          active: true,
        },
      },
    ]);
  });

  test.each([
    ['1.250', /^That separator could mean thousands or kuruş/],
    ['0', 'Enter a price from 0.01 TRY to 1,000,000.00 TRY.'],
    ['', 'Enter a price.'],
  ])('the price %j is refused with its cause', async (price, expected) => {
    const { api } = await renderEditor();
    await enterText('Price of option 2', price);

    await pressControl('Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(api.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('moved options keep their ids and prices, and the image stays', async () => {
    const product = createProduct({ image: createPhoto(1) });
    const { api } = await renderEditor(product);

    await pressControl('Move option 2 up');

    expect(await saveProduct(api)).toMatchObject({
      options: [...product.options].reverse(),
      imageId: 'photo-1',
    });
  });

  test('a removed option and a removed image are not sent', async () => {
    const { api } = await renderEditor(createProduct({ image: createPhoto(1) }));

    await pressControl('Remove option 1');
    await pressControl('Remove');

    const body = await saveProduct(api);
    expect(body).toMatchObject({ options: [{ id: 'option-2', priceMinor: 115_000 }] });
    expect(body).not.toHaveProperty('imageId');
  });

  test('the switch hides a product', async () => {
    const { api } = await renderEditor();

    await pressControl('Show in the shop', 'switch');

    expect(await saveProduct(api)).toMatchObject({ active: false });
  });

  test('a repeated option name is reported, and the input is kept', async () => {
    const { api } = await renderEditor();
    api.setReply(
      UPDATE_ROUTE,
      createProblemResponse(422, 'option_label_repeated', { field: 'options.1.label' }),
    );
    await enterText('Size or name of option 2', '30 × 45');

    await pressControl('Save');

    expect(await screen.findByText('Another option already has this name.')).toBeOnTheScreen();
    expect(screen.getAllByDisplayValue('30 × 45')).toHaveLength(2);
  });

  test('no option can be added after the twelfth', async () => {
    const options = Array.from({ length: 12 }, (_, index) => ({
      id: `option-${index}`,
      label: `Size ${index}`,
      priceMinor: 100,
    }));
    await renderEditor(createProduct({ options }));

    expect(screen.getByText('A product can have up to 12 options.')).toBeOnTheScreen();
    expect(screen.queryByText('Add an option')).toBeNull();
  });
});

describe('image', () => {
  test('a picked image is resized and uploaded with progress, and Save waits for it', async () => {
    const { api, services } = await renderEditor();
    await pickImage(services);
    const upload = await findUpload(services);

    act(() => upload.onProgress(0.4));
    await pressControl('Save');

    expect(services.imageResizer.resized).toEqual([PICKED_IMAGE]);
    expect(upload.url).toBe(`${API_URL}/product-images`);
    expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
    expect(await screen.findByText(/^Wait for the image/)).toBeOnTheScreen();
    expect(api.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('a failed upload keeps the input, and a retry needs no second pick', async () => {
    const { api, services } = await renderEditor();
    await enterText('Name', 'Framed canvas');
    await pickImage(services);
    (await findUpload(services)).respond({ status: 413, body: '<html>Too large</html>' });
    await screen.findByText('The image wasn’t uploaded.');

    services.imagePicker.images = [];
    await pressControl('Try again');
    (await findUpload(services, 1)).respond({ status: 201, body: JSON.stringify(createPhoto(2)) });
    await screen.findByText('Replace');

    expect(await saveProduct(api)).toMatchObject({ name: 'Framed canvas', imageId: 'photo-2' });
  });

  test('an image that cannot be decoded is named as damaged', async () => {
    const { services } = await renderEditor();
    services.imageResizer.isFailing = true;

    await pickImage(services);

    expect(await screen.findByText(/The file is damaged or incomplete/)).toBeOnTheScreen();
  });

  test('Cancel aborts the upload without an error', async () => {
    const { services } = await renderEditor();
    await pickImage(services);
    const upload = await findUpload(services);

    await pressControl('Cancel');

    await screen.findByText('Choose an image');
    expect(upload.signal.aborted).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
