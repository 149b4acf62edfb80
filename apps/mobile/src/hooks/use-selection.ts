import { useMutation, useQuery } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getErrorMessage } from '../i18n/error-message';
import { readResponse } from '../services/api-client';
import { ApiError, createNetworkError } from '../services/api-error';
import { SELECTION_RECORD_NAME } from '../services/offline-storage';
import { createPerSession, useAccountScope, type AccountScope } from '../stores/account-scope';
import { useServices } from '../stores/app-scope';
import {
  createSelectionStore,
  selectIsLocked,
  type SelectionSnapshot,
  type SelectionState,
  type SelectionStore,
} from '../stores/selection-store';
import { showToast } from '../stores/toast-store';
import { coupleKeys } from './use-couples';
import { photoKeys } from './use-photos';

export const selectionKeys = {
  detail: (coupleId: string) => ['selections', coupleId] as const,
};

const getStoresByCoupleId = createPerSession(() => new Map<string, SelectionStore>());

/** One reason is enough for a tap that was just made. Older taps need to be named. */
function showRefusals(refusals: ApiError[], wasDelayed: boolean) {
  const reason = [...new Set(refusals.map(getErrorMessage))].join(' · ');
  const message = wasDelayed
    ? translate('gallery.queue.refused', { count: refusals.length, reason })
    : reason;
  showToast(message, 'error');
}

function createConnectedStore(scope: AccountScope, coupleId: string) {
  const { account, api, queryClient, records, sessionSignal } = scope;
  const isOwnSelection = coupleId === account.coupleId;
  return createSelectionStore({
    signal: sessionSignal,
    snapshot: records.values.get(SELECTION_RECORD_NAME) as SelectionSnapshot | undefined,
    saveSnapshot: (snapshot) => {
      if (isOwnSelection) records.saveRecord(SELECTION_RECORD_NAME, snapshot);
    },
    sendTap: async ({ photoId, isFavourite }) => {
      const request = { params: { path: { photoId } }, body: { isFavourite } };
      const selection = await readResponse(api.PUT('/photos/{photoId}/favourite', request));
      // The couple's `favouriteCount` is refetched when a screen next gains focus.
      void queryClient.invalidateQueries({ queryKey: coupleKeys.all, refetchType: 'none' });
      return selection;
    },
    onTapsRefused: (refusals, wasDelayed) => {
      showRefusals(refusals, wasDelayed);
      // The partner's phone can have filled or sent the selection.
      void queryClient.invalidateQueries({ queryKey: selectionKeys.detail(coupleId) });
      if (refusals.some(({ code }) => code === 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: photoKeys.couple(coupleId) });
      }
    },
  });
}

export function getSelectionStore(scope: AccountScope, coupleId: string) {
  const stores = getStoresByCoupleId(scope);
  const store = stores.get(coupleId) ?? createConnectedStore(scope, coupleId);
  stores.set(coupleId, store);
  return store;
}

function useSelectionStore(coupleId: string) {
  return getSelectionStore(useAccountScope(), coupleId);
}

/** Subscribes to one value of the selection that `useSelectionQuery` loads. */
export function useSelectionState<Value>(
  coupleId: string,
  selectValue: (state: SelectionState) => Value,
) {
  return useStore(useSelectionStore(coupleId), selectValue);
}

/** Loads the selection into its store. The query's own data lacks later taps. */
export function useSelectionQuery(coupleId: string) {
  const { api } = useAccountScope();
  const store = useSelectionStore(coupleId);
  return useQuery({
    queryKey: selectionKeys.detail(coupleId),
    queryFn: async ({ signal }) => {
      const selection = await readResponse(
        api.GET('/couples/{coupleId}/selection', { params: { path: { coupleId } }, signal }),
      );
      store.getState().receiveSelection(selection);
      return selection;
    },
    initialData: () => store.getState().selection ?? undefined,
    staleTime: 0,
  });
}

export function useSelectionSummary(coupleId: string) {
  return {
    count: useSelectionState(coupleId, (state) => state.favouriteIds.size),
    limit: useSelectionState(coupleId, (state) => state.selection?.favouriteLimit ?? 0),
    status: useSelectionState(coupleId, (state) => state.selection?.status),
  };
}

/** The number of photos whose hearts could not be sent yet. */
export function useWaitingPhotoCount(coupleId: string) {
  return useSelectionState(coupleId, ({ isSyncDelayed, pendingTaps }) =>
    isSyncDelayed ? new Set(pendingTaps.map(({ photoId }) => photoId)).size : 0,
  );
}

export function useIsFavourite(coupleId: string, photoId: string) {
  return useSelectionState(coupleId, (state) => state.favouriteIds.has(photoId));
}

/** The state and the action of one photo's heart. */
export function useFavouriteToggle(coupleId: string, photoId: string) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useSelectionStore(coupleId);

  function toggleFavourite() {
    const result = store.getState().toggleFavourite(photoId);
    haptics.playFeedback(result === 'queued' ? 'selection' : 'warning');
    if (result === 'limitReached') showToast(t('errors.favourite_limit_reached'), 'warning');
  }

  return {
    isFavourite: useIsFavourite(coupleId, photoId),
    isLocked: useStore(store, selectIsLocked),
    toggleFavourite,
  };
}

/** Syncs pending taps and submits. Rejects with `selection_changed` unless `reviewedIds` result. */
export function useSubmitSelection(coupleId: string) {
  const { api, queryClient } = useAccountScope();
  const store = useSelectionStore(coupleId);
  return useMutation({
    mutationFn: async (reviewedIds: ReadonlySet<string>) => {
      await store.getState().syncPendingTaps();
      const { selection, pendingTaps } = store.getState();
      if (pendingTaps.length > 0) throw createNetworkError();
      const isAsReviewed =
        selection?.favouritePhotoIds.length === reviewedIds.size &&
        selection.favouritePhotoIds.every((photoId) => reviewedIds.has(photoId));
      if (!isAsReviewed) throw new ApiError('selection_changed', 409);

      const request = { params: { path: { coupleId } }, body: { version: selection.version } };
      return readResponse(api.POST('/couples/{coupleId}/selection/submit', request));
    },
    onSuccess: (selection) => store.getState().receiveSelection(selection),
    onError: () => void queryClient.invalidateQueries({ queryKey: selectionKeys.detail(coupleId) }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: coupleKeys.all }),
  });
}

export function useReopenSelection(coupleId: string) {
  const { api, queryClient } = useAccountScope();
  const store = useSelectionStore(coupleId);
  return useMutation({
    mutationFn: () =>
      readResponse(
        api.POST('/couples/{coupleId}/selection/reopen', { params: { path: { coupleId } } }),
      ),
    onSuccess: (selection) => {
      store.getState().receiveSelection(selection);
      return queryClient.invalidateQueries({ queryKey: coupleKeys.all });
    },
  });
}
