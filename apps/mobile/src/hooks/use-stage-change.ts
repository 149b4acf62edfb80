import type { StageInput } from '@duvak/api-types';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { cacheChangedCouple } from './use-couples';
import { songKeys } from './use-songs';

export function useChangeStage(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StageInput) =>
      readResponse(api.PUT('/couples/{coupleId}/stage', { params: { path: { coupleId } }, body })),
    onSuccess: (couple) => {
      cacheChangedCouple(queryClient, couple);
      // The stage decides whether the songs are locked.
      void queryClient.invalidateQueries({ queryKey: songKeys.list(coupleId) });
    },
  });
}
