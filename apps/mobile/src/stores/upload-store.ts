import type { Couple } from '@duvak/api-types';
import { t } from 'i18next';

import { coupleKeys } from '../hooks/use-couples';
import { photoKeys } from '../hooks/use-photos';
import { selectionKeys } from '../hooks/use-selection';
import { readResponse } from '../services/api-client';
import { hasErrorCode } from '../services/api-error';
import { uploadPhoto } from '../services/photo-upload';
import { isPending, isRetryable, type UploadFile } from '../utils/upload-files';
import { createPerSession, type AccountScope } from './account-scope';
import { showErrorToast, showToast } from './toast-store';
import { createUploadState, type BatchFile, type UploadActivity } from './upload-state';

/** Per couple. It bounds memory and leaves bandwidth for the rest of the app. */
export const MAX_CONCURRENT_UPLOADS = 3;

/** Uploads outlive their screen and stop with the session. */
export const getUploadStore = createPerSession(createUploadStore);

function createUploadStore(scope: AccountScope) {
  const { api, apiUrl, authHeaders, queryClient, services, sessionSignal } = scope;
  const { store, getUpload, setUpload, updateUpload, updateFiles, setProgress } =
    createUploadState();
  const abortControllers = new Map<string, AbortController>();
  let nextFileId = 0;

  sessionSignal.addEventListener('abort', () => {
    abortControllers.forEach((controller) => controller.abort());
  });

  /** Does nothing while the couple has another activity, so a double tap starts one. */
  async function runActivity(coupleId: string, activity: UploadActivity, run: () => Promise<void>) {
    if (getUpload(coupleId).activity) return;
    updateUpload(coupleId, { activity });
    await services.wakeLock.runAwake(run).catch(showErrorToast);
    updateUpload(coupleId, { activity: undefined });
  }

  async function pickAndUpload(coupleId: string, scene: string) {
    const images = await services.imagePicker.pickImages({ isMultiple: true });
    if (images.length === 0 || sessionSignal.aborted) return;

    const { files, batchId, publishedCount } = getUpload(coupleId);
    const earlierFiles = publishedCount === undefined ? files : [];
    const newFiles = images.map((image): BatchFile => ({
      id: nextFileId++,
      image,
      scene,
      status: 'queued',
    }));
    setUpload(coupleId, { activity: 'uploading', batchId, files: [...earlierFiles, ...newFiles] });
    await uploadAndPublish(coupleId);
  }

  /** Sends the queued files, and publishes the batch if no file is left out. */
  async function uploadAndPublish(coupleId: string) {
    const controller = new AbortController();
    abortControllers.set(coupleId, controller);
    await uploadQueuedFiles(coupleId, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) updateFiles(coupleId, isPending, { status: 'failed', error });
    });
    abortControllers.delete(coupleId);
    updateFiles(coupleId, isPending, { status: 'cancelled' });
    if (sessionSignal.aborted) return;

    const { files, batchId } = getUpload(coupleId);
    const retryableCount = files.filter(isRetryable).length;
    if (batchId && retryableCount === 0 && !controller.signal.aborted) {
      return publishBatch(coupleId, batchId);
    }
    if (!controller.signal.aborted) {
      showToast(t('upload.notUploaded', { count: retryableCount }), 'warning');
    }
    void queryClient.invalidateQueries({ queryKey: coupleKeys.all });
  }

  async function uploadQueuedFiles(coupleId: string, signal: AbortSignal) {
    // Requested on every run, because another phone can have closed the previous batch.
    const { id: batchId } = await readResponse(
      api.POST('/couples/{coupleId}/photo-batches', { params: { path: { coupleId } }, signal }),
    );
    updateUpload(coupleId, { batchId });

    const queue = getUpload(coupleId).files.filter(isPending);
    async function runWorker() {
      for (let file = queue.shift(); file && !signal.aborted; file = queue.shift()) {
        await uploadFile(coupleId, batchId, file, signal);
      }
    }
    await Promise.all(Array.from({ length: MAX_CONCURRENT_UPLOADS }, runWorker));
  }

  async function uploadFile(
    coupleId: string,
    batchId: string,
    file: BatchFile,
    signal: AbortSignal,
  ) {
    const isThisFile = ({ id }: UploadFile) => id === file.id;
    updateFiles(coupleId, isThisFile, { status: 'uploading' });
    try {
      const status = await uploadPhoto(services.fileTransfer, {
        apiUrl,
        batchId,
        scene: file.scene,
        headers: authHeaders,
        file: file.image,
        onProgress: (fraction) => setProgress(file.id, fraction),
        signal,
      });
      updateFiles(coupleId, isThisFile, { status });
      services.imagePicker.releaseImage(file.image);
    } catch (error) {
      if (!signal.aborted) updateFiles(coupleId, isThisFile, { status: 'failed', error });
    }
    setProgress(file.id, undefined);
  }

  async function publishBatch(coupleId: string, batchId: string) {
    updateUpload(coupleId, { activity: 'publishing', publishError: undefined });
    try {
      const { photoCount } = await readResponse(
        api.POST('/photo-batches/{batchId}/publish', { params: { path: { batchId } } }),
      );
      if (sessionSignal.aborted) return;
      updateUpload(coupleId, { batchId: undefined, publishedCount: photoCount });
      refreshAfterBatchClosed(coupleId);
      showToast(t('upload.published', { count: photoCount }));
    } catch (publishError) {
      if (sessionSignal.aborted) return;
      updateUpload(coupleId, { publishError });
      showErrorToast(publishError);
      void queryClient.invalidateQueries({ queryKey: coupleKeys.all });
    }
  }

  async function discardBatch(coupleId: string, batchId: string | undefined) {
    try {
      if (batchId) {
        await readResponse(
          api.DELETE('/photo-batches/{batchId}', { params: { path: { batchId } } }),
        );
      }
      showToast(t('upload.discarded'));
    } catch (error) {
      // With these codes, another phone has already closed the batch.
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'batch_published')) throw error;
      showToast(t('upload.alreadyClosed'), 'warning');
    }
    const unsentFiles = getUpload(coupleId).files.filter(isRetryable);
    setUpload(coupleId, { files: [] });
    unsentFiles.forEach(({ image }) => services.imagePicker.releaseImage(image));
    refreshAfterBatchClosed(coupleId);
  }

  function refreshAfterBatchClosed(coupleId: string) {
    queryClient.setQueryData<Couple>(
      coupleKeys.detail(coupleId),
      (couple) => couple && { ...couple, openBatch: undefined },
    );
    const queryKeys = [coupleKeys.all, photoKeys.couple(coupleId), selectionKeys.detail(coupleId)];
    queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  }

  return {
    store,
    addPhotos: (coupleId: string, scene: string) =>
      runActivity(coupleId, 'picking', () => pickAndUpload(coupleId, scene)),
    retryFiles: (coupleId: string) =>
      runActivity(coupleId, 'uploading', () => {
        updateFiles(coupleId, isRetryable, { status: 'queued' });
        return uploadAndPublish(coupleId);
      }),
    cancelUpload: (coupleId: string) => abortControllers.get(coupleId)?.abort(),
    publishUpload: (coupleId: string, batchId: string) =>
      runActivity(coupleId, 'publishing', () => publishBatch(coupleId, batchId)),
    /** `batchId` is undefined if no request reached the server. */
    discardUpload: (coupleId: string, batchId: string | undefined) =>
      runActivity(coupleId, 'discarding', () => discardBatch(coupleId, batchId)),
  };
}
