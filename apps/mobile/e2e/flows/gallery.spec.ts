import type { Page } from '@playwright/test';

import { readResponse } from '../../src/services/api-client';
import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { expect, test } from '../support/fixtures';
import { generatePhotos, markFavourites, openGallery, publishPhotos } from '../support/photos';

function getHeart(page: Page, photoNumber: number) {
  return page.getByRole('checkbox', { name: `Favourite: Photo ${photoNumber}`, exact: true });
}

/** The preview has no touch scrolling, so this turns the mouse wheel over the grid. */
async function scrollGrid(page: Page, distance: number) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

test('acceptance check 3: a couple with no photos sees the empty Gallery', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);

  const page = await openGallery(openApp(couple.login));

  await expect(page.getByText('Your photos will appear here')).toBeVisible();
});

test('acceptance check 5: a third heart at a limit of 2 shows "Limit reached"', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi, { favouriteLimit: 2 });
  const photoIds = await publishPhotos(staffApi, couple.id, 3);
  const page = await openGallery(openApp(couple.login));
  await getHeart(page, 1).click();
  await getHeart(page, 2).click();

  await getHeart(page, 3).click();

  await expect(page.getByText('Limit reached')).toBeVisible();
  await expect(page.getByText('2 / 2', { exact: true })).toBeVisible();
  await expect(getHeart(page, 3)).not.toBeChecked();
  await expect
    .poll(() =>
      readResponse(staffApi.GET('/couples/{coupleId}/selection', { params: couple.params })),
    )
    .toMatchObject({ favouritePhotoIds: photoIds.slice(0, 2) });
});

test('acceptance check 6: a sent selection is locked and visible to staff', async ({
  openApp,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  await publishPhotos(staffApi, couple.id, 4);
  const page = await openGallery(openApp(couple.login));
  await getHeart(page, 1).click();
  await getHeart(page, 3).click();

  for (const name of ['Send selection', 'Send to studio', 'Send and lock', 'Done']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('checkbox', { disabled: true })).toHaveCount(4);
  expect(
    await readResponse(staffApi.GET('/couples/{coupleId}/selection', { params: couple.params })),
  ).toMatchObject({ status: 'submitted' });

  const staffPage = await openApp(STAFF_LOGIN);
  await staffPage.getByRole('button', { name: /Elif & Mert/ }).click();
  await expect(staffPage.getByText('2 / 80 sent')).toBeVisible();
  await staffPage.getByRole('button', { name: 'View 2 favourites' }).click();
  await expect(staffPage.getByRole('button', { name: /^DSC_/ })).toHaveCount(2);
  await expect(staffPage.getByRole('button', { name: 'DSC_3.png' })).toBeVisible();
});

test('fewer than 80 tiles of 3,000 photos are mounted, from the first row to the last', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  await generatePhotos(serverUrl, couple.id, 3000);
  const page = await openGallery(openApp(couple.login));
  const tiles = page.locator('[aria-label^="Photo "]');
  await expect(getHeart(page, 1)).toBeVisible();

  const tileCounts = [await tiles.count()];
  await expect(async () => {
    await scrollGrid(page, 100_000);
    tileCounts.push(await tiles.count());
    await expect(page.getByLabel('Photo 3,000', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(Math.max(...tileCounts)).toBeLessThan(80);
});

test('a recycled tile shows its own placeholder and heart while its image loads', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  await generatePhotos(serverUrl, couple.id, 100);
  const { items: photos } = await readResponse(
    staffApi.GET('/couples/{coupleId}/photos', { params: couple.params }),
  );
  const firstPhotoIds = photos.slice(0, 20).map(({ id }) => id);
  await markFavourites(await signInToApi(serverUrl, couple.login), firstPhotoIds);
  const page = await openGallery(openApp(couple.login));
  const getTile = (number: number) => page.getByLabel(`Photo ${number}`, { exact: true });
  await expect(getTile(1).locator('img[src]')).toBeVisible();

  // The requests stay pending.
  await page.route('**/renditions/thumbnail*', () => {});
  await expect(async () => {
    await scrollGrid(page, 100_000);
    await expect(getTile(100)).toBeInViewport({ timeout: 500 });
  }).toPass();

  for (const [index, { placeholder }] of [...photos.entries()].slice(-6)) {
    const channels = [...Buffer.from(placeholder.slice(1), 'hex')].join(', ');
    await expect(getTile(index + 1).locator('> *')).toHaveCSS(
      'background-color',
      `rgb(${channels})`,
    );
    await expect(getTile(index + 1).locator('img[src]')).toHaveCount(0);
    await expect(getHeart(page, index + 1)).not.toBeChecked();
  }
});
