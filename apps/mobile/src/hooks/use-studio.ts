import { useQuery } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useAppScope } from '../stores/app-scope';
import { addDays, countDaysBetween, toCalendarDate } from '../utils/dates';
import { useIsOffline } from './use-connection';
import { useCurrentTime } from './use-current-time';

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

/** Returns the studio's date once it has loaded. Offline, it advances with the device's calendar. */
export function useLoadedStudioToday() {
  const { data, dataUpdatedAt } = useStudio();
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  if (!data || !isOffline) return data?.today;
  const dayCount = countDaysBetween(toCalendarDate(new Date(dataUpdatedAt)), toCalendarDate(now));
  return addDays(data.today, Math.max(0, dayCount));
}

/** Returns the studio's calendar date, which decides expiry, or the device's until it has loaded. */
export function useStudioToday() {
  return useLoadedStudioToday() ?? toCalendarDate(new Date());
}
