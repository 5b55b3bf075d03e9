import type { StaticScreenProps } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { ConversationBody } from '@/components/chat/ConversationBody';
import { ConversationHeader } from '@/components/chat/ConversationHeader';
import { UnavailableConversation } from '@/components/chat/UnavailableConversation';
import { StackHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { BubblesSkeleton } from '@/components/skeleton/BubblesSkeleton';
import { useConversationDetail, useConversationMemberId } from '@/hooks/use-conversation-detail';
import { hasErrorCode } from '@/services/request-error';

function ConversationFallback({ query }: { query: UseQueryResult }) {
  return (
    <>
      <StackHeader />
      <QueryFallback query={query} skeleton={<BubblesSkeleton />} />
    </>
  );
}

function ConversationByMember({ memberId }: { memberId: string }) {
  const query = useConversationDetail(memberId);
  if (query.data === null) return <UnavailableConversation memberId={memberId} />;
  if (query.data === undefined) {
    return <ConversationFallback query={query} />;
  }
  return (
    <>
      <ConversationHeader memberId={memberId} detail={query.data} />
      <ConversationBody memberId={memberId} detail={query.data} detailQuery={query} />
    </>
  );
}

function ConversationById({ conversationId }: { conversationId: string }) {
  const query = useConversationMemberId(conversationId);
  if (query.data) return <ConversationByMember key={query.data} memberId={query.data} />;
  if (hasErrorCode(query.error, 'member_unavailable')) return <UnavailableConversation />;
  return <ConversationFallback query={query} />;
}

export function ConversationScreen({
  route: { params },
}: StaticScreenProps<{ memberId: string } | { conversationId: string }>) {
  return (
    <Screen>
      {'memberId' in params ? (
        <ConversationByMember key={params.memberId} memberId={params.memberId} />
      ) : (
        <ConversationById conversationId={params.conversationId} />
      )}
    </Screen>
  );
}
