import { readResponse } from '../../src/services/api-client';
import { createCouple, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { publishPhotos } from '../support/photos';
import { openRequest, sendReply } from '../support/pushes';

test('notifications', async ({ openApp, serverUrl, staffApi, t }) => {
  const couple = await createCouple(staffApi);
  const page = await openApp(couple.login);
  await page.getByRole('button', { name: t('notifications.title') }).click();
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  const stageRequest = { params: couple.params, body: { stage: 'selection' as const } };
  await readResponse(staffApi.PUT('/couples/{coupleId}/stage', stageRequest));
  await page.getByRole('button', { name: t('notifications.markAllRead') }).click();
  await expect(page.getByText(t('notifications.allMarkedRead'))).toBeVisible();
  await publishPhotos(staffApi, couple.id, 2);
  await sendReply(staffApi, (await openRequest(serverUrl, couple)).id, 'On Friday.');
  await expect(page.getByText(t('notifications.unreadCount', { count: 2 }))).toBeVisible();
  await expect(page.getByText(t('notifications.allMarkedRead'))).toBeHidden();
  await captureScreen(page, 'notifications');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await captureScreen(page, 'notifications-bell');
});

test('notifications refused', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN, { device: { push: { permission: 'denied' } } });
  await page.getByRole('button', { name: t('settings.account') }).click();
  await expect(page.getByText(t('notifications.setting.denied'))).toBeVisible();
  await captureScreen(page, 'notifications-refused');
});
