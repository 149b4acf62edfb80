import type { Message } from '@duvak/api-types';

import type { OutboxMessage } from '../stores/outbox-store';
import { toCalendarDate } from './dates';

export type ThreadItem = { key: string; startsDay: boolean; instant: string } & (
  { kind: 'stored'; message: Message } | { kind: 'outbox'; message: OutboxMessage }
);

/** Returns the rows of a thread, newest first. Undelivered messages count as the newest. */
export function buildThreadItems(
  storedMessages: readonly Message[],
  outboxMessages: readonly OutboxMessage[],
): ThreadItem[] {
  const items = [
    ...storedMessages.map(
      (message) => ({ kind: 'stored', key: message.id, instant: message.sentAt, message }) as const,
    ),
    ...outboxMessages.map((message) => {
      const { idempotencyKey: key, createdAt: instant } = message;
      return { kind: 'outbox', key, instant, message } as const;
    }),
  ];
  const days = items.map(({ instant }) => toCalendarDate(new Date(instant)));
  return items
    .map((item, index) => ({ ...item, startsDay: days[index] !== days[index - 1] }))
    .reverse();
}
