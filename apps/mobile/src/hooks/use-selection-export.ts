import type { Couple } from '@duvak/api-types';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { readResponse } from '../services/api-client';
import { useAccountScope, useApi } from '../stores/account-scope';
import { showToast } from '../stores/toast-store';
import { formatPartnerNames } from '../utils/text';
import { selectionKeys } from './use-selection';

/** Under the selection's key, so that a change of the selection refetches it. */
function getExportKey(coupleId: string) {
  return [...selectionKeys.detail(coupleId), 'export'] as const;
}

export function useSelectionExport(coupleId: string) {
  const api = useApi();
  const params = { path: { coupleId } };
  return useQuery({
    queryKey: getExportKey(coupleId),
    queryFn: ({ signal }) =>
      readResponse(api.GET('/couples/{coupleId}/selection/export-summary', { params, signal })),
    // The line of an earlier visit can be outdated, and must not be offered for copying.
    gcTime: 0,
  });
}

/** Unmounting cancels the download, so the share sheet never opens over another screen. */
export function useShareSelectionCsv({ id, partnerNames }: Couple) {
  const { t, i18n } = useTranslation();
  const { apiUrl, authHeaders, queryClient, services } = useAccountScope();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      // The API client decodes bodies as text, which drops the byte order mark that Excel needs.
      const uri = await services.fileTransfer.downloadFile({
        url: `${apiUrl}/couples/${id}/selection/export?format=csv&language=${i18n.language}`,
        headers: authHeaders,
        filename: t('selectionExport.csvFilename', { names: formatPartnerNames(partnerNames) }),
        onProgress: () => undefined,
        signal,
      });
      await services.shareSheet.shareFile({ uri, mimeType: 'text/csv' });
    },
    onError: (_error, signal) => {
      if (signal.aborted) return;
      showToast(t('selectionExport.shareFailed'), 'error');
      // A download reports no status. This request detects an expired session or an outage.
      void queryClient.invalidateQueries({ queryKey: getExportKey(id) });
    },
  });

  function shareCsv() {
    controllerRef.current = new AbortController();
    mutation.mutate(controllerRef.current.signal);
  }

  return { shareCsv, isSharingCsv: mutation.isPending };
}
