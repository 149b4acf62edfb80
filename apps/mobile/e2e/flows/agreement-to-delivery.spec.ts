import type { Stage } from '@duvak/api-types';

import { readResponse } from '../../src/services/api-client';
import { STAFF_LOGIN } from '../support/api';
import { closeSheetWith, pickStage, pressButton } from '../support/couple-management';
import { expect, test } from '../support/fixtures';
import {
  createImageFiles,
  getSentPassword,
  pickFiles,
  submitNewCouple,
} from '../support/staff-screens';

test('a couple goes from agreement to delivered', async ({ openApp, serverUrl, staffApi, t }) => {
  test.slow();
  const staffPage = await openApp(STAFF_LOGIN);

  async function advanceStage(stage: Stage) {
    await pickStage(staffPage, t, stage);
    await closeSheetWith(staffPage, 'Move on');
  }

  async function saveOption(expectedMessage: string) {
    await pressButton(staffPage, 'Save');
    await expect(staffPage.getByText(expectedMessage)).toBeVisible();
  }

  await test.step('staff offer an album model and a colour', async () => {
    await staffPage.getByRole('tab', { name: 'Content' }).click();
    await pressButton(staffPage, 'Album options');
    await pressButton(staffPage, 'New model');
    await staffPage.getByLabel('Model name').fill('Linen');
    await saveOption('Model saved');
    await pressButton(staffPage, 'New colour');
    await staffPage.getByLabel('Colour code').fill('2F4A3C');
    await staffPage.getByLabel('Colour name').fill('Forest');
    await saveOption('Colour saved');
    await staffPage.reload();
  });

  await test.step('staff create the couple, schedule the shoot and resend the password', async () => {
    await submitNewCouple(staffPage, t);
    await staffPage.getByRole('button', { name: 'Done' }).click();
    await advanceStage('shoot_scheduled');
    await closeSheetWith(staffPage, 'Resend');
    await closeSheetWith(staffPage, 'Done');
  });

  const password = await getSentPassword(serverUrl);
  const couplePage = await openApp({ phone: '0532 123 45 67', password });

  await test.step('the couple sends a song', async () => {
    await pressButton(couplePage, 'Choose your clip music');
    await pressButton(couplePage, 'Add a song');
    await couplePage.getByLabel('Song title').fill('At Last');
    await couplePage.getByLabel('Artist').fill('Etta James');
    await pressButton(couplePage, 'Save');
    await expect(couplePage.getByText('Song saved')).toBeVisible();
  });

  await test.step('staff shoot, edit and upload', async () => {
    await staffPage.reload();
    await pressButton(staffPage, /Elif & Mert/);
    await expect(staffPage.getByText('1 song')).toBeVisible();
    await advanceStage('shot');
    await advanceStage('editing');
    await pickFiles(staffPage, 'Upload photos', createImageFiles(2));
    await expect(staffPage.getByText('2 photos in the gallery')).toBeVisible();
    await advanceStage('selection');
  });

  await test.step('the couple sends a selection and an album design', async () => {
    await couplePage.reload();
    await pressButton(couplePage, 'Select favourites');
    await couplePage.getByLabel('Favourite: Photo 1').click();
    await pressButton(couplePage, 'Send selection');
    await pressButton(couplePage, 'Send to studio');
    await pressButton(couplePage, 'Send and lock');
    await expect(couplePage.getByText(/The studio has your 1 favourite/)).toBeVisible();

    await couplePage.reload();
    await pressButton(couplePage, 'Design your album');
    await couplePage.getByRole('radio', { name: 'Forest' }).click();
    await couplePage.getByRole('textbox', { name: 'Cover text' }).fill('Forever');
    await pressButton(couplePage, 'Send design to studio');
    await expect(couplePage.getByText('Your design is with the studio')).toBeVisible();
  });

  await test.step('staff accept the design and deliver the film', async () => {
    await staffPage.reload();
    await pressButton(staffPage, /Elif & Mert.*Selection sent.*Design to accept/);
    await advanceStage('album_production');
    await pressButton(staffPage, /Album design.*Linen · Forest/);
    await expect(staffPage.getByRole('img', { name: 'Album cover: Forever' })).toBeVisible();
    await pressButton(staffPage, 'Accept design');
    await expect(staffPage.getByText('Design accepted')).toBeVisible();
    await pressButton(staffPage, 'Back');

    await pressButton(staffPage, 'Delivery links');
    await pressButton(staffPage, 'Add the first link');
    await staffPage.getByRole('textbox', { name: 'Label' }).fill('Wedding film');
    await staffPage.getByLabel('Web address').fill('Your film: https://files.example/film');
    await pressButton(staffPage, 'Save');
    await expect(staffPage.getByRole('link', { name: 'files.example/film' })).toBeVisible();
    await pressButton(staffPage, 'Publish');
    await closeSheetWith(staffPage, 'Publish link');
    await pressButton(staffPage, 'Back');
    await advanceStage('delivered');
  });

  await couplePage.reload();
  await expect(couplePage.getByText(t('home.stageDescriptions.delivered'))).toBeVisible();
  await expect(couplePage.getByRole('button', { name: /Links ready/ })).toBeVisible();
  const { items } = await readResponse(staffApi.GET('/couples'));
  expect(items).toMatchObject([{ albumDesignStatus: 'accepted', pendingActions: [] }]);
});
