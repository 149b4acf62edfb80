import type { Route } from '@playwright/test';

import { getDemoCoupleLogin, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { submitSignIn, test } from '../support/fixtures';

const PHOTO_LIST_URL = '**/couples/*/photos?*';

function failRequest(route: Route) {
  return route.fulfill({ status: 503 });
}

test('gallery, viewer and selection', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await captureScreen(page, 'gallery');

  const photoLabel = t('gallery.photoNumber', { number: 7 });
  await page.getByRole('button', { name: photoLabel, exact: true }).click();
  await captureScreen(page, 'viewer');
  await page.getByRole('button', { name: t('common.actions.close') }).click();

  await page.getByRole('radio', { name: t('gallery.favourites') }).click();
  await captureScreen(page, 'gallery-favourites');

  await page.getByRole('button', { name: t('gallery.bar.send') }).click();
  await page.getByRole('button', { name: t('gallery.review.send') }).waitFor();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'selection-review');

  await page.getByRole('button', { name: t('gallery.review.send') }).click();
  await captureScreen(page, 'selection-confirm');

  await page.getByRole('button', { name: t('gallery.confirm.action') }).click();
  await captureScreen(page, 'selection-sent');

  await page.getByRole('button', { name: t('common.actions.done') }).click();
  await page.getByRole('radio', { name: t('gallery.all') }).click();
  await captureScreen(page, 'gallery-locked');
});

test('empty galleries', async ({ openApp, t }) => {
  const withoutPhotos = await openApp(getDemoCoupleLogin(4));
  await withoutPhotos.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await captureScreen(withoutPhotos, 'gallery-empty');

  const withoutFavourites = await openApp(getDemoCoupleLogin(3));
  await withoutFavourites.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await withoutFavourites.getByRole('radio', { name: t('gallery.favourites') }).click();
  await captureScreen(withoutFavourites, 'gallery-no-favourites');
});

test('loading and failed gallery', async ({ openApp, t }) => {
  const page = await openApp();
  const pendingRoutes: Route[] = [];
  await page.route(PHOTO_LIST_URL, (route) => void pendingRoutes.push(route));
  await submitSignIn(page, t, getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await captureScreen(page, 'gallery-loading');

  await page.route(PHOTO_LIST_URL, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await page.getByRole('button', { name: t('common.actions.retry') }).waitFor();
  await captureScreen(page, 'gallery-error');
});

test('favourites for staff', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('button', { name: /Işıl & Can/ }).click();
  await page.getByRole('button', { name: t('gallery.reopen.action'), exact: true }).click();
  await captureScreen(page, 'staff-reopen');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();
  await captureScreen(page, 'staff-favourites-card');

  const stripLabel = t('gallery.card.view', { count: 99 }).replace('99', '\\d+');
  await page.getByRole('button', { name: new RegExp(stripLabel) }).click();
  await captureScreen(page, 'staff-photos');

  await page
    .getByRole('button', { name: /\.jpg$/ })
    .first()
    .click();
  await captureScreen(page, 'staff-viewer');
});
