import type { AlbumDesign, AlbumDesignInput, AlbumDesignResult } from '@duvak/api-types';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { coupleKeys } from './use-couples';

export const albumKeys = {
  all: ['album'] as const,
  options: ['album', 'options'] as const,
  design: (coupleId: string) => ['album', 'design', coupleId] as const,
};

/** Couples receive only the active options. */
export function useAlbumOptions() {
  const api = useApi();
  return useQuery({
    queryKey: albumKeys.options,
    queryFn: ({ signal }) => readResponse(api.GET('/album-options', { signal })),
    select: (list) => list.items,
  });
}

/** `data.design` is undefined until the couple saves a design. */
export function useAlbumDesign(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: albumKeys.design(coupleId),
    queryFn: ({ signal }) =>
      readResponse(
        api.GET('/couples/{coupleId}/album-design', { params: { path: { coupleId } }, signal }),
      ),
  });
}

/** Saves the design, and then sends it to the studio if `shouldSubmit` is true. */
export function useSaveAlbumDesign(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { coupleId } };
  return useMutation({
    mutationFn: async (request: { input: AlbumDesignInput; shouldSubmit: boolean }) => {
      const design = await readResponse(
        api.PUT('/couples/{coupleId}/album-design', { params, body: request.input }),
      );
      if (!request.shouldSubmit) return design;
      return readResponse(api.POST('/couples/{coupleId}/album-design/submit', { params }));
    },
    onSuccess: (design) => cacheAlbumDesign(queryClient, coupleId, design),
    // Staff can have accepted the design or deactivated an option.
    onError: () => void queryClient.invalidateQueries({ queryKey: albumKeys.all }),
  });
}

/** Stores a changed design, and refetches the couple, which repeats its status. */
function cacheAlbumDesign(queryClient: QueryClient, coupleId: string, design: AlbumDesign) {
  queryClient.setQueryData<AlbumDesignResult>(albumKeys.design(coupleId), { design });
  void queryClient.invalidateQueries({ queryKey: coupleKeys.all });
}
