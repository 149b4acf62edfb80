import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';

export const badgeKeys = {
  all: ['badges'] as const,
};

/** The counts on the tabs and the bell. They come from the server, so they need no push. */
export function useBadges() {
  const api = useApi();
  return useQuery({
    queryKey: badgeKeys.all,
    queryFn: ({ signal }) => readResponse(api.GET('/badges', { signal })),
  });
}
