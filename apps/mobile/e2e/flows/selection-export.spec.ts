import { readResponse } from '../../src/services/api-client';
import { createCouple, STAFF_LOGIN } from '../support/api';
import { pressButton } from '../support/couple-management';
import { readFake } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openGallery } from '../support/photos';
import {
  chooseUploadScene,
  createNamedImageFiles,
  prepareCoupleDeletion,
} from '../support/selection-export';
import { pickFiles } from '../support/staff-screens';

test('the export of two scenes keeps the camera’s filenames after a replacement', async ({
  openApp,
  staffApi,
  t,
}) => {
  const couple = await createCouple(staffApi);
  const staffPage = await openApp(STAFF_LOGIN);
  await pressButton(staffPage, /Elif & Mert/);
  await chooseUploadScene(staffPage, t, 'Kına');
  await pickFiles(
    staffPage,
    'Upload photos',
    createNamedImageFiles(['AB_0012.png', 'AB_0013.png']),
  );
  await expect(staffPage.getByText('2 photos in the gallery')).toBeVisible();
  await chooseUploadScene(staffPage, t, 'Nikâh');
  await pickFiles(staffPage, 'Upload photos', createNamedImageFiles(['CD.v2_0345.PNG']));
  await expect(staffPage.getByText('3 photos in the gallery')).toBeVisible();

  const couplePage = await openGallery(openApp(couple.login));
  await couplePage.getByLabel('Favourite: Photo 1').click();
  await couplePage.getByLabel('Favourite: Photo 3').click();
  await pressButton(couplePage, 'Send selection');
  await pressButton(couplePage, 'Send to studio');
  await pressButton(couplePage, 'Send and lock');
  await expect(staffPage.getByText('2 / 80 sent')).toBeVisible();

  await pressButton(staffPage, /^Photos/);
  await pressButton(staffPage, 'AB_0012.png');
  await pressButton(staffPage, 'Photo actions');
  const retouchedFiles = createNamedImageFiles(['AB_0012-Edit.png']);
  await pickFiles(staffPage, 'Replace with retouched version', retouchedFiles);
  await expect(staffPage.getByText('AB_0012.png replaced')).toBeVisible();
  await expect(staffPage.getByRole('button', { name: 'Replace with' })).toHaveCount(0);
  await pressButton(staffPage, 'Close');
  await expect(staffPage.getByRole('button', { name: 'Photo actions' })).toHaveCount(0);
  await pressButton(staffPage, 'Back');

  await pressButton(staffPage, 'Filenames for Lightroom');
  await pressButton(staffPage, 'Copy');
  await expect.poll(() => readFake(staffPage, 'clipboard', 'text')).toBe('AB_0012, CD.v2_0345');

  await pressButton(staffPage, 'Share as CSV');
  await expect.poll(() => readFake(staffPage, 'shareSheet', 'shared')).toHaveLength(1);
  const [sharedFile] = await readFake(staffPage, 'shareSheet', 'shared');
  const csvBytes = await staffPage.evaluate(
    async (uri = '') => [...new Uint8Array(await (await fetch(uri)).arrayBuffer())],
    sharedFile?.uri,
  );
  expect(Buffer.from(csvBytes).toString().trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFFilename,Scene,/),
    expect.stringMatching(/^AB_0012\.png,Kına,/),
    expect.stringMatching(/^CD\.v2_0345\.PNG,Nikâh,/),
  ]);
});

test('deleting a couple returns their open app to Sign-in', async ({ openApp, staffApi, t }) => {
  const couplePage = await openApp((await createCouple(staffApi)).login);
  const staffPage = await openApp(STAFF_LOGIN);
  await pressButton(staffPage, /Elif & Mert/);

  await prepareCoupleDeletion(staffPage, t, 'ELİF');
  await pressButton(staffPage, 'Delete permanently');

  await expect(staffPage.getByText('Couple deleted')).toBeVisible();
  await expect(staffPage.getByText(/Elif & Mert/)).toHaveCount(0);
  await expect(couplePage.getByRole('button', { name: t('auth.submit') })).toBeVisible();
  expect((await readResponse(staffApi.GET('/couples'))).items).toEqual([]);
});
