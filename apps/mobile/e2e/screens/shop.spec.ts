import type { Page, Route } from '@playwright/test';

import { readResponse, type ApiClient } from '../../src/services/api-client';
import { createCouple, getDemoCoupleLogin } from '../support/api';
import { captureScreen } from '../support/capture';
import { addToCart, fillAddressForm, openShop, pressButton } from '../support/couple-shop';
import { expect, test } from '../support/fixtures';
import { openMoreEntry } from '../support/journey';
import { createPngImage } from '../support/photos';

async function openFirstProduct(page: Page) {
  await page.getByRole('button', { name: /450[.,]00/ }).click();
}

/** Replaces every product, which also removes its image. */
async function updateProducts(staffApi: ApiClient, { active = true, surchargeMinor = 0 }) {
  const { items } = await readResponse(staffApi.GET('/products'));
  for (const { id: productId, kind, name, options } of items) {
    const repricedOptions = options.map((option) => ({
      ...option,
      priceMinor: option.priceMinor + surchargeMinor,
    }));
    const body = { kind, name, options: repricedOptions, active };
    await readResponse(
      staffApi.PUT('/products/{productId}', { params: { path: { productId } }, body }),
    );
  }
}

test('from the shop to the order', async ({ openApp, staffApi, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await openShop(page, t);
  await captureScreen(page, 'shop');
  await openFirstProduct(page);
  await captureScreen(page, 'shop-product');
  await pressButton(page, t('shop.image.change'));
  await captureScreen(page, 'shop-image-sources');
  await pressButton(page, t('shop.image.galleryHint'));
  await page
    .getByRole('radio', { name: t('gallery.photoNumber', { number: 2 }), exact: true })
    .click();
  await captureScreen(page, 'shop-photo-picker');
  await pressButton(page, t('shop.image.confirm'));
  await pressButton(page, t('shop.add.action'));
  await captureScreen(page, 'shop-added');
  await pressButton(page, t('shop.add.viewCart'));
  await captureScreen(page, 'shop-cart');
  await pressButton(page, t('shop.cart.checkout'));
  await pressButton(page, t('addresses.new'));
  await fillAddressForm(page, t);
  await captureScreen(page, 'address-form');
  await pressButton(page, t('addresses.form.save'));
  await expect(page.getByText(t('addresses.saved'))).toBeVisible();
  await expect(page.getByText(t('addresses.saved'))).toBeHidden();
  await captureScreen(page, 'shop-checkout');

  await page.route('**/couples/*/orders', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('shop.checkout.place'));
  await captureScreen(page, 'shop-checkout-unconfirmed');
  await updateProducts(staffApi, { surchargeMinor: 50_00 });
  await pressButton(page, t('shop.checkout.place'));
  await captureScreen(page, 'shop-price-changed');
  await page.getByRole('dialog').getByRole('button').first().click();
  await captureScreen(page, 'shop-order-placed');

  await pressButton(page, t('common.actions.done'));
  await openMoreEntry(page, t, t('addresses.title'));
  await captureScreen(page, 'addresses');
});

test('an order from the photo viewer', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await page
    .getByRole('button', { name: t('gallery.photoNumber', { number: 2 }), exact: true })
    .click();
  await captureScreen(page, 'shop-viewer');
  await pressButton(page, t('shop.order'));
  await captureScreen(page, 'shop-choose-product');
  await pressButton(page, /35[.,]00/);
  await captureScreen(page, 'shop-product-print');
});

test('a couple without photos or addresses', async ({ openApp, staffApi, t }) => {
  const page = await openApp((await createCouple(staffApi)).login);
  await openMoreEntry(page, t, t('addresses.title'));
  await captureScreen(page, 'addresses-empty');
  await pressButton(page, t('addresses.add'));
  await pressButton(page, t('addresses.form.save'));
  await captureScreen(page, 'address-form-errors');
  await page.reload();
  await openShop(page, t);
  await captureScreen(page, 'shop-product-images');
  await updateProducts(staffApi, {});
  await captureScreen(page, 'shop-veil');
  await pressButton(page, t('shop.cart.title'));
  await captureScreen(page, 'shop-cart-empty');
  await pressButton(page, t('shop.cart.empty.action'));

  await openFirstProduct(page);
  await page.route('**/shop-uploads', (route) => route.abort());
  await pressButton(page, t('shop.image.none'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('shop.image.phoneHint'));
  await (
    await fileChooser
  ).setFiles({ name: 'us.png', mimeType: 'image/png', buffer: createPngImage() });
  await page.getByRole('button', { name: t('common.actions.retry') }).focus();
  await captureScreen(page, 'shop-upload-failed');
  await pressButton(page, t('common.actions.cancel'));
  await addToCart(page, t);
  await pressButton(page, t('shop.cart.checkout'));
  await captureScreen(page, 'shop-checkout-no-address');

  await updateProducts(staffApi, { active: false });
  await pressButton(page, t('shop.checkout.fixInCart'));
  await captureScreen(page, 'shop-cart-withdrawn');
  await pressButton(page, t('common.actions.back'));
  await captureScreen(page, 'shop-product-withdrawn');
  await pressButton(page, t('shop.withdrawn.action'));
  await captureScreen(page, 'shop-empty');
});

test('while loading and after a failure', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  const request = new Promise<Route>((resolve) => void page.route('**/products', resolve));
  await openShop(page, t);
  await captureScreen(page, 'shop-loading');
  await (await request).fulfill({ status: 400 });
  await captureScreen(page, 'shop-error');
});
