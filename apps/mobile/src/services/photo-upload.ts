import type { UploadResults } from '@duvak/api-types';

import { ApiError, createNetworkError, createResponseError } from './api-error';
import type { FileTransfer, FileUpload } from './device-services';

interface PhotoUpload extends Omit<FileUpload, 'url' | 'fieldName'> {
  apiUrl: string;
  batchId: string;
}

/** Sends one file to a batch. Rejects with an `ApiError` unless the server holds the photo. */
export async function uploadPhoto(
  fileTransfer: FileTransfer,
  { apiUrl, batchId, ...upload }: PhotoUpload,
) {
  const url = `${apiUrl}/photo-batches/${batchId}/photos`;
  const { status, body } = await fileTransfer
    .uploadFile({ ...upload, url, fieldName: 'files' })
    .catch(() => {
      throw createNetworkError();
    });

  const json = parseJson(body);
  const result = (json as Partial<UploadResults> | null)?.results?.[0];
  if (!result) throw createResponseError(status, json);
  if (result.uploadStatus === 'rejected') {
    throw new ApiError(result.errorCode ?? 'internal_error', status);
  }
  return result.uploadStatus;
}

/** Returns null for a body that is not JSON, such as the error page of a proxy. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
