import type { GuideNote, GuideNoteInput } from '@duvak/api-types';

import { readResponse } from '../services/api-client';
import { guideNoteKeys } from './use-guide-notes';
import { useInvalidatingMutation } from './use-invalidating-mutation';

/** Creates a note if `noteId` is undefined. */
export function useSaveGuideNote(noteId: string | undefined) {
  return useInvalidatingMutation([guideNoteKeys.list], (api, body: GuideNoteInput) =>
    readResponse(
      noteId
        ? api.PUT('/guide-notes/{noteId}', { params: { path: { noteId } }, body })
        : api.POST('/guide-notes', { body }),
    ),
  );
}

export function useDeleteGuideNote(noteId: string) {
  return useInvalidatingMutation([guideNoteKeys.list], (api) =>
    readResponse(api.DELETE('/guide-notes/{noteId}', { params: { path: { noteId } } })),
  );
}

/** Takes all notes in their new order. The scope sends quick successive moves in sequence. */
export function useReorderGuideNotes() {
  return useInvalidatingMutation(
    [guideNoteKeys.list],
    (api, notes: readonly GuideNote[]) =>
      readResponse(api.PUT('/guide-notes/order', { body: { noteIds: notes.map(({ id }) => id) } })),
    { scope: { id: 'guide-note-order' } },
  );
}
