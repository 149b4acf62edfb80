import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';

export const coupleKeys = {
  all: ['couples'] as const,
  lists: ['couples', 'list'] as const,
  detail: (coupleId: string) => ['couples', 'detail', coupleId] as const,
};

export function useCouple(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: coupleKeys.detail(coupleId),
    queryFn: ({ signal }) =>
      readResponse(api.GET('/couples/{coupleId}', { params: { path: { coupleId } }, signal })),
  });
}
