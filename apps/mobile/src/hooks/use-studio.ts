import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useAppScope } from '../stores/app-scope';

export const studioKeys = {
  all: ['studio'] as const,
};

export function useStudio() {
  const { publicApi } = useAppScope();
  return useQuery({
    queryKey: studioKeys.all,
    queryFn: ({ signal }) => readResponse(publicApi.GET('/studio', { signal })),
  });
}
