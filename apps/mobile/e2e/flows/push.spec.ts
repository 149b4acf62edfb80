import { readResponse } from '../../src/services/api-client';
import { createCouple, signInToApi, STAFF_LOGIN } from '../support/api';
import { openPush, readFake, receivePush, relaunchApp } from '../support/device';
import { expect, submitSignIn, test } from '../support/fixtures';
import { openRequest, sendReply, waitForPushes, waitUntilRegistered } from '../support/pushes';

const REPLY_TEXT = 'Your film will be ready on Friday.';

test('acceptance check 8: a staff reply sends a push, and the thread shows answered', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const thread = await openRequest(serverUrl, couple);
  const page = await openApp(couple.login);
  const token = await waitUntilRegistered(page);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByRole('button', { name: /Delivery.*Open/ })).toBeVisible();

  const staffPage = await openApp(STAFF_LOGIN);
  await staffPage.getByRole('tab', { name: 'Inbox' }).click();
  await staffPage.getByRole('button', { name: /When will the film be ready/ }).click();
  await staffPage.getByRole('textbox', { name: 'Write a reply' }).fill(REPLY_TEXT);
  await staffPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByRole('button', { name: /Delivery.*Answered/ })).toBeVisible();
  const pushes = await waitForPushes(serverUrl, 1);
  expect(pushes).toMatchObject([{ token, data: { type: 'request_reply', refId: thread.id } }]);
  await receivePush(page, pushes[0].data);
  await expect.poll(() => readFake(page, 'push', 'badgeCount')).toBe(1);

  await openPush(page, pushes[0].data);
  await expect(page.getByText(REPLY_TEXT, { exact: true })).toBeVisible();
  await expect.poll(() => readFake(page, 'push', 'badgeCount')).toBe(0);
});

test('a push opened while signed out leads to its subject after sign-in', async ({
  openApp,
  serverUrl,
  staffApi,
  t,
}) => {
  const couple = await createCouple(staffApi);
  const thread = await openRequest(serverUrl, couple);
  const page = await openApp(couple.login);
  await waitUntilRegistered(page);
  await sendReply(staffApi, thread.id, REPLY_TEXT);
  const [push] = await waitForPushes(serverUrl, 1);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).nth(1).click();
  await expect.poll(() => readFake(page, 'tokenStorage', 'token')).toBeNull();

  await relaunchApp(page, { pushMessage: push.data });
  await submitSignIn(page, t, couple.login);

  await expect(page.getByText(REPLY_TEXT, { exact: true })).toBeVisible();
  const coupleApi = await signInToApi(serverUrl, couple.login);
  await expect
    .poll(() => readResponse(coupleApi.GET('/notifications')))
    .toMatchObject({ items: [{ read: true }] });
});
