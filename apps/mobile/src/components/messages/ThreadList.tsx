import type { Thread } from '@duvak/api-types';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../hooks/use-current-time';
import type { PagedListQuery } from '../../hooks/use-paged-list';
import { PagedList } from '../PagedList';
import { ThreadCard } from './ThreadCard';

interface ThreadListProps {
  query: PagedListQuery<Thread>;
  emptyState: ReactNode;
}

export function ThreadList(props: ThreadListProps) {
  const now = useCurrentTime();
  return <PagedList {...props} renderCard={(thread) => <ThreadCard now={now} thread={thread} />} />;
}
