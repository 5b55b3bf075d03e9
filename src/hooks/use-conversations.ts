import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { ApiClient } from '@/services/api-client';
import { chatKeys } from '@/services/chat-keys';
import { listConversations, listOnlineFavorites } from '@/services/chat.service';
import type { ConversationFilter, MemberSummary } from '@/services/generated/api';

export function getConversationsOptions(apiClient: ApiClient, filter: ConversationFilter) {
  return infiniteQueryOptions({
    queryKey: chatKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      listConversations(apiClient, { filter, cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: true },
  });
}

/** Latest message first. A conversation with a deleted account has `member: null`. */
export function useConversations(filter: ConversationFilter = 'all') {
  const { apiClient } = useDependencies();
  const query = useInfiniteQuery(getConversationsOptions(apiClient, filter));
  const conversations = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );
  return { query, conversations };
}

export function useOnlineFavorites(): MemberSummary[] {
  const { apiClient } = useDependencies();
  const { data } = useQuery({
    queryKey: chatKeys.onlineFavorites,
    queryFn: ({ signal }) => listOnlineFavorites(apiClient, signal),
  });
  return data?.items.filter((member) => member.isFavorite) ?? [];
}
