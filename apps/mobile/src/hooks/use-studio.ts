import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useAppScope } from '../stores/app-scope';
import { toCalendarDate } from '../utils/dates';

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

/** Returns the studio's calendar date, which decides expiry, or the device's until it has loaded. */
export function useStudioToday() {
  return useStudio().data?.today ?? toCalendarDate(new Date());
}
