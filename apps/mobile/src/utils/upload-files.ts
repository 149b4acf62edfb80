import type { PickedImage } from '../services/device-services';

export type UploadFileStatus =
  'queued' | 'uploading' | 'created' | 'duplicate' | 'failed' | 'cancelled';

export interface UploadFile {
  /** Unique in the session; filenames are not. */
  id: number;
  image: PickedImage;
  status: UploadFileStatus;
  /** The cause, if `status` is `failed`. */
  error?: unknown;
}

export function isPending({ status }: UploadFile) {
  return status === 'queued' || status === 'uploading';
}

/** True if the file has to be sent again to reach the server. */
export function isRetryable({ status }: UploadFile) {
  return status === 'failed' || status === 'cancelled';
}

export function countByStatus(files: readonly UploadFile[]) {
  const counts = { queued: 0, uploading: 0, created: 0, duplicate: 0, failed: 0, cancelled: 0 };
  for (const { status } of files) counts[status] += 1;
  return counts;
}
