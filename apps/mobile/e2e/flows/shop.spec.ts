import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { readResponse, type ApiClient } from '../../src/services/api-client';
import { createCouple } from '../support/api';
import { addToCart, fillAddressForm, openShop, pressButton } from '../support/couple-shop';
import { expect, test } from '../support/fixtures';
import { openMoreEntry } from '../support/journey';
import { createPngImage } from '../support/photos';

test.beforeEach(async ({ staffApi }) => {
  const options = [{ label: '30 × 45', priceMinor: 450_00 }];
  await readResponse(
    staffApi.POST('/products', { body: { kind: 'canvas', name: 'Gallery canvas', options } }),
  );
});

async function openCanvas(page: Page, t: TFunction) {
  await openShop(page, t);
  await pressButton(page, 'Gallery canvas');
}

async function checkOutWithNewAddress(page: Page, t: TFunction) {
  await addToCart(page, t);
  await pressButton(page, 'Checkout');
  await pressButton(page, 'New address');
  await fillAddressForm(page, t);
  await pressButton(page, 'Save address');
  await pressButton(page, 'Place order');
}

async function listOrders(staffApi: ApiClient) {
  return (await readResponse(staffApi.GET('/orders'))).items;
}

test('acceptance check 9: two canvases at 450.00 are ordered for 900.00 TRY, and the new address is saved', async ({
  openApp,
  staffApi,
  t,
}) => {
  const page = await openApp((await createCouple(staffApi)).login);
  await openCanvas(page, t);
  await pressButton(page, 'Increase quantity');

  await checkOutWithNewAddress(page, t);

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  await expect(page.getByText('#1001')).toBeVisible();
  await expect(page.getByText('900.00 TRY')).toHaveCount(1);
  expect(await listOrders(staffApi)).toMatchObject([
    { status: 'placed', totalMinor: 900_00, currency: 'TRY', lines: [{ quantity: 2 }] },
  ]);
  await pressButton(page, 'Done');
  await openMoreEntry(page, t, 'Addresses');
  await expect(page.getByText('06680 Çankaya / Ankara')).toBeVisible();
});

test('a retry after a lost response creates one order, with the photo from the phone', async ({
  openApp,
  staffApi,
  t,
}) => {
  const page = await openApp((await createCouple(staffApi)).login);
  await openCanvas(page, t);
  await pressButton(page, 'Optional');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From your phone');
  await (
    await fileChooser
  ).setFiles({ name: 'us.png', mimeType: 'image/png', buffer: createPngImage() });
  await expect(page.getByRole('button', { name: 'Change' })).toBeVisible();
  await page.route(
    '**/couples/*/orders',
    async (route) => {
      await route.fetch();
      await route.abort('timedout');
    },
    { times: 1 },
  );

  await checkOutWithNewAddress(page, t);
  await expect(page.getByText(/We couldn’t confirm your order/)).toBeVisible();
  await pressButton(page, 'Place order');

  await expect(page.getByText('#1001')).toBeVisible();
  expect(await listOrders(staffApi)).toMatchObject([{ lines: [{ filename: 'us.png' }] }]);
});
