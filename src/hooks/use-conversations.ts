import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '@/context/dependencies';
import { matchesFilter } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { getConversationsOptions } from '@/services/chat-queries';
import { listOnlineFavorites } from '@/services/chat.service';
import type { ConversationFilter, MemberSummary } from '@/services/generated/api';

/** Latest message first. A conversation with a deleted account has `member: null`. */
export function useConversations(filter: ConversationFilter = 'all') {
  const query = useInfiniteQuery(getConversationsOptions(useDependencies(), filter));
  const conversations = useMemo(
    () =>
      (query.data?.pages ?? [])
        .flatMap((page) => page.items)
        .filter((conversation) => matchesFilter(filter, conversation)),
    [query.data, filter],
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
