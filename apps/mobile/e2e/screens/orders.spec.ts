import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getDemoCoupleLogin, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { closeSheetWith, pressButton } from '../support/couple-management';
import { expect, test } from '../support/fixtures';
import { createImageFiles, pickFiles } from '../support/staff-screens';

const ORDER_LIST_URL = /\/orders\?/;

async function openProducts(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.content') }).click();
  await pressButton(page, t('products.title'));
}

async function openMyOrders(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.shop') }).click();
  await pressButton(page, t('orders.myOrders'));
}

test('a couple’s orders', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await openMyOrders(page, t);
  await captureScreen(page, 'orders-mine');
  await pressButton(page, t('orders.statuses.in_production'));
  await captureScreen(page, 'orders-detail');

  const otherPage = await openApp(getDemoCoupleLogin(2));
  await openMyOrders(otherPage, t);
  await pressButton(otherPage, t('orders.statuses.cancelled'));
  await captureScreen(otherPage, 'orders-detail-cancelled');
});

test('a couple without orders', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(3));
  await openMyOrders(page, t);
  await captureScreen(page, 'orders-mine-empty');
});

test('shop orders', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('tab', { name: t('common.tabs.orders') }).click();
  await captureScreen(page, 'orders-staff');
  await pressButton(page, new RegExp(`#\\d+.*${t('orders.statuses.placed')}`));
  await captureScreen(page, 'orders-staff-detail');

  await pressButton(page, t('orders.staff.changes.cancelled.action'));
  await captureScreen(page, 'orders-staff-cancel');
  await closeSheetWith(page, t('orders.staff.keepOrder'));
  await captureScreen(page, 'orders-staff-detail-end');
  await pressButton(page, /\.jpe?g/i);
  await captureScreen(page, 'orders-staff-image');
});

test('products', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await openProducts(page, t);
  await captureScreen(page, 'products');
  await pressButton(page, /Gallery canvas|Kanvas tablo/);
  await captureScreen(page, 'products-editor');

  await page.getByLabel(t('products.options.priceOf', { number: 3 })).fill('1.250');
  await pressButton(page, t('common.actions.save'));
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'products-editor-price-error');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('loading, failed and empty orders', async ({ openApp, t }) => {
    const page = await openApp(STAFF_LOGIN);
    // The first request stays unanswered.
    await page.route(ORDER_LIST_URL, () => undefined, { times: 1 });
    await page.getByRole('tab', { name: t('common.tabs.orders') }).click();
    await captureScreen(page, 'orders-staff-loading');

    await page.route(ORDER_LIST_URL, (route) => route.fulfill({ status: 400 }), { times: 1 });
    await page.getByRole('radio', { name: t('orders.statuses.placed') }).click();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(page, 'orders-staff-error');
    await pressButton(page, t('common.actions.retry'));
    await captureScreen(page, 'orders-staff-empty-filter');
    await pressButton(page, t('orders.staff.emptyFilter.action'));
    await captureScreen(page, 'orders-staff-empty');
  });

  test('the first product', async ({ openApp, t }) => {
    const page = await openApp(STAFF_LOGIN);
    await openProducts(page, t);
    await captureScreen(page, 'products-empty');
    await pressButton(page, t('products.empty.action'));

    await page.route('**/product-images', (route) => route.fulfill({ status: 413 }), { times: 1 });
    await pickFiles(page, t('products.image.add'), createImageFiles(1));
    await captureScreen(page, 'products-upload-failed');
    await page.route('**/product-images', () => undefined);
    await pressButton(page, t('common.actions.retry'));
    await captureScreen(page, 'products-uploading');
  });
});
