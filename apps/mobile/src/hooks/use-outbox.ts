import type { ThreadDetail } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useAccountScope } from '../stores/account-scope';
import { getOutboxStore, listUndelivered, type OutboxState } from '../stores/outbox-store';
import { usePhotos } from './use-photos';

export function useOutbox<Selected>(selector: (state: OutboxState) => Selected) {
  return useStore(getOutboxStore(useAccountScope()), selector);
}

/** Returns the replies to `thread` that are being sent or have failed, and that it lacks. */
export function useUndeliveredMessages({ id, messages: storedMessages }: ThreadDetail) {
  const outboxMessages = useOutbox((state) => state.messages);
  const removeDelivered = useOutbox((state) => state.removeDelivered);
  useEffect(() => removeDelivered(storedMessages), [removeDelivered, storedMessages]);
  return useMemo(
    () => listUndelivered(outboxMessages, storedMessages).filter(({ threadId }) => threadId === id),
    [id, outboxMessages, storedMessages],
  );
}

/** The photos attached to a draft. `initialPhotoIds` apply until the user changes them. */
export function useAttachments(coupleId: string, draftId: string, initialPhotoIds: string[] = []) {
  const navigation = useNavigation();
  const updateDraft = useOutbox((state) => state.updateDraft);
  const photoIds = useOutbox((state) => state.drafts[draftId]?.photoIds) ?? initialPhotoIds;

  function setPhotoIds(nextPhotoIds: string[]) {
    updateDraft(draftId, { photoIds: nextPhotoIds });
  }

  function openPicker() {
    Keyboard.dismiss();
    setPhotoIds(photoIds);
    navigation.navigate('AttachPhotos', { coupleId, draftId });
  }

  return { photoIds, setPhotoIds, openPicker };
}

/** Returns the photos of `photoIds` in that order, without those not loaded or since deleted. */
export function usePhotosByIds(coupleId: string, photoIds: readonly string[]) {
  const { photos } = usePhotos(coupleId);
  return useMemo(
    () => photoIds.flatMap((photoId) => photos?.find(({ id }) => id === photoId) ?? []),
    [photos, photoIds],
  );
}
