import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatsEmptyState } from '@/components/chat/ChatsEmptyState';
import { ConversationRow, UnsentConversationRow } from '@/components/chat/ConversationRow';
import { NotificationPrompt } from '@/components/chat/NotificationPrompt';
import { OnlineFavorites } from '@/components/chat/OnlineFavorites';
import { TabHeader } from '@/components/containers/Header';
import { PagedList } from '@/components/containers/PagedList';
import { Screen } from '@/components/containers/Screen';
import { RowsSkeleton } from '@/components/skeleton/RowsSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RadioChips } from '@/components/ui/RadioChips';
import { useConversations } from '@/hooks/use-conversations';
import { useNow } from '@/hooks/use-now';
import { useOutboxEntries } from '@/hooks/use-outbox';
import { conversationFilters } from '@/services/chat-cache';
import { chatKeys } from '@/services/chat-keys';
import type { Conversation, ConversationFilter } from '@/services/generated/api';

interface ListItem {
  memberId: string;
  conversation?: Conversation;
}

/** Members with unsent messages come first, including those who have no stored conversation. */
function useListItems(conversations: Conversation[], filter: ConversationFilter): ListItem[] {
  const recipientIds = useOutboxEntries('message').map(({ payload }) => payload.recipientId);
  const conversationsByMember = new Map(conversations.map((item) => [item.memberId, item]));
  const memberIds = new Set([...recipientIds.reverse(), ...conversationsByMember.keys()]);
  return [...memberIds]
    .map((memberId) => ({ memberId, conversation: conversationsByMember.get(memberId) }))
    .filter(({ conversation }) => conversation !== undefined || filter === 'all');
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const now = useNow();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const { query, conversations } = useConversations(filter);
  const items = useListItems(conversations, filter);

  // Who is online changes without an event.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: chatKeys.onlineFavorites });
      void queryClient.refetchQueries({ queryKey: chatKeys.lists, type: 'active', stale: true });
    }, [queryClient]),
  );

  const header = (
    <View className="gap-3.5 pb-2">
      {query.data && <OfflineBanner />}
      <OnlineFavorites />
      <RadioChips<ConversationFilter>
        options={conversationFilters}
        getLabel={(option) => t(`chat.filters.${option}`)}
        value={filter}
        onChange={setFilter}
      />
      {conversations.length > 0 && <NotificationPrompt />}
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t('chat.title')} />
      <PagedList
        query={query}
        data={items}
        keyExtractor={({ memberId }) => memberId}
        renderItem={({ item: { memberId, conversation } }) =>
          conversation ? (
            <ConversationRow conversation={conversation} now={now} />
          ) : (
            <UnsentConversationRow memberId={memberId} now={now} />
          )
        }
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: chatKeys.all }, { throwOnError: true })
        }
        ListHeaderComponent={header}
        skeleton={<RowsSkeleton />}
        empty={<ChatsEmptyState filter={filter} onShowAll={() => setFilter('all')} />}
      />
    </Screen>
  );
}
