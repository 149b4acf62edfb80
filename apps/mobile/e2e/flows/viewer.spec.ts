import type { Page } from '@playwright/test';

import { createCouple } from '../support/api';
import { test as base, expect } from '../support/fixtures';
import { openGallery, publishPhotos } from '../support/photos';
import { dragFingers } from '../support/touch';

const FITTED_BOX = { x: 0, width: 390 };

const test = base.extend<{ viewer: Page }>({
  viewer: async ({ openApp, staffApi }, use) => {
    const couple = await createCouple(staffApi);
    await publishPhotos(staffApi, couple.id, 30);
    const page = await openGallery(openApp(couple.login));
    await page.getByRole('button', { name: 'Photo 2', exact: true }).click();
    // A trial click waits until the opening transition lets touches through.
    await page.getByRole('slider').click({ trial: true });
    await use(page);
  },
});

async function getPhotoBox(page: Page) {
  const box = await page.getByTestId('current-photo').boundingBox();
  return { x: Math.round(box?.x ?? NaN) + 0, width: Math.round(box?.width ?? NaN) };
}

test('swipes page through the photos, and a drag down closes the viewer', async ({ viewer }) => {
  await dragFingers(viewer, [
    [350, 420],
    [40, 430],
  ]);
  await expect(viewer.getByText('3 of 30')).toBeVisible();
  await expect.poll(() => getPhotoBox(viewer)).toEqual(FITTED_BOX);

  await dragFingers(viewer, [
    [40, 420],
    [350, 430],
  ]);
  await expect(viewer.getByText('2 of 30')).toBeVisible();

  await dragFingers(viewer, [
    [195, 300],
    [200, 650],
  ]);
  await expect(viewer.getByRole('slider')).toHaveCount(0);
  await expect(viewer.getByRole('button', { name: 'Send selection' })).toBeVisible();
});

test('a pinch zooms, a drag stops at the edge, and a double tap zooms out', async ({ viewer }) => {
  await dragFingers(
    viewer,
    [
      [155, 420],
      [95, 420],
    ],
    [
      [235, 420],
      [295, 420],
    ],
  );
  await expect.poll(async () => (await getPhotoBox(viewer)).width).toBeGreaterThan(500);

  await dragFingers(viewer, [
    [10, 420],
    [385, 420],
  ]);
  await expect.poll(() => getPhotoBox(viewer)).toMatchObject({ x: 0 });
  await expect(viewer.getByText('2 of 30')).toBeVisible();

  await viewer.mouse.dblclick(195, 420);
  await expect.poll(() => getPhotoBox(viewer)).toEqual(FITTED_BOX);
});

test('a tap hides the controls and another shows them', async ({ viewer }) => {
  const closeButton = viewer.getByRole('button', { name: 'Close' });

  await viewer.touchscreen.tap(195, 420);
  await expect(closeButton).toHaveCount(0);

  await viewer.touchscreen.tap(195, 420);
  await expect(closeButton).toBeVisible();
});

test('closing the viewer returns to the row of the last photo shown', async ({ viewer }) => {
  for (let number = 5; number <= 20; number += 3) {
    await viewer.getByRole('button', { name: `Show photo ${number}`, exact: true }).click();
  }

  await viewer.getByRole('button', { name: 'Close' }).click();

  await expect(viewer.getByRole('button', { name: 'Photo 20', exact: true })).toBeInViewport();
});
