import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/couple-management';
import { test } from '../support/fixtures';
import { markFavourites, publishPhotos } from '../support/photos';
import { chooseUploadScene, prepareCoupleDeletion } from '../support/selection-export';

test('export, upload scene and deletion', async ({ openApp, serverUrl, staffApi, t }) => {
  const couple = await createCouple(staffApi, { partnerNames: ['Leyla', 'Efe'] });
  const photoIds = await publishPhotos(staffApi, couple.id, 10);
  await publishPhotos(staffApi, couple.id, 2);
  const coupleApi = await signInToApi(serverUrl, couple.login);
  const favouriteIds = photoIds.slice(0, 5);
  await markFavourites(coupleApi, favouriteIds);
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

  await page.reload();
  await pressButton(page, /Elif & Mert/);
  await prepareCoupleDeletion(page, t, 'Elif');
  await pressButton(page, t('couples.delete.confirm'));
  await page.getByText(t('errors.order_unfinished')).waitFor();
  await captureScreen(page, 'delete-couple-refused');

  await page.reload();
  await pressButton(page, /Leyla & Efe/);
  await pressButton(page, t('selectionExport.title'));
  await page.getByText(t('selectionExport.instruction')).waitFor();
  await captureScreen(page, 'export-warnings');

  for (const photoId of favouriteIds) {
    const request = { params: { path: { photoId } }, body: { isFavourite: false } };
    await coupleApi.PUT('/photos/{photoId}/favourite', request);
  }
  await page.getByText(t('selectionExport.empty.message')).waitFor();
  await captureScreen(page, 'export-empty');
});
