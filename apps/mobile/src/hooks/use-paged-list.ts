import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

const PAGE_SIZE = 30;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedListQuery<Item extends { id: string }> = ReturnType<typeof usePagedList<Item>>;

/** A cursor-paged list. Its `data` holds the items of the loaded pages. */
export function usePagedList<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (page: { cursor?: string; limit: number }, signal: AbortSignal) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) => fetchPage({ cursor, limit: PAGE_SIZE }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listUniqueItems<Item>,
  });
}

/** An item that moves in the order between two requests can be on both pages. */
function listUniqueItems<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
