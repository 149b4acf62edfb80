import type { Message, ThreadDetail, ThreadInput, ThreadStatus } from '@duvak/api-types';
import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { readResponse } from '../services/api-client';
import { useApi } from '../stores/account-scope';
import { badgeKeys } from './use-badges';
import { useIsOffline } from './use-connection';
import { useInvalidatingMutation } from './use-invalidating-mutation';
import { usePagedList } from './use-paged-list';

export const threadKeys = {
  all: ['threads'] as const,
  lists: ['threads', 'list'] as const,
  couple: (coupleId: string) => ['threads', 'list', 'couple', coupleId] as const,
  inbox: (status: ThreadStatus) => ['threads', 'list', 'inbox', status] as const,
  detail: (threadId: string) => ['threads', 'detail', threadId] as const,
};

export function useCoupleThreads(coupleId: string) {
  const api = useApi();
  return usePagedList(threadKeys.couple(coupleId), (query, signal) => {
    const params = { path: { coupleId }, query };
    return readResponse(api.GET('/couples/{coupleId}/threads', { params, signal }));
  });
}

export function useInboxThreads(status: ThreadStatus) {
  const api = useApi();
  return usePagedList(threadKeys.inbox(status), (page, signal) =>
    readResponse(api.GET('/threads', { params: { query: { ...page, status } }, signal })),
  );
}

export function useThread(threadId: string) {
  const api = useApi();
  return useQuery({
    queryKey: threadKeys.detail(threadId),
    queryFn: ({ signal }) =>
      readResponse(api.GET('/threads/{threadId}', { params: { path: { threadId } }, signal })),
    // Opening a thread marks all of it as read, so all of it must be shown.
    staleTime: 0,
  });
}

export function useCreateThread(coupleId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ body, idempotencyKey }: { body: ThreadInput; idempotencyKey: string }) => {
      const params = { path: { coupleId }, header: { 'Idempotency-Key': idempotencyKey } };
      return readResponse(api.POST('/couples/{coupleId}/threads', { params, body }));
    },
    onSuccess: (thread) => queryClient.setQueryData(threadKeys.detail(thread.id), thread),
    // The server may have stored a request whose response was lost.
    onSettled: () => invalidateThreads(queryClient),
  });
}

export function useCloseThread(threadId: string) {
  return useInvalidatingMutation([threadKeys.all, badgeKeys.all], (api) =>
    readResponse(api.POST('/threads/{threadId}/close', { params: { path: { threadId } } })),
  );
}

function subscribeToAppFocus(listener: () => void) {
  return focusManager.subscribe(listener);
}

/** Marks `thread` as read when it becomes visible, and again for each message while it is. */
export function useMarkThreadRead({ id: threadId, messages }: ThreadDetail) {
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { mutate: markRead } = useInvalidatingMutation([threadKeys.lists, badgeKeys.all], (api) =>
    readResponse(api.POST('/threads/{threadId}/read', { params: { path: { threadId } } })),
  );

  const shouldMarkRead = isAppFocused && isScreenFocused && !isOffline;
  useEffect(() => {
    if (shouldMarkRead) markRead();
  }, [shouldMarkRead, messages.length, markRead]);
}

export function cacheSentMessage(queryClient: QueryClient, message: Message) {
  queryClient.setQueryData<ThreadDetail>(threadKeys.detail(message.threadId), (thread) => {
    if (!thread || thread.messages.some(({ id }) => id === message.id)) return thread;
    return { ...thread, messages: [...thread.messages, message] };
  });
}

export function invalidateThreads(queryClient: QueryClient) {
  void queryClient.invalidateQueries({ queryKey: threadKeys.all });
  void queryClient.invalidateQueries({ queryKey: badgeKeys.all });
}
