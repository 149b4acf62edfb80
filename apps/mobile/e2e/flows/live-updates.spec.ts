import { readResponse } from '../../src/services/api-client';
import { createCouple } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openGallery, publishPhotos } from '../support/photos';

test('two phones of one couple see new photos and each other’s hearts', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const firstPage = await openGallery(openApp(couple.login));
  const secondPage = await openGallery(openApp(couple.login));

  await publishPhotos(staffApi, couple.id, 2);
  await firstPage.getByLabel('Favourite: Photo 1').click();
  await secondPage.getByLabel('Favourite: Photo 2').click();

  await expect(secondPage.getByLabel('Favourite: Photo 1')).toBeChecked();
  await expect(firstPage.getByLabel('Favourite: Photo 2')).toBeChecked();
});

test('a revoked session returns to Sign-in without a tap', async ({ openApp, staffApi, t }) => {
  const { login, params } = await createCouple(staffApi);
  const page = await openApp(login);

  await readResponse(staffApi.POST('/couples/{coupleId}/credentials', { params }));

  await expect(page.getByRole('button', { name: t('auth.submit') })).toBeVisible();
});
