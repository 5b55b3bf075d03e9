import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { findCachedConversation } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import { getDetailOptions } from '@/services/chat-queries';
import { getConversation } from '@/services/chat.service';
import type { ConversationDetail } from '@/services/generated/api';
import { findCachedMember } from '@/services/member-cache';

/** What the lists already hold, so that a conversation opens at once, offline too. */
function buildCachedDetail(queryClient: QueryClient, memberId: string) {
  const conversation = findCachedConversation(queryClient, memberId) ?? null;
  const member = conversation ? conversation.member : findCachedMember(queryClient, memberId);
  if (member === undefined) return undefined;
  const detail: ConversationDetail = {
    member,
    conversation,
    canReceiveReply: true,
    remainingStartCount: null,
  };
  return detail;
}

/** The data is null when the member is unavailable. */
export function useConversationDetail(memberId: string) {
  const dependencies = useDependencies();
  return useQuery({
    ...getDetailOptions(dependencies, memberId),
    initialData: () => buildCachedDetail(dependencies.queryClient, memberId),
    initialDataUpdatedAt: 0,
  });
}

/** A notification names only the conversation. */
export function useConversationMemberId(conversationId: string) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: chatKeys.memberId(conversationId),
    queryFn: async () => (await getConversation(apiClient, conversationId)).memberId,
    staleTime: Infinity,
  });
}
