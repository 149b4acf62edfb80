import type { Page } from '@playwright/test';

import { readResponse } from '../../src/services/api-client';
import { createCouple, signInToApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openRequest } from '../support/threads';

/** The server handles the next POST to `url`, and the app receives no response. */
async function dropNextResponse(page: Page, url: string) {
  let isDropped = false;
  await page.route(url, async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

test('a request retried after a lost response opens one thread', async ({ openApp, staffApi }) => {
  const couple = await createCouple(staffApi);
  const page = await openApp(couple.login);
  await dropNextResponse(page, '**/couples/*/threads');
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'New request' }).click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('When is the film ready?');

  await page.getByRole('button', { name: 'Send to studio' }).click();
  await expect(page.getByText('We can’t reach the studio')).toBeVisible();
  await page.getByRole('button', { name: 'Send to studio' }).click();

  await expect(page.getByRole('textbox', { name: 'Write a reply' })).toBeVisible();
  const { items } = await readResponse(staffApi.GET('/threads'));
  expect(items.map(({ lastMessage }) => lastMessage.text)).toEqual(['When is the film ready?']);
});

test('a reply retried after a lost response is stored and shown once', async ({
  openApp,
  serverUrl,
  staffApi,
}) => {
  const couple = await createCouple(staffApi);
  const coupleApi = await signInToApi(serverUrl, couple.login);
  const { id: threadId } = await openRequest(coupleApi, couple.id, {
    category: 'other',
    text: 'Hello',
  });
  const page = await openApp(couple.login);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: /Hello/ }).click();
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('Thank you');
  await dropNextResponse(page, '**/threads/*/messages');
  // A refetch would find the stored reply, and leave nothing to retry.
  await page.route(`**/threads/${threadId}`, (route) => route.fulfill({ status: 429 }));

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(/^(Not sent\.|Sending…)/)).toHaveCount(0);
  const bubbles = page.getByText('Thank you').and(page.locator(':not(button *)'));
  await expect(bubbles).toHaveCount(1);
  const params = { path: { threadId } };
  const { messages } = await readResponse(staffApi.GET('/threads/{threadId}', { params }));
  expect(messages.map(({ text }) => text)).toEqual(['Hello', 'Thank you']);
});
