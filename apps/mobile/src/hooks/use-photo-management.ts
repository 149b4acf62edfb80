import { useState } from 'react';

import { readResponse } from '../services/api-client';
import type { PickedImage } from '../services/device-services';
import { uploadImage } from '../services/photo-upload';
import { useAccountScope } from '../stores/account-scope';
import { coupleKeys } from './use-couples';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { photoKeys } from './use-photos';
import { selectionKeys } from './use-selection';

export function useDeletePhotos(coupleId: string) {
  const params = { path: { coupleId } };
  return useInvalidatingMutation(
    [photoKeys.couple(coupleId), selectionKeys.detail(coupleId), coupleKeys.all],
    (api, photoIds: string[]) =>
      readResponse(api.POST('/couples/{coupleId}/photos/delete', { params, body: { photoIds } })),
  );
}

interface Replacement {
  file: PickedImage;
  controller: AbortController;
}

/** Sends `file` unresized, because it becomes the photo's original. `fraction` is the progress. */
export function useReplacePhoto(coupleId: string, photoId: string) {
  const { apiUrl, authHeaders: headers, services } = useAccountScope();
  const [fraction, setFraction] = useState(0);
  const mutation = useInvalidatingMutation(
    [photoKeys.couple(coupleId), coupleKeys.all],
    (_, { file, controller: { signal } }: Replacement) => {
      setFraction(0);
      const url = `${apiUrl}/photos/${photoId}/replace`;
      const upload = { url, headers, file, signal, onProgress: setFraction };
      return uploadImage(services.fileTransfer, upload).finally(() =>
        services.imagePicker.releaseImage(file),
      );
    },
  );
  return { ...mutation, fraction };
}
