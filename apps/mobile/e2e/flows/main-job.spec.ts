import { STAFF_LOGIN } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  createImageFiles,
  getSentPassword,
  pickFiles,
  submitNewCouple,
} from '../support/staff-screens';

test('staff upload a wedding, and the couple chooses favourites and sends them', async ({
  openApp,
  serverUrl,
  t,
}) => {
  const staffPage = await openApp(STAFF_LOGIN);
  await submitNewCouple(staffPage, t);
  await staffPage.getByRole('button', { name: 'Done' }).click();
  await pickFiles(staffPage, 'Upload photos', createImageFiles(3));
  await expect(staffPage.getByText('3 photos in the gallery')).toBeVisible();

  const password = await getSentPassword(serverUrl);
  const couplePage = await openApp({ phone: '0532 123 45 67', password });
  await couplePage.getByRole('tab', { name: 'Gallery' }).click();
  await couplePage.getByLabel('Favourite: Photo 1').click();
  await couplePage.getByLabel('Favourite: Photo 2').click();
  await couplePage.getByRole('button', { name: 'Send selection' }).click();
  await couplePage.getByRole('button', { name: 'Send to studio' }).click();
  await couplePage.getByRole('button', { name: 'Send and lock' }).click();
  await expect(couplePage.getByText(/The studio has your 2 favourites/)).toBeVisible();

  await staffPage.reload();
  await staffPage.getByRole('button', { name: /Elif & Mert.*Selection sent/ }).click();
  await expect(staffPage.getByText('2 / 80 sent')).toBeVisible();
});
