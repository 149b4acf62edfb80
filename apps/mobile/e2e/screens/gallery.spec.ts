import { getDemoCoupleLogin } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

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
