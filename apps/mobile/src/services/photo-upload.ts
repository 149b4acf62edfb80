import type { PhotoSummary, UploadResults } from '@duvak/api-types';

import { ApiError, createNetworkError, createResponseError } from './api-error';
import type { FileTransfer, FileUpload } from './device-services';

type ImageUpload = Omit<FileUpload, 'fieldName'>;

interface PhotoUpload extends Omit<ImageUpload, 'url'> {
  apiUrl: string;
  batchId: string;
  scene: string;
}

/** Sends one file to a batch. Rejects with an `ApiError` unless the server holds the photo. */
export async function uploadPhoto(
  fileTransfer: FileTransfer,
  { apiUrl, batchId, scene, ...upload }: PhotoUpload,
) {
  const query = scene ? `?scene=${encodeURIComponent(scene)}` : '';
  const url = `${apiUrl}/photo-batches/${batchId}/photos${query}`;
  const { status, json } = await postFile<UploadResults>(fileTransfer, { ...upload, url });
  const result = json?.results?.[0];
  if (!result) throw createResponseError(status, json);
  if (result.uploadStatus === 'rejected') {
    throw new ApiError(result.errorCode ?? 'internal_error', status);
  }
  return result.uploadStatus;
}

/** Sends one file to a route that responds with the stored image. Rejects with an `ApiError`. */
export async function uploadImage(fileTransfer: FileTransfer, upload: ImageUpload) {
  const { status, json } = await postFile<PhotoSummary>(fileTransfer, upload);
  if (!json?.thumbUrl) throw createResponseError(status, json);
  return json as PhotoSummary;
}

async function postFile<Body>(fileTransfer: FileTransfer, upload: ImageUpload) {
  const { status, body } = await fileTransfer
    .uploadFile({ ...upload, fieldName: 'files' })
    .catch(() => {
      throw createNetworkError();
    });
  return { status, json: parseJson(body) as Partial<Body> | null };
}

/** Returns null for a body that is not JSON, such as the error page of a proxy. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
