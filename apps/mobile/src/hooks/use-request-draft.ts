import type { ThreadInput } from '@duvak/api-types';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Draft } from '../stores/outbox-store';
import { createAttempt } from '../utils/idempotency';
import { useAttachments, useOutbox } from './use-outbox';
import { useCreateThread } from './use-threads';

/**
 * The stored draft of a new request. It outlasts a restart, and returns for an equal `prefill`.
 * Leaving the screen deletes it, unless it is being sent and can still fail.
 */
export function useRequestDraft(coupleId: string, prefill: Draft = {}) {
  const navigation = useNavigation();
  const draftId = `request:${JSON.stringify(prefill)}`;
  const draft = { ...prefill, ...useOutbox(({ drafts }) => drafts[draftId]) };
  const updateDraft = useOutbox((state) => state.updateDraft);
  const deleteDraft = useOutbox((state) => state.deleteDraft);
  const attachments = useAttachments(coupleId, draftId, prefill.photoIds);
  const createThread = useCreateThread(coupleId);

  const shouldKeepRef = useRef(false);
  // The screen stays mounted during its closing animation, when the next request can open already.
  const { key: routeKey } = useRoute();
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  useEffect(() => {
    if (!isOpen) return;
    return () => {
      if (!shouldKeepRef.current) deleteDraft(draftId);
    };
  }, [deleteDraft, draftId, isOpen]);

  /** Repeating an input repeats its Idempotency-Key, so a retry opens no second thread. */
  async function sendDraft(input: Pick<ThreadInput, 'category' | 'text'>) {
    const body = { ...input, photoIds: attachments.photoIds };
    const lastAttempt = createAttempt(body, draft.lastAttempt);
    updateDraft(draftId, { lastAttempt });
    shouldKeepRef.current = true;
    try {
      const { idempotencyKey } = lastAttempt;
      const thread = await createThread.mutateAsync({ body, idempotencyKey });
      deleteDraft(draftId);
      return thread;
    } finally {
      shouldKeepRef.current = !navigation.isFocused();
    }
  }

  const hasNewPhotos = attachments.photoIds.some((id) => !prefill.photoIds?.includes(id));
  const isEdited = hasNewPhotos || (draft.text ?? '') !== (prefill.text ?? '');
  return { draftId, draft, isEdited, attachments, sendDraft };
}
