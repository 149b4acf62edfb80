import type { MessageInput, ThreadInput } from '@duvak/api-types';

import { readResponse, type ApiClient } from '../../src/services/api-client';

export function openRequest(coupleApi: ApiClient, coupleId: string, body: ThreadInput) {
  const params = { path: { coupleId } };
  return readResponse(coupleApi.POST('/couples/{coupleId}/threads', { params, body }));
}

export function sendReply(api: ApiClient, threadId: string, body: MessageInput) {
  const params = { path: { threadId } };
  return readResponse(api.POST('/threads/{threadId}/messages', { params, body }));
}
