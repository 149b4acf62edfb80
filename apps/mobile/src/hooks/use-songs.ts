import type { SongInput } from '@duvak/api-types';
import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { useInvalidatingMutation } from './use-invalidating-mutation';

export const songKeys = {
  list: (coupleId: string) => ['songs', coupleId] as const,
};

export function useSongs(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: songKeys.list(coupleId),
    queryFn: ({ signal }) =>
      readResponse(
        api.GET('/couples/{coupleId}/songs', { params: { path: { coupleId } }, signal }),
      ),
  });
}

/** Replaces the song `songId`, or adds a song if it is undefined. */
export function useSaveSong(coupleId: string, songId: string | undefined) {
  return useInvalidatingMutation([songKeys.list(coupleId)], (api, body: SongInput) =>
    readResponse(
      songId
        ? api.PUT('/songs/{songId}', { params: { path: { songId } }, body })
        : api.POST('/couples/{coupleId}/songs', { params: { path: { coupleId } }, body }),
    ),
  );
}

export function useDeleteSong(coupleId: string) {
  return useInvalidatingMutation([songKeys.list(coupleId)], (api, songId: string) =>
    readResponse(api.DELETE('/songs/{songId}', { params: { path: { songId } } })),
  );
}
