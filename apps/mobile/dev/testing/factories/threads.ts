import type { Message, ThreadDetail } from '@duvak/api-types';

import { COUPLE_ID } from './sessions';

export function createMessage(overrides?: Partial<Message>): Message {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    authorRole: 'couple',
    text: 'Could you soften the flare?',
    photoIds: overrides?.photos?.map(({ id }) => id) ?? [],
    photos: [],
    sentAt: '2025-07-05T18:14:00Z',
    ...overrides,
  };
}

/** `lastMessage` and `lastMessageAt` follow the last of `messages`. */
export function createThread(overrides?: Partial<ThreadDetail>): ThreadDetail {
  const lastMessage = overrides?.messages?.at(-1) ?? createMessage();
  const { authorRole, text, photoIds, sentAt } = lastMessage;
  return {
    id: 'thread-1',
    coupleId: COUPLE_ID,
    partnerNames: ['Elif', 'Mert'],
    category: 'retouch',
    status: 'open',
    unreadReplyCount: 0,
    messages: [lastMessage],
    ...overrides,
    lastMessage: { authorRole, text, photoCount: photoIds.length },
    lastMessageAt: sentAt,
  };
}
