import { readResponse, type ApiClient } from '../../src/services/api-client';
import { createCouple, getDemoCoupleLogin, signInToApi, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { setHasNetwork } from '../support/device';
import { test } from '../support/fixtures';
import { publishPhotos } from '../support/photos';
import { openRequest, sendReply } from '../support/threads';

const RETOUCH_TEXT =
  'Could you soften the flare in these two? We would love one on the first page.';

/** Gives Elif & Mert an answered, an open and a closed thread. */
async function seedThreads(serverUrl: string, staffApi: ApiClient) {
  const coupleApi = await signInToApi(serverUrl, getDemoCoupleLogin(1));
  const couples = await readResponse(
    staffApi.GET('/couples', { params: { query: { search: 'Elif' } } }),
  );
  const coupleId = couples.items[0]?.id ?? '';
  const params = { path: { coupleId }, query: { limit: 3 } };
  const photos = await readResponse(coupleApi.GET('/couples/{coupleId}/photos', { params }));
  const photoIds = photos.items.map(({ id }) => id);

  const { id: threadId } = await openRequest(coupleApi, coupleId, {
    category: 'delivery',
    text: 'Could the album go to our new address?',
  });
  await readResponse(
    staffApi.POST('/threads/{threadId}/close', { params: { path: { threadId } } }),
  );
  await openRequest(coupleApi, coupleId, {
    category: 'album_cover',
    text: 'Which of these three would suit a linen cover?',
    photoIds,
  });
  const { id } = await openRequest(coupleApi, coupleId, {
    category: 'retouch',
    text: RETOUCH_TEXT,
    photoIds: photoIds.slice(0, 2),
  });
  await sendReply(staffApi, id, { text: 'Of course. We will keep the warm light in the veil.' });
  await sendReply(staffApi, id, { text: 'Both are updated in your gallery. Have a look!' });
}

test('threads of a couple', async ({ openApp, serverUrl, staffApi, t }) => {
  await seedThreads(serverUrl, staffApi);
  const page = await openApp(getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.messages') }).click();
  await captureScreen(page, 'messages');

  await page.getByRole('button', { name: /Both are updated/ }).click();
  await captureScreen(page, 'thread');

  const composer = page.getByRole('textbox', { name: t('messages.composer.label') });
  await page.route('**/threads/*/messages', (route) => route.abort());
  await composer.fill('They look wonderful, thank you!');
  await page.getByRole('button', { name: t('messages.composer.send'), exact: true }).click();
  await captureScreen(page, 'thread-failed');

  await page.getByRole('button', { name: t('messages.photos.add') }).click();
  await page.getByRole('checkbox').nth(3).click();
  await captureScreen(page, 'attach-photos');

  await page.getByRole('button', { name: t('common.actions.done') }).click();
  await composer.fill(RETOUCH_TEXT.repeat(14));
  await captureScreen(page, 'thread-too-long');

  await composer.fill(RETOUCH_TEXT);
  await setHasNetwork(page, false);
  await captureScreen(page, 'thread-offline');
});

test('new request', async ({ openApp, staffApi, t }) => {
  const couple = await createCouple(staffApi);
  await publishPhotos(staffApi, couple.id, 3);
  const page = await openApp(couple.login);
  await page.getByRole('tab', { name: t('common.tabs.messages') }).click();
  await captureScreen(page, 'messages-empty');

  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('messages.deleteAccount.title') }).click();
  await captureScreen(page, 'delete-account');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();

  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  const photoLabel = t('gallery.photoNumber', { number: 2 });
  await page.getByRole('button', { name: photoLabel, exact: true }).click();
  await page.getByRole('button', { name: t('messages.categories.retouch') }).click();
  await captureScreen(page, 'new-request');
});

test('inbox', async ({ openApp, serverUrl, staffApi, t }) => {
  await seedThreads(serverUrl, staffApi);
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('tab', { name: t('common.tabs.inbox') }).click();
  await captureScreen(page, 'inbox');

  await page.getByRole('button', { name: /linen cover/ }).click();
  await captureScreen(page, 'staff-thread');

  const closeName = t('messages.close.action');
  await page.getByRole('button', { name: closeName }).click();
  await captureScreen(page, 'staff-thread-close');

  await page.getByRole('dialog').getByRole('button', { name: closeName }).click();
  await captureScreen(page, 'staff-thread-closed');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty inbox', async ({ openApp, t }) => {
    const page = await openApp(STAFF_LOGIN);
    await page.getByRole('tab', { name: t('common.tabs.inbox') }).click();
    await captureScreen(page, 'inbox-empty');
  });
});
