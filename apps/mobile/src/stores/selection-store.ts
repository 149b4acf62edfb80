import type { Selection } from '@duvak/api-types';
import { createStore } from 'zustand';

import { ApiError } from '../services/api-error';

export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** These statuses are about the session or the request rate, not about the tap. */
const RETRYABLE_STATUSES = [401, 408, 429];

export interface FavouriteTap {
  photoId: string;
  isFavourite: boolean;
}

export type ToggleResult = 'queued' | 'limitReached' | 'locked';

/** The part of the state that outlasts a restart. */
export interface SelectionSnapshot {
  /** The server's newest selection, without `pendingTaps`. Null until it has loaded. */
  selection: Selection | null;
  /** In tap order. A tap stays until the server has accepted or refused it. */
  pendingTaps: readonly FavouriteTap[];
}

export interface SelectionState extends SelectionSnapshot {
  /** What the user sees: the server's favourites with `pendingTaps` applied. */
  favouriteIds: ReadonlySet<string>;
  /** True from the moment that a tap cannot be sent until the queue is empty. */
  isSyncDelayed: boolean;
  /** Takes a selection from any server response. One older than the stored one is ignored. */
  receiveSelection: (selection: Selection) => void;
  toggleFavourite: (photoId: string) => ToggleResult;
  /** A new store is paused. While paused, taps are only queued. */
  setIsPaused: (isPaused: boolean) => void;
  /** Resolves when the queue is empty, or when its first tap cannot be sent now. */
  syncPendingTaps: () => Promise<void>;
}

export interface SelectionStoreOptions {
  snapshot?: SelectionSnapshot;
  saveSnapshot: (snapshot: SelectionSnapshot) => void;
  sendTap: (tap: FavouriteTap) => Promise<Selection>;
  /** Called once for all taps that one pass over the queue has reverted. */
  onTapsRefused: (refusals: ApiError[], wasDelayed: boolean) => void;
  /** Once it is aborted, no tap is sent or reported. */
  signal: AbortSignal;
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;

export function selectIsLocked({ selection }: SelectionState) {
  return selection === null || selection.status === 'submitted';
}

/** An error response without a `problem` comes from a proxy, so the server has not seen the tap. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.problem !== undefined &&
    !error.isTransient &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

/** Applies the lock and the limit as the server will. */
function applyTaps({ selection, pendingTaps }: SelectionSnapshot) {
  const favouriteIds = new Set(selection?.favouritePhotoIds);
  if (!selection || selection.status === 'submitted') return favouriteIds;
  for (const { photoId, isFavourite } of pendingTaps) {
    if (!isFavourite) favouriteIds.delete(photoId);
    else if (favouriteIds.size < selection.favouriteLimit) favouriteIds.add(photoId);
  }
  return favouriteIds;
}

/** Holds one couple's favourites. Taps show at once and are sent one at a time, in order. */
export function createSelectionStore({
  snapshot = { selection: null, pendingTaps: [] },
  saveSnapshot,
  sendTap,
  onTapsRefused,
  signal,
}: SelectionStoreOptions) {
  return createStore<SelectionState>((set, get) => {
    let isPaused = true;
    let syncPromise = Promise.resolve();
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    // Not the snapshot's version: a server restored from a backup has a lower one.
    let newestVersion = 0;

    function updateState(received: Selection | null, pendingTaps: readonly FavouriteTap[]) {
      const isNewest = received !== null && received.version >= newestVersion;
      if (isNewest) newestVersion = received.version;
      const nextSnapshot = { selection: isNewest ? received : get().selection, pendingTaps };
      set({ ...nextSnapshot, favouriteIds: applyTaps(nextSnapshot) });
      saveSnapshot(nextSnapshot);
    }

    function getNextTap() {
      return isPaused || signal.aborted ? undefined : get().pendingTaps[0];
    }

    async function sendPendingTaps() {
      clearTimeout(retryTimeout);
      const refusals: ApiError[] = [];
      for (let tap = getNextTap(); tap; tap = getNextTap()) {
        let selection: Selection | null = null;
        try {
          selection = await sendTap(tap);
        } catch (error) {
          if (!isRefusal(error)) break;
          refusals.push(error);
        }
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        updateState(selection, get().pendingTaps.slice(1));
      }

      if (refusals.length > 0 && !signal.aborted) onTapsRefused(refusals, get().isSyncDelayed);
      set({ isSyncDelayed: get().pendingTaps.length > 0 });
      if (getNextTap()) {
        retryTimeout = setTimeout(() => void syncPendingTaps(), retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }

    function syncPendingTaps() {
      syncPromise = syncPromise.then(sendPendingTaps);
      return syncPromise;
    }

    return {
      ...snapshot,
      favouriteIds: applyTaps(snapshot),
      isSyncDelayed: snapshot.pendingTaps.length > 0,
      syncPendingTaps,

      receiveSelection: (selection) => updateState(selection, get().pendingTaps),

      toggleFavourite: (photoId) => {
        const { selection, favouriteIds, pendingTaps } = get();
        if (!selection || selectIsLocked(get())) return 'locked';
        const tap = { photoId, isFavourite: !favouriteIds.has(photoId) };
        if (tap.isFavourite && favouriteIds.size >= selection.favouriteLimit) return 'limitReached';

        updateState(null, [...pendingTaps, tap]);
        void syncPendingTaps();
        return 'queued';
      },

      setIsPaused: (nextIsPaused) => {
        isPaused = nextIsPaused;
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        void syncPendingTaps();
      },
    };
  });
}
