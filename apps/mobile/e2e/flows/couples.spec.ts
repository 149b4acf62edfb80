import { STAFF_LOGIN } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  closeWithDone,
  fillCoupleForm,
  getSentPassword,
  listSentMessages,
  setMessageFailure,
  submitNewCouple,
} from '../support/staff-screens';

test('acceptance check 1: a new couple is listed at stage agreement and is sent credentials', async ({
  openApp,
  serverUrl,
  t,
}) => {
  const page = await openApp(STAFF_LOGIN);
  await expect(page.getByText('No couples yet')).toBeVisible();

  await submitNewCouple(page, t);
  await expect(page.getByText('Message sent')).toBeVisible();
  await expect(page.getByText(await getSentPassword(serverUrl))).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Elif & Mert/ })).toContainText('Agreement');
  expect(await listSentMessages(serverUrl)).toMatchObject([{ phoneE164: '+905321234567' }]);
});

test('Resend delivers new credentials after "Message not sent"', async ({
  openApp,
  serverUrl,
  t,
}) => {
  const page = await openApp(STAFF_LOGIN);
  await setMessageFailure(serverUrl, true);
  await submitNewCouple(page, t);
  await page.getByRole('button', { name: 'Done' }).click();
  const credentialsRow = page.getByRole('button', { name: /Sign-in details/ });
  await expect(credentialsRow).toContainText('Message not sent');

  await setMessageFailure(serverUrl, false);
  await credentialsRow.click();
  await page.getByRole('button', { name: 'Resend' }).click();

  await expect(page.getByText('Message sent')).toBeVisible();
  await expect(page.getByText(await getSentPassword(serverUrl))).toBeVisible();
  await closeWithDone(page, t);
  await expect(credentialsRow).toContainText('Sent');
});

test('a date picked at 00:30 in Istanbul is the same day in Los Angeles', async ({
  openApp,
  t,
}) => {
  const istanbulPage = await openApp(STAFF_LOGIN, { timezoneId: 'Europe/Istanbul' });
  await istanbulPage.clock.setSystemTime('2027-06-12T00:30:00+03:00');
  await istanbulPage.getByRole('button', { name: 'New couple' }).click();
  await fillCoupleForm(istanbulPage, t);
  await istanbulPage.getByRole('button', { name: 'Create couple' }).click();
  await istanbulPage.getByRole('button', { name: 'Done' }).click();
  await expect(istanbulPage.getByText(/^12 Jun 2027 · \+90/)).toBeVisible();

  const losAngelesPage = await openApp(STAFF_LOGIN, { timezoneId: 'America/Los_Angeles' });
  await losAngelesPage.getByRole('button', { name: /Elif & Mert/ }).click();
  await expect(losAngelesPage.getByText(/^12 Jun 2027 · \+90/)).toBeVisible();
});
