import type { Couple, CoupleInput, CouplePage, CoupleUpdateInput } from '@duvak/api-types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { readResponse, type ApiClient } from '../services/api-client';
import { useApi } from '../stores/account-scope';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;

export const coupleKeys = {
  all: ['couples'] as const,
  lists: ['couples', 'list'] as const,
  list: (search: string) => ['couples', 'list', search] as const,
  detail: (coupleId: string) => ['couples', 'detail', coupleId] as const,
};

/**
 * Keeps the results of the previous `search` until the new ones arrive. Without a search, the first
 * page also holds every couple with pending actions.
 */
export function useCouples(search: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: coupleKeys.list(search),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { search, cursor, limit: PAGE_SIZE };
      const [page, pendingCouples] = await Promise.all([
        readResponse(api.GET('/couples', { params: { query }, signal })),
        cursor || search ? [] : listPendingCouples(api, signal),
      ]);
      return { ...page, items: [...pendingCouples, ...page.items], search };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}

async function listPendingCouples(api: ApiClient, signal: AbortSignal) {
  const query = { hasPendingActions: true, limit: MAX_PAGE_SIZE };
  return (await readResponse(api.GET('/couples', { params: { query }, signal }))).items;
}

/** `search` is the text that produced `couples`, which lags behind the field while a search loads. */
function mergePages({ pages }: InfiniteData<CouplePage & { search: string }>) {
  const couples = pages.flatMap((page) => page.items);
  const couplesById = new Map(couples.map((couple) => [couple.id, couple]));
  return { couples: [...couplesById.values()], search: pages[0]?.search ?? '' };
}

export function useCouple(coupleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: coupleKeys.detail(coupleId),
    queryFn: ({ signal }) =>
      readResponse(api.GET('/couples/{coupleId}', { params: { path: { coupleId } }, signal })),
  });
}

/** Returns a function that caches a listed couple, so that its screen opens without a skeleton. */
export function useSeedCouple() {
  const queryClient = useQueryClient();
  // `updatedAt: 0` marks the entry stale, so the screen still fetches the current state.
  return (couple: Couple) =>
    queryClient.setQueryData(coupleKeys.detail(couple.id), couple, { updatedAt: 0 });
}

export function useCreateCouple() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CoupleInput) => readResponse(api.POST('/couples', { body })),
    onSuccess: ({ couple }) => cacheChangedCouple(queryClient, couple),
  });
}

export function useUpdateCouple(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CoupleUpdateInput) =>
      readResponse(api.PUT('/couples/{coupleId}', { params: { path: { coupleId } }, body })),
    onSuccess: (couple) => cacheChangedCouple(queryClient, couple),
  });
}

export function useSetCover(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { coupleId } };
  return useMutation({
    mutationFn: (photoId: string) =>
      readResponse(api.PUT('/couples/{coupleId}/cover', { params, body: { photoId } })),
    onSuccess: (couple) => cacheChangedCouple(queryClient, couple),
  });
}

/** Sends a new password and signs the couple out. The query cache never holds the password. */
export function useResetCredentials(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readResponse(api.POST('/couples/{coupleId}/credentials', { params: { path: { coupleId } } })),
    onSuccess: ({ couple }) => cacheChangedCouple(queryClient, couple),
  });
}

export function cacheChangedCouple(queryClient: QueryClient, couple: Couple) {
  queryClient.setQueryData(coupleKeys.detail(couple.id), couple);
  void queryClient.invalidateQueries({ queryKey: coupleKeys.lists });
}
