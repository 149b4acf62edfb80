import type { Message } from '@duvak/api-types';
import { createStore } from 'zustand';

import { cacheSentMessage, invalidateThreads } from '../hooks/use-threads';
import { readResponse } from '../services/api-client';
import { createAttempt, type Attempt } from '../utils/idempotency';
import { normalizeText } from '../utils/text';
import { createPerSession, type AccountScope } from './account-scope';

export interface Draft {
  text?: string;
  photoIds?: string[];
  /** Set if the content was taken back from a failed message. */
  failedAttempt?: Attempt;
}

/** A reply that the server has not confirmed. */
export interface OutboxMessage extends Attempt {
  threadId: string;
  text: string;
  photoIds: string[];
  createdAt: string;
  /** Unset while the message is being sent. */
  error?: unknown;
}

export interface OutboxState {
  /** By thread id, or by route key for a new request. */
  drafts: Record<string, Draft | undefined>;
  /** Oldest first. */
  messages: OutboxMessage[];
  updateDraft: (draftId: string, changes: Draft) => void;
  sendDraft: (threadId: string) => void;
  retryMessage: (idempotencyKey: string) => void;
  /** Moves a failed message to the start of its thread's draft. */
  editMessage: (idempotencyKey: string) => void;
  /** Removes the messages whose key is echoed in `storedMessages`. */
  removeDelivered: (storedMessages: readonly Message[]) => void;
}

export const getOutboxStore = createPerSession(createOutboxStore);

function createOutboxStore({ api, queryClient, sessionSignal: signal }: AccountScope) {
  // One request at a time, so that the server stores replies in the order of writing.
  let queue = Promise.resolve();

  return createStore<OutboxState>((set, get) => {
    function findFailedMessage(key: string) {
      return get().messages.find(({ idempotencyKey, error }) => idempotencyKey === key && error);
    }

    function setError(key: string, error: unknown) {
      const messages = get().messages.map((message) =>
        message.idempotencyKey === key ? { ...message, error } : message,
      );
      set({ messages });
    }

    function removeMessage(key: string) {
      set({ messages: get().messages.filter(({ idempotencyKey }) => idempotencyKey !== key) });
    }

    async function postMessage({ threadId, idempotencyKey, text, photoIds }: OutboxMessage) {
      if (signal.aborted) return;
      const params = { path: { threadId }, header: { 'Idempotency-Key': idempotencyKey } };
      try {
        const call = api.POST('/threads/{threadId}/messages', { params, body: { text, photoIds } });
        cacheSentMessage(queryClient, await readResponse(call));
        removeMessage(idempotencyKey);
      } catch (error) {
        setError(idempotencyKey, error);
      }
      // After a failure too: the server may have stored a message whose response was lost.
      invalidateThreads(queryClient);
    }

    function enqueueMessage(message: OutboxMessage) {
      queue = queue.then(() => postMessage(message));
    }

    return {
      drafts: {},
      messages: [],

      updateDraft(draftId, changes) {
        set(({ drafts }) => ({
          drafts: { ...drafts, [draftId]: { ...drafts[draftId], ...changes } },
        }));
      },

      sendDraft(threadId) {
        const { text = '', photoIds = [], failedAttempt } = get().drafts[threadId] ?? {};
        const body = { text: normalizeText(text), photoIds };
        // A double tap finds the draft already empty.
        if (!body.text) return;
        const createdAt = new Date().toISOString();
        const message = { ...createAttempt(body, failedAttempt), ...body, threadId, createdAt };
        set(({ drafts, messages }) => ({
          drafts: { ...drafts, [threadId]: undefined },
          messages: [...messages, message],
        }));
        enqueueMessage(message);
      },

      retryMessage(key) {
        const message = findFailedMessage(key);
        if (!message) return;
        setError(key, undefined);
        enqueueMessage(message);
      },

      editMessage(key) {
        const message = findFailedMessage(key);
        if (!message) return;
        const { text, photoIds = [] } = get().drafts[message.threadId] ?? {};
        removeMessage(key);
        get().updateDraft(message.threadId, {
          text: text ? `${message.text}\n${text}` : message.text,
          photoIds: [...new Set([...message.photoIds, ...photoIds])],
          failedAttempt: { idempotencyKey: key, serializedBody: message.serializedBody },
        });
      },

      removeDelivered(storedMessages) {
        set({ messages: listUndelivered(get().messages, storedMessages) });
      },
    };
  });
}

export function listUndelivered(
  outboxMessages: readonly OutboxMessage[],
  storedMessages: readonly Message[],
) {
  const storedKeys = new Set(storedMessages.map(({ idempotencyKey }) => idempotencyKey));
  return outboxMessages.filter(({ idempotencyKey }) => !storedKeys.has(idempotencyKey));
}
