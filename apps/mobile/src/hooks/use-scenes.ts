import type { MovePhotosInput, RenameSceneInput } from '@duvak/api-types';
import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { photoKeys } from './use-photos';

export const sceneKeys = {
  list: (coupleId: string) => [...photoKeys.couple(coupleId), 'scenes'] as const,
};

/** Loads a couple's scenes in gallery order. For staff they include the open batch. */
export function useScenes(coupleId: string, isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: sceneKeys.list(coupleId),
    queryFn: ({ signal }) =>
      readResponse(
        api.GET('/couples/{coupleId}/scenes', { params: { path: { coupleId } }, signal }),
      ),
    select: (list) => list.items,
    enabled: isEnabled,
    // An upload to the open batch adds a scene without a live event.
    staleTime: 0,
  });
}

export function useMovePhotos(coupleId: string) {
  const params = { path: { coupleId } };
  return useInvalidatingMutation([photoKeys.couple(coupleId)], (api, body: MovePhotosInput) =>
    readResponse(api.POST('/couples/{coupleId}/photos/move', { params, body })),
  );
}

export function useRenameScene(coupleId: string) {
  const params = { path: { coupleId } };
  return useInvalidatingMutation([photoKeys.couple(coupleId)], (api, body: RenameSceneInput) =>
    readResponse(api.POST('/couples/{coupleId}/scenes/rename', { params, body })),
  );
}
