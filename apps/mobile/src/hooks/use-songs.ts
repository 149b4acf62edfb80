import type { Song, SongInput, SongList } from '@duvak/api-types';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';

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
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SongInput) =>
      readResponse(
        songId
          ? api.PUT('/songs/{songId}', { params: { path: { songId } }, body })
          : api.POST('/couples/{coupleId}/songs', { params: { path: { coupleId } }, body }),
      ),
    onSuccess: (song) =>
      updateCachedSongs(queryClient, coupleId, (songs) =>
        [...songs.filter(({ id }) => id !== song.id), song].sort((a, b) => a.order - b.order),
      ),
    onSettled: () => refetchSongs(queryClient, coupleId),
  });
}

export function useDeleteSong(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (songId: string) =>
      readResponse(api.DELETE('/songs/{songId}', { params: { path: { songId } } })),
    onSuccess: (_, songId) =>
      updateCachedSongs(queryClient, coupleId, (songs) => songs.filter(({ id }) => id !== songId)),
    onSettled: () => refetchSongs(queryClient, coupleId),
  });
}

function updateCachedSongs(
  queryClient: QueryClient,
  coupleId: string,
  updateSongs: (songs: Song[]) => Song[],
) {
  queryClient.setQueryData<SongList>(
    songKeys.list(coupleId),
    (list) => list && { ...list, items: updateSongs(list.items) },
  );
}

/** The partner's phone can have changed the list, and staff can have locked it. */
function refetchSongs(queryClient: QueryClient, coupleId: string) {
  void queryClient.invalidateQueries({ queryKey: songKeys.list(coupleId) });
}
