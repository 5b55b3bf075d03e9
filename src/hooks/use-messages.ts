import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useDependencies } from '@/context/dependencies';
import { chatKeys } from '@/services/chat-keys';
import { listMessages } from '@/services/chat.service';
import type { Message } from '@/services/generated/api';
import { catchUpHistory, loadNewestPage } from '@/services/message-history';

/** Loads the newest page once per visit, and after that only what was missed. */
function useHistory(memberId: string, conversationId: string | undefined) {
  const { apiClient, queryClient } = useDependencies();
  const hasNewestPage = useRef(false);

  async function loadHistory(id: string, signal: AbortSignal) {
    const request = { apiClient, queryClient, conversation: { id, memberId }, signal };
    const history = await (hasNewestPage.current ? catchUpHistory : loadNewestPage)(request);
    hasNewestPage.current = true;
    return history;
  }

  return useQuery({
    queryKey: chatKeys.history(memberId),
    queryFn: conversationId ? ({ signal }) => loadHistory(conversationId, signal) : skipToken,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** The pages before `firstMessage`. They load on demand and are dropped with the screen. */
function useOlderMessages(memberId: string, firstMessage: Message | undefined) {
  const { apiClient } = useDependencies();
  return useInfiniteQuery({
    queryKey: chatKeys.olderMessages(memberId, firstMessage?.id),
    queryFn: firstMessage
      ? ({ pageParam, signal }) =>
          listMessages(apiClient, firstMessage.conversationId, { before: pageParam }, signal)
      : skipToken,
    initialPageParam: firstMessage?.id,
    getNextPageParam: (page) => (page.hasMore ? page.items[0]?.id : undefined),
    enabled: false,
    gcTime: 0,
  });
}

export type Messages = ReturnType<typeof useMessages>;

/** The stored messages of a conversation, oldest first. */
export function useMessages(memberId: string, conversationId: string | undefined) {
  const query = useHistory(memberId, conversationId);
  const firstMessage = query.data?.[0];
  const olderQuery = useOlderMessages(memberId, firstMessage);
  const items = useMemo(() => {
    const olderPages = [...(olderQuery.data?.pages ?? [])].reverse();
    return [...olderPages.flatMap((page) => page.items), ...(query.data ?? [])];
  }, [olderQuery.data, query.data]);
  const hasOlder = olderQuery.data ? olderQuery.hasNextPage : (firstMessage?.sequence ?? 1) > 1;

  return {
    query,
    items,
    isLoadingOlder: olderQuery.isFetching,
    hasOlderFailed: olderQuery.isError,
    loadOlder() {
      if (hasOlder) void olderQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
