import { createCouple, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  createImageFiles,
  createInvalidFile,
  fillCoupleForm,
  pickFiles,
  setMessageFailure,
} from '../support/staff-screens';

test('couples and couple detail', async ({ openApp, serverUrl, staffApi, t }) => {
  await setMessageFailure(serverUrl, true);
  await createCouple(staffApi, {
    partnerNames: ['Ayşegül Nur Karaosmanoğlu', 'Muhammed Abdurrahman'],
    weddingDate: '2027-02-06',
  });
  const page = await openApp(STAFF_LOGIN);
  await captureScreen(page, 'couples');

  await page.getByLabel(t('couples.search')).fill('Leyla');
  await captureScreen(page, 'couples-no-match');

  await page.getByLabel(t('couples.search')).fill('isil');
  await page.getByRole('button', { name: /Işıl & Can/ }).click();
  await captureScreen(page, 'couple-detail');

  await page.getByRole('button', { name: t('couples.credentials.title') }).click();
  await captureScreen(page, 'couple-credentials-confirm');
  await page.getByRole('button', { name: t('couples.credentials.resend') }).click();
  await expect(page.getByText(t('couples.credentials.shownOnce'))).toBeVisible();
  await captureScreen(page, 'couple-credentials-not-sent');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('creating a couple', async ({ openApp, t }) => {
    const page = await openApp(STAFF_LOGIN);
    await captureScreen(page, 'couples-empty');

    await page.getByRole('button', { name: t('couples.empty.action') }).click();
    await page.getByRole('button', { name: t('couples.create.submit') }).click();
    await captureScreen(page, 'create-couple-invalid');
    await fillCoupleForm(page, t);
    await captureScreen(page, 'create-couple');
    await page.getByRole('button', { name: t('couples.create.submit') }).click();
    await expect(page.getByText(t('couples.credentials.sent'))).toBeVisible();
    await captureScreen(page, 'create-couple-sent');
  });

  test('uploading', async ({ openApp, staffApi, t }) => {
    await createCouple(staffApi);
    const page = await openApp(STAFF_LOGIN);
    await page.getByRole('button', { name: /Elif & Mert/ }).click();
    await captureScreen(page, 'couple-detail-new');

    // Requests after the eighth get no response, which holds the upload in progress.
    let requestCount = 0;
    await page.route('**/photo-batches/*/photos', async (route) => {
      if (++requestCount <= 8) await route.continue();
    });
    const images = createImageFiles(10);
    await pickFiles(page, t('upload.actions.start'), [
      createInvalidFile('notes.jpg'),
      ...images.slice(0, 1),
      ...images,
    ]);
    await expect(page.getByText(t('upload.uploading', { number: 9, total: 12 }))).toBeVisible();
    await captureScreen(page, 'upload-progress');

    await page.getByRole('button', { name: t('upload.actions.showFiles') }).click();
    await captureScreen(page, 'upload-files');
    await page.getByRole('button', { name: t('common.actions.back') }).click();
    await page.getByRole('button', { name: t('upload.actions.cancel') }).click();
    await captureScreen(page, 'upload-open-batch');

    await page.getByRole('button', { name: t('upload.actions.publish'), exact: true }).click();
    await captureScreen(page, 'upload-published');
  });
});
