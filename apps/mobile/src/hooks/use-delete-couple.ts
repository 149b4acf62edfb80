import type { CouplePage } from '@duvak/api-types';
import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { readResponse } from '../services/api-client';
import { hasErrorCode } from '../services/api-error';
import { useApi } from '../stores/account-scope';
import { showToast } from '../stores/toast-store';
import { badgeKeys } from './use-badges';
import { coupleKeys } from './use-couples';
import { notificationKeys } from './use-notifications';
import { orderKeys } from './use-orders';
import { threadKeys } from './use-threads';
import { useUploadStore } from './use-upload';

const CHANGED_KEYS = [
  coupleKeys.lists,
  threadKeys.lists,
  orderKeys.all,
  notificationKeys.list,
  badgeKeys.all,
];

function omitCouple(list: InfiniteData<CouplePage>, coupleId: string) {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== coupleId),
  }));
  return { ...list, pages };
}

/**
 * The couple's own queries stay cached until the caller unmounts. Removed earlier, they would load
 * again and show a 404 while their screens close.
 */
export function useDeleteCouple(coupleId: string) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { cancelUpload } = useUploadStore();

  const deletion = useMutation({
    mutationFn: async () => {
      try {
        await readResponse(api.DELETE('/couples/{coupleId}', { params: { path: { coupleId } } }));
      } catch (error) {
        // Another phone, or an earlier request that timed out, has already deleted the couple.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    },
    onSuccess: () => {
      showToast(t('couples.delete.done'));
      cancelUpload(coupleId);
      queryClient.setQueriesData<InfiniteData<CouplePage>>(
        { queryKey: coupleKeys.lists },
        (list) => list && omitCouple(list, coupleId),
      );
      CHANGED_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    },
  });

  useEffect(() => {
    if (!deletion.isSuccess) return;
    return () =>
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(coupleId) });
  }, [coupleId, deletion.isSuccess, queryClient]);

  return deletion;
}
