import type { Message, ThreadCategory } from '@duvak/api-types';
import { createStore } from 'zustand';

import { cacheSentMessage, invalidateThreads } from '../hooks/use-threads';
import { readResponse } from '../services/api-client';
import { OUTBOX_RECORD_NAME } from '../services/offline-storage';
import { createAttempt, type Attempt } from '../utils/idempotency';
import { normalizeText } from '../utils/text';
import { createPerSession, type AccountScope } from './account-scope';

export interface Draft {
  text?: string;
  photoIds?: string[];
  /** Only for a new request. */
  category?: ThreadCategory;
  /** Set if the content has been sent before, without a confirmation. */
  lastAttempt?: Attempt;
}

/** A reply that the server has not confirmed. */
export interface OutboxMessage extends Attempt {
  threadId: string;
  text: string;
  photoIds: string[];
  createdAt: string;
  status: 'sending' | 'failed';
  /** The cause of a failure. It is unknown after a restart. */
  error?: unknown;
}

interface OutboxRecord {
  /** By thread id, or by the id that `useRequestDraft` gives a new request. */
  drafts: Record<string, Draft | undefined>;
  /** Oldest first. */
  messages: OutboxMessage[];
}

export interface OutboxState extends OutboxRecord {
  updateDraft: (draftId: string, changes: Draft) => void;
  deleteDraft: (draftId: string) => void;
  sendDraft: (threadId: string) => void;
  retryMessage: (idempotencyKey: string) => void;
  /** Moves a failed message to the start of its thread's draft. */
  editMessage: (idempotencyKey: string) => void;
  /** Removes the messages whose key is echoed in `storedMessages`. */
  removeDelivered: (storedMessages: readonly Message[]) => void;
}

export const getOutboxStore = createPerSession(createOutboxStore);

/** No request outlasts a restart, so each message is stored as failed. */
function createRecord({ drafts, messages }: OutboxState): OutboxRecord {
  return {
    drafts,
    messages: messages.map((message) => ({ ...message, status: 'failed', error: undefined })),
  };
}

function createOutboxStore({ api, queryClient, records, sessionSignal: signal }: AccountScope) {
  const record = records.values.get(OUTBOX_RECORD_NAME) as OutboxRecord | undefined;
  // One request at a time, so that the server stores replies in the order of writing.
  let queue = Promise.resolve();

  const store = createStore<OutboxState>((set, get) => {
    function findFailedMessage(key: string) {
      return get().messages.find(
        ({ idempotencyKey, status }) => idempotencyKey === key && status === 'failed',
      );
    }

    function setStatus(key: string, status: OutboxMessage['status'], error?: unknown) {
      const messages = get().messages.map((message) =>
        message.idempotencyKey === key ? { ...message, status, error } : message,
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
        setStatus(idempotencyKey, 'failed', error);
      }
      // After a failure too: the server may have stored a message whose response was lost.
      invalidateThreads(queryClient);
    }

    function enqueueMessage(message: OutboxMessage) {
      queue = queue.then(() => postMessage(message));
    }

    return {
      drafts: record?.drafts ?? {},
      messages: record?.messages ?? [],

      updateDraft(draftId, changes) {
        set(({ drafts }) => ({
          drafts: { ...drafts, [draftId]: { ...drafts[draftId], ...changes } },
        }));
      },

      deleteDraft(draftId) {
        set(({ drafts }) => ({ drafts: { ...drafts, [draftId]: undefined } }));
      },

      sendDraft(threadId) {
        const { text = '', photoIds = [], lastAttempt } = get().drafts[threadId] ?? {};
        const body = { text: normalizeText(text), photoIds };
        // A double tap finds the draft already empty.
        if (!body.text) return;
        const message: OutboxMessage = {
          ...createAttempt(body, lastAttempt),
          ...body,
          threadId,
          createdAt: new Date().toISOString(),
          status: 'sending',
        };
        set(({ drafts, messages }) => ({
          drafts: { ...drafts, [threadId]: undefined },
          messages: [...messages, message],
        }));
        enqueueMessage(message);
      },

      retryMessage(key) {
        const message = findFailedMessage(key);
        if (!message) return;
        setStatus(key, 'sending');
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
          lastAttempt: { idempotencyKey: key, serializedBody: message.serializedBody },
        });
      },

      removeDelivered(storedMessages) {
        const messages = listUndelivered(get().messages, storedMessages);
        if (messages.length < get().messages.length) set({ messages });
      },
    };
  });
  store.subscribe((state) => records.saveRecord(OUTBOX_RECORD_NAME, createRecord(state)));
  return store;
}

export function listUndelivered(
  outboxMessages: readonly OutboxMessage[],
  storedMessages: readonly Message[],
) {
  const storedKeys = new Set(storedMessages.map(({ idempotencyKey }) => idempotencyKey));
  return outboxMessages.filter(({ idempotencyKey }) => !storedKeys.has(idempotencyKey));
}
