import type { Photo } from '@duvak/api-types';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '../stores/account-scope';
import { showToast } from '../stores/toast-store';
import { coupleKeys } from './use-couples';

export type ExportablePhoto = Pick<Photo, 'filename' | 'fullUrl'>;

/** `fullUrl` is always a JPEG, whatever the original was. */
function getJpegFilename({ filename }: ExportablePhoto) {
  return `${filename.replace(/\.[^.]*$/, '')}.jpg`;
}

function usePhotoDownload(photo: ExportablePhoto) {
  const { apiUrl, authHeaders, queryClient, services } = useAccountScope();
  const [progress, setProgress] = useState(0);

  async function downloadPhoto(signal: AbortSignal) {
    try {
      return await services.fileTransfer.downloadFile({
        url: apiUrl + photo.fullUrl,
        headers: authHeaders,
        filename: getJpegFilename(photo),
        onProgress: setProgress,
        signal,
      });
    } catch (error) {
      // A download reports no status. This request detects an expired session or an outage.
      if (!signal.aborted) {
        void queryClient.invalidateQueries({ queryKey: coupleKeys.all });
      }
      throw error;
    }
  }

  return { downloadPhoto, progress, resetProgress: () => setProgress(0) };
}

/** A save continues when the caller unmounts, so the couple can move on to the next photo. */
export function useSavePhoto(photo: ExportablePhoto) {
  const { t } = useTranslation();
  const { services, sessionSignal } = useAccountScope();
  const { fileTransfer, haptics, photoLibrary } = services;
  const { downloadPhoto, progress, resetProgress } = usePhotoDownload(photo);
  const mutation = useMutation({
    mutationFn: async () => {
      if (!(await photoLibrary.requestPermission())) return 'permissionRefused';
      const uri = await downloadPhoto(sessionSignal);
      try {
        await photoLibrary.savePhoto(uri);
      } finally {
        fileTransfer.deleteTemporaryFile(uri);
      }
      haptics.playFeedback('success');
      showToast(t('gallery.save.done'));
      return 'saved';
    },
    // With a finite value, a timer polls an unmounted mutation for as long as it is pending.
    gcTime: Infinity,
    onError: () => {
      if (!sessionSignal.aborted) showToast(t('gallery.save.failed'), 'error');
    },
    onSettled: resetProgress,
  });

  return {
    savePhoto: () => mutation.mutate(),
    /** From 0 to 1 while saving. */
    progress: mutation.isPending ? progress : undefined,
    isSaved: mutation.data === 'saved',
    isPermissionRefused: mutation.data === 'permissionRefused',
    dismissRefusal: mutation.reset,
  };
}

/** Unmounting cancels the download, so the sheet never opens over another photo or screen. */
export function useSharePhoto(photo: ExportablePhoto) {
  const { t } = useTranslation();
  const { shareSheet } = useAccountScope().services;
  const { downloadPhoto, progress, resetProgress } = usePhotoDownload(photo);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async (signal: AbortSignal) =>
      shareSheet.shareFile({ uri: await downloadPhoto(signal), mimeType: 'image/jpeg' }),
    onError: (_error, signal) => {
      if (!signal.aborted) showToast(t('gallery.share.failed'), 'error');
    },
    onSettled: resetProgress,
  });

  function sharePhoto() {
    controllerRef.current = new AbortController();
    mutation.mutate(controllerRef.current.signal);
  }

  return { sharePhoto, progress: mutation.isPending ? progress : undefined };
}
