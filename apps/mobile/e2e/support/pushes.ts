import { expect, type Page } from '@playwright/test';

import { readResponse, type ApiClient } from '../../src/services/api-client';
import type { PushMessage } from '../../src/services/push-service';
import { signInToApi, type Login } from './api';
import { readFake, relaunchApp } from './device';

interface RecordedPush {
  token: string;
  data: PushMessage;
}

/** Resolves with the phone's push token once the server has accepted it. */
export async function waitUntilRegistered(page: Page) {
  // The first registration can finish before this call, and each launch repeats it.
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/device'));
  await relaunchApp(page);
  expect((await response).ok()).toBe(true);
  return readFake(page, 'push', 'token');
}

/** Returns the pushes that the development server has sent, once there are `pushCount` or more. */
export async function waitForPushes(serverUrl: string, pushCount: number) {
  const listPushes = async () =>
    (await (await fetch(`${serverUrl}/dev/pushes`)).json()) as [RecordedPush, ...RecordedPush[]];
  await expect.poll(async () => (await listPushes()).length).toBeGreaterThanOrEqual(pushCount);
  return listPushes();
}

export async function openRequest(serverUrl: string, couple: { id: string; login: Login }) {
  const coupleApi = await signInToApi(serverUrl, couple.login);
  return readResponse(
    coupleApi.POST('/couples/{coupleId}/threads', {
      params: { path: { coupleId: couple.id } },
      body: { category: 'delivery', text: 'When will the film be ready?' },
    }),
  );
}

export function sendReply(staffApi: ApiClient, threadId: string, text: string) {
  const request = { params: { path: { threadId } }, body: { text } };
  return readResponse(staffApi.POST('/threads/{threadId}/messages', request));
}
