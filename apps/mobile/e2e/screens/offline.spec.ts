import { getDemoCoupleLogin } from '../support/api';
import { captureScreen } from '../support/capture';
import { relaunchApp, setHasNetwork } from '../support/device';
import { test } from '../support/fixtures';
import { waitUntilStored } from '../support/offline';

test('offline gallery, viewer and the permission sheet', async ({ openApp, t }) => {
  const device = { photoLibrary: { isPermissionGranted: false } };
  const page = await openApp(getDemoCoupleLogin(1), { device });
  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  const photoLabel = t('gallery.photoNumber', { number: 2 });
  await page.getByRole('button', { name: photoLabel, exact: true }).click();
  await page.getByRole('button', { name: t('gallery.save.action') }).click();
  await captureScreen(page, 'save-permission');
  await page.getByRole('button', { name: t('gallery.save.notNow') }).click();
  await captureScreen(page, 'viewer-actions');

  await setHasNetwork(page, false);
  await page.getByRole('dialog').getByRole('checkbox').click();
  await captureScreen(page, 'offline-viewer');

  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await captureScreen(page, 'offline-gallery');

  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await captureScreen(page, 'offline-sign-out');
});

test('offline cold start before the gallery has loaded', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await waitUntilStored(page, 'partnerNames');
  await setHasNetwork(page, false);
  await relaunchApp(page);
  await captureScreen(page, 'offline-home');

  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await captureScreen(page, 'offline-gallery-empty');
});
