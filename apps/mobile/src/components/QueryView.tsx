import type { ReactNode } from 'react';

import { useIsOffline } from '../hooks/use-connection';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { SkeletonCards } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. Loaded data outlives a failed refetch. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOffline = useIsOffline();
  if (query.data !== undefined) return children(query.data);
  if (!query.error && !isOffline) return skeleton ?? <SkeletonCards />;
  return (
    <ScrollContent>
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    </ScrollContent>
  );
}
