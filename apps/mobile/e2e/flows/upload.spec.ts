import { readResponse } from '../../src/services/api-client';
import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { expect, test } from '../support/fixtures';
import { waitForPushes, waitUntilRegistered } from '../support/pushes';
import { createImageFiles, createInvalidFile, pickFiles } from '../support/staff-screens';

test('acceptance check 4: an upload of 5 photos sends one photos_ready notification, and one push per phone', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const tokens = [
    await waitUntilRegistered(await openApp(couple.login)),
    await waitUntilRegistered(await openApp(couple.login)),
  ];
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('button', { name: /Elif & Mert/ }).click();

  await pickFiles(page, 'Upload photos', createImageFiles(5));
  await expect(page.getByText('5 photos in the gallery')).toBeVisible();

  const coupleApi = await signInToApi(serverUrl, couple.login);
  const notifications = await readResponse(coupleApi.GET('/notifications'));
  expect(notifications.items).toMatchObject([{ type: 'photos_ready' }]);
  const pushes = await waitForPushes(serverUrl, tokens.length);
  expect(pushes.map(({ token }) => token).sort()).toEqual(tokens.sort());
  expect(pushes.map(({ data }) => data.type)).toEqual(['photos_ready', 'photos_ready']);
});

test('an upload with a rejected file can be published from another phone', async ({
  openApp,
  staffApi,
}) => {
  await createCouple(staffApi);
  const firstPage = await openApp(STAFF_LOGIN);
  await firstPage.getByRole('button', { name: /Elif & Mert/ }).click();
  await pickFiles(firstPage, 'Upload photos', [
    ...createImageFiles(2),
    createInvalidFile('notes.jpg'),
  ]);
  await expect(firstPage.getByText(/^notes\.jpg: This isn’t a JPEG/)).toBeVisible();

  const secondPage = await openApp(STAFF_LOGIN);
  await secondPage.getByRole('button', { name: /2 unpublished/ }).click();
  await secondPage.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(secondPage.getByText('2 photos in the gallery')).toBeVisible();
});
