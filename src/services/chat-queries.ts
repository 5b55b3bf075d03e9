import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import type { CachedDetail } from './chat-cache';
import { chatKeys } from './chat-keys';
import { getConversationDetail, listConversations } from './chat.service';
import type { Conversation, ConversationFilter, Message } from './generated/api';
import { findLastContiguous, getCachedHistory, loadNewestPage } from './message-history';
import { cursorPaging } from './paging';
import { markMemberUnavailable } from './relationship-cache';
import { hasErrorCode } from './request-error';

/** These two bound what is stored for offline reading. */
const OFFLINE_CONVERSATION_COUNT = 10;
const OFFLINE_MESSAGE_COUNT = 50;

interface ChatServices {
  apiClient: ApiClient;
  queryClient: QueryClient;
}

export function getConversationsOptions({ apiClient }: ChatServices, filter: ConversationFilter) {
  return infiniteQueryOptions({
    queryKey: chatKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      listConversations(apiClient, { filter, cursor: pageParam }, signal),
    ...cursorPaging,
    meta: { isPersisted: true },
  });
}

export function getDetailOptions({ apiClient, queryClient }: ChatServices, memberId: string) {
  return queryOptions({
    queryKey: chatKeys.detail(memberId),
    // An error would leave the cached member on screen, so "unavailable" is stored as data.
    queryFn: ({ signal }): Promise<CachedDetail> =>
      getConversationDetail(apiClient, memberId, signal).catch((error: unknown) => {
        if (!hasErrorCode(error, 'member_unavailable')) throw error;
        markMemberUnavailable(queryClient, memberId);
        return null;
      }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

function isClosed(queryClient: QueryClient, memberId: string): boolean {
  const query = queryClient.getQueryCache().find({ queryKey: chatKeys.history(memberId) });
  return !query?.getObserversCount();
}

async function storeForOfflineReading(services: ChatServices, conversation: Conversation) {
  const { queryClient } = services;
  const { memberId, lastMessage } = conversation;
  if (!isClosed(queryClient, memberId)) return;
  const queryKey = chatKeys.history(memberId);
  queryClient.setQueryData<Message[]>(queryKey, (history) =>
    history?.slice(-OFFLINE_MESSAGE_COUNT),
  );
  if (findLastContiguous(getCachedHistory(queryClient, memberId))?.id === lastMessage?.id) return;
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: ({ signal }) => loadNewestPage({ ...services, conversation, signal }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/**
 * Runs after each connection: reloads what is on screen, stores the recent conversations, and drops
 * the others, including any that was hidden while the device was offline.
 */
export async function synchronizeChats(services: ChatServices): Promise<void> {
  const { queryClient } = services;
  void queryClient.invalidateQueries({ queryKey: chatKeys.all });
  const list = await queryClient.fetchInfiniteQuery(getConversationsOptions(services, 'all'));
  const recentConversations = list.pages[0]?.items.slice(0, OFFLINE_CONVERSATION_COUNT) ?? [];

  for (const queryKey of [chatKeys.histories, chatKeys.details]) {
    queryClient.removeQueries({
      queryKey,
      predicate: (query) =>
        query.getObserversCount() === 0 &&
        !recentConversations.some(({ memberId }) => query.queryKey.includes(memberId)),
    });
  }
  for (const conversation of recentConversations) {
    await storeForOfflineReading(services, conversation);
  }
}
