import type { Selection } from '@duvak/api-types';
import { createStore } from 'zustand';

export interface FavouriteTap {
  photoId: string;
  isFavourite: boolean;
}

export type ToggleResult = 'queued' | 'limitReached' | 'locked';

export interface SelectionState {
  /** The server's newest selection, without `pendingTaps`. Null until it has loaded. */
  selection: Selection | null;
  /** In tap order. The first one is being sent. */
  pendingTaps: readonly FavouriteTap[];
  /** What the user sees: the server's favourites with `pendingTaps` applied. */
  favouriteIds: ReadonlySet<string>;
  /** Takes a selection from any server response. One older than the stored one is ignored. */
  receiveSelection: (selection: Selection) => void;
  toggleFavourite: (photoId: string) => ToggleResult;
  /** Resolves when the server has accepted or refused every pending tap. */
  waitUntilSynced: () => Promise<void>;
}

export interface SelectionStoreOptions {
  sendTap: (tap: FavouriteTap) => Promise<Selection>;
  /** Called after a tap that `sendTap` rejected has been reverted. */
  onTapReverted: (error: unknown) => void;
  /** Once it is aborted, no tap is sent or reported. */
  signal: AbortSignal;
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;

export function selectIsLocked({ selection }: SelectionState) {
  return selection === null || selection.status === 'submitted';
}

/** Holds one couple's favourites. Taps show at once and are sent one at a time, in order. */
export function createSelectionStore({ sendTap, onTapReverted, signal }: SelectionStoreOptions) {
  return createStore<SelectionState>((set, get) => {
    let syncPromise = Promise.resolve();

    function updateState(received: Selection | null, pendingTaps: readonly FavouriteTap[]) {
      const stored = get().selection;
      const selection = received && received.version >= (stored?.version ?? 0) ? received : stored;
      const favouriteIds = new Set(selection?.favouritePhotoIds);
      for (const { photoId, isFavourite } of pendingTaps) {
        if (isFavourite) favouriteIds.add(photoId);
        else favouriteIds.delete(photoId);
      }
      set({ selection, pendingTaps, favouriteIds });
    }

    async function syncTap(tap: FavouriteTap) {
      if (signal.aborted) return;
      try {
        const selection = await sendTap(tap);
        updateState(selection, get().pendingTaps.slice(1));
      } catch (error) {
        updateState(null, get().pendingTaps.slice(1));
        if (!signal.aborted) onTapReverted(error);
      }
    }

    return {
      selection: null,
      pendingTaps: [],
      favouriteIds: new Set(),

      receiveSelection: (selection) => updateState(selection, get().pendingTaps),

      toggleFavourite: (photoId) => {
        const { selection, favouriteIds, pendingTaps } = get();
        if (!selection || selectIsLocked(get())) return 'locked';
        const tap = { photoId, isFavourite: !favouriteIds.has(photoId) };
        if (tap.isFavourite && favouriteIds.size >= selection.favouriteLimit) return 'limitReached';

        updateState(null, [...pendingTaps, tap]);
        syncPromise = syncPromise.then(() => syncTap(tap));
        return 'queued';
      },

      waitUntilSynced: () => syncPromise,
    };
  });
}
