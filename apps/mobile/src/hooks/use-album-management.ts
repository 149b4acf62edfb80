import type { AlbumOptionInput } from '@duvak/api-types';

import { readResponse } from '../services/api-client';
import { albumKeys } from './use-album';
import { coupleKeys } from './use-couples';
import { useInvalidatingMutation } from './use-invalidating-mutation';

/** Creates an option if `optionId` is undefined. Designs embed options, so they are refetched. */
export function useSaveAlbumOption(optionId: string | undefined) {
  return useInvalidatingMutation([albumKeys.all], (api, body: AlbumOptionInput) =>
    readResponse(
      optionId
        ? api.PUT('/album-options/{optionId}', { params: { path: { optionId } }, body })
        : api.POST('/album-options', { body }),
    ),
  );
}

/** Takes the `version` that staff reviewed. The server refuses any other. */
export function useAcceptAlbumDesign(coupleId: string) {
  const params = { path: { coupleId } };
  return useInvalidatingMutation(listDesignKeys(coupleId), (api, version: number) =>
    readResponse(
      api.POST('/couples/{coupleId}/album-design/accept', { params, body: { version } }),
    ),
  );
}

export function useReopenAlbumDesign(coupleId: string) {
  const params = { path: { coupleId } };
  return useInvalidatingMutation(listDesignKeys(coupleId), (api) =>
    readResponse(api.POST('/couples/{coupleId}/album-design/reopen', { params })),
  );
}

function listDesignKeys(coupleId: string) {
  return [albumKeys.design(coupleId), coupleKeys.detail(coupleId), coupleKeys.lists];
}
