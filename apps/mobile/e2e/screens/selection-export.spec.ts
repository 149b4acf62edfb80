import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { closeSheetWith, pressButton } from '../support/couple-management';
import { test } from '../support/fixtures';
import { markFavourites, publishPhotos } from '../support/photos';
import { chooseUploadScene, prepareCoupleDeletion } from '../support/selection-export';

test('export, upload scene and deletion', async ({ openApp, serverUrl, staffApi, t }) => {
  const couple = await createCouple(staffApi, { partnerNames: ['Leyla', 'Efe'] });
  const photoIds = await publishPhotos(staffApi, couple.id, 10);
  await publishPhotos(staffApi, couple.id, 2);
  await markFavourites(await signInToApi(serverUrl, couple.login), photoIds.slice(0, 5));
  const page = await openApp(STAFF_LOGIN);

  await pressButton(page, /Işıl & Can/);
  await chooseUploadScene(page, t, 'Kına');
  await captureScreen(page, 'export-card');
  await pressButton(page, t('selectionExport.title'));
  await page.getByText(t('selectionExport.instruction')).waitFor();
  await captureScreen(page, 'export-sent');
  await pressButton(page, t('common.actions.back'));
  await page.getByText(t('selectionExport.instruction')).waitFor({ state: 'detached' });
  await prepareCoupleDeletion(page, t, 'IŞIL');
  await captureScreen(page, 'delete-couple');
  await closeSheetWith(page, t('common.actions.cancel'));

  await page.reload();
  await pressButton(page, /Leyla & Efe/);
  await pressButton(page, t('selectionExport.title'));
  await page.getByText(t('selectionExport.instruction')).waitFor();
  await captureScreen(page, 'export-warnings');
});
