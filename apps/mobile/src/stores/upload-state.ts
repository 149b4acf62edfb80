import { createStore } from 'zustand';

import type { UploadFile } from '../utils/upload-files';

export type UploadActivity = 'picking' | 'uploading' | 'publishing' | 'discarding';

export interface BatchFile extends UploadFile {
  /** Fixed when the file is picked. It can be `NO_SCENE`. */
  scene: string;
}

/** What this phone knows about one couple's upload. `Couple.openBatch` is the server's view. */
export interface CoupleUpload {
  /** Undefined while idle. Activities of one couple never overlap. */
  activity?: UploadActivity;
  files: readonly BatchFile[];
  /** The open batch that received `files`. */
  batchId?: string;
  /** Set once `files` are published. */
  publishedCount?: number;
  publishError?: unknown;
}

interface UploadState {
  uploads: Record<string, CoupleUpload>;
  /** The sent fraction of each file in transfer, apart from `uploads` so that lists ignore it. */
  progressByFileId: Record<number, number>;
}

const EMPTY_UPLOAD: CoupleUpload = { files: [] };

export function selectUpload(state: UploadState, coupleId: string) {
  return state.uploads[coupleId] ?? EMPTY_UPLOAD;
}

/** The store of all uploads, with its state transitions. It makes no requests. */
export function createUploadState() {
  const store = createStore<UploadState>(() => ({ uploads: {}, progressByFileId: {} }));

  function getUpload(coupleId: string) {
    return selectUpload(store.getState(), coupleId);
  }

  function setUpload(coupleId: string, upload: CoupleUpload) {
    store.setState(({ uploads }) => ({ uploads: { ...uploads, [coupleId]: upload } }));
  }

  function updateUpload(coupleId: string, changes: Partial<CoupleUpload>) {
    setUpload(coupleId, { ...getUpload(coupleId), ...changes });
  }

  function updateFiles(
    coupleId: string,
    isMatch: (file: UploadFile) => boolean,
    { status, error }: Pick<UploadFile, 'status' | 'error'>,
  ) {
    const files = getUpload(coupleId).files.map((file) =>
      isMatch(file) ? { ...file, status, error } : file,
    );
    updateUpload(coupleId, { files });
  }

  /** An undefined `fraction` removes the entry. */
  function setProgress(fileId: number, fraction: number | undefined) {
    const { [fileId]: _previous, ...others } = store.getState().progressByFileId;
    store.setState({
      progressByFileId: fraction === undefined ? others : { ...others, [fileId]: fraction },
    });
  }

  return { store, getUpload, setUpload, updateUpload, updateFiles, setProgress };
}
