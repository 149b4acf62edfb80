import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';

export const guideNoteKeys = {
  list: ['guideNotes'] as const,
};

export function useGuideNotes() {
  const api = useApi();
  return useQuery({
    queryKey: guideNoteKeys.list,
    queryFn: ({ signal }) => readResponse(api.GET('/guide-notes', { signal })),
    select: (list) => list.items,
  });
}
