import { useStore } from 'zustand';

import { useAccountScope } from '../stores/account-scope';
import { selectUpload } from '../stores/upload-state';
import { getUploadStore } from '../stores/upload-store';
import { isPending } from '../utils/upload-files';

export function useUploadStore() {
  return getUploadStore(useAccountScope());
}

/** Changes when a file starts or ends, and not on progress events. */
export function useUpload(coupleId: string) {
  return useStore(useUploadStore().store, (state) => selectUpload(state, coupleId));
}

export function useIsUploading(coupleId: string) {
  return useStore(
    useUploadStore().store,
    (state) => selectUpload(state, coupleId).activity === 'uploading',
  );
}

/** Returns the sent fraction of one file, from 0 to 1. */
export function useFileProgress(fileId: number) {
  return useStore(useUploadStore().store, (state) => state.progressByFileId[fileId] ?? 0);
}

/** Returns the processed fraction of all files, in whole percent steps to limit renders. */
export function useOverallProgress(coupleId: string) {
  return useStore(useUploadStore().store, (state) => {
    const { files } = selectUpload(state, coupleId);
    const processedCount = files.reduce(
      (sum, file) => sum + (isPending(file) ? (state.progressByFileId[file.id] ?? 0) : 1),
      0,
    );
    return Math.floor((processedCount / Math.max(files.length, 1)) * 100) / 100;
  });
}
