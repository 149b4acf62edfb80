import { readResponse } from '../../src/services/api-client';
import { createCouple } from '../support/api';
import { readFake, relaunchApp, setDeviceState, setHasNetwork } from '../support/device';
import { expect, test } from '../support/fixtures';
import { waitUntilStored } from '../support/offline';
import { openGallery, publishPhotos } from '../support/photos';

test('acceptance check 10: Save without permission explains and links to Settings', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  await publishPhotos(staffApi, couple.id, 1);
  const device = { photoLibrary: { isPermissionGranted: false } };
  const page = await openGallery(openApp(couple.login, { device }));
  await page.getByRole('button', { name: 'Photo 1', exact: true }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(/needs permission to add it/)).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await readFake(page, 'externalLinks', 'opened')).toEqual([{ app: 'settings' }]);

  await setDeviceState(page, { photoLibrary: { isPermissionGranted: true } });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved to your phone’s gallery')).toBeVisible();
  expect(await readFake(page, 'photoLibrary', 'savedUris')).toEqual([
    expect.stringMatching(/\/DSC_1\.jpg$/),
  ]);
});

test('acceptance check 12: a favourite toggled offline is synced on reconnect', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const photoIds = await publishPhotos(staffApi, couple.id, 2);
  const page = await openGallery(openApp(couple.login));
  const heart = page.getByRole('checkbox', { name: 'Favourite: Photo 2' });
  const waitingNote = page.getByText('1 change is waiting for a connection.');
  await heart.waitFor();
  await setHasNetwork(page, false);

  await heart.click();
  await expect(waitingNote).toBeVisible();
  await setHasNetwork(page, true);

  await expect(waitingNote).toBeHidden();
  await expect(heart).toBeChecked();
  expect(
    await readResponse(staffApi.GET('/couples/{coupleId}/selection', { params: couple.params })),
  ).toMatchObject({ favouritePhotoIds: [photoIds[1]] });
});

test('an offline cold start shows the timeline and the gallery, and keeps a tap', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const photoIds = await publishPhotos(staffApi, couple.id, 3);
  const page = await openGallery(openApp(couple.login));
  await waitUntilStored(page, 'DSC_3.png');
  await setHasNetwork(page, false);
  await page.getByRole('checkbox', { name: 'Favourite: Photo 3' }).click();

  await relaunchApp(page);

  await expect(page.getByText('Showing what was last loaded.')).toBeVisible();
  await expect(page.getByText('Agreement', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite: Photo 3' })).toBeChecked();
  expect(await readFake(page, 'imageCache', 'cachedPaths')).toHaveLength(3);

  await setHasNetwork(page, true);
  await expect
    .poll(() =>
      readResponse(staffApi.GET('/couples/{coupleId}/selection', { params: couple.params })),
    )
    .toMatchObject({ favouritePhotoIds: [photoIds[2]] });
});
