import type { PhotoSummary } from '@duvak/api-types';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../services/api-error';
import type { PickedImage } from '../services/device-services';
import { uploadImage } from '../services/photo-upload';
import { useAccountScope } from '../stores/account-scope';
import { showErrorToast } from '../stores/toast-store';

type ImageUploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fraction: number }
  /** `retryUpload` sends the same image again. */
  | { status: 'failed'; error: unknown; retryUpload: () => void };

export type ImageUpload = ReturnType<typeof useImageUpload>;

/**
 * Picks one image on the phone, resizes it and posts it to `path`, such as `/product-images`.
 * Another pick or an unmount aborts the upload.
 */
export function useImageUpload(path: string, onUploaded: (image: PhotoSummary) => void) {
  const { apiUrl, authHeaders: headers, services } = useAccountScope();
  const [state, setState] = useState<ImageUploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendImage(pickedImage: PickedImage) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number) => {
      if (!signal.aborted) setState({ status: 'uploading', fraction });
    };

    onProgress(0);
    try {
      const file = await services.imageResizer.resizeImage(pickedImage).catch(() => {
        throw new ApiError('image_corrupt', 422);
      });
      if (signal.aborted) return;
      const upload = { url: apiUrl + path, headers, file, onProgress, signal };
      const image = await uploadImage(services.fileTransfer, upload);
      if (signal.aborted) return;
      setState({ status: 'idle' });
      onUploaded(image);
    } catch (error) {
      if (signal.aborted) return;
      setState({ status: 'failed', error, retryUpload: () => void sendImage(pickedImage) });
    }
  }

  function pickImage() {
    services.imagePicker
      .pickImages({ isMultiple: false })
      .then(([pickedImage]) => pickedImage && sendImage(pickedImage))
      .catch(showErrorToast);
  }

  /** Aborts a running upload, or dismisses a failed one. */
  function cancelUpload() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { ...state, pickImage, cancelUpload };
}
