import type { UseQueryResult } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { BubblesSkeleton } from '@/components/skeleton/BubblesSkeleton';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useBottomGap } from '@/hooks/use-insets';
import { useMe } from '@/hooks/use-me';
import { useMessages } from '@/hooks/use-messages';
import { usePendingMessages } from '@/hooks/use-pending-messages';
import { useReadReceipts } from '@/hooks/use-read-receipts';
import type { ConversationDetail } from '@/services/generated/api';
import { buildMessageRows } from '@/utils/message-rows';
import { Composer } from './Composer';
import { ComposerNotice } from './ComposerNotice';
import { ConversationStart } from './ConversationStart';
import { MessageList } from './MessageList';

const KEYBOARD_GAP = 8;

interface ConversationBodyProps {
  memberId: string;
  detail: ConversationDetail;
  detailQuery: UseQueryResult<unknown>;
}

export function ConversationBody({ memberId, detail, detailQuery }: ConversationBodyProps) {
  const { member, conversation } = detail;
  const { t } = useTranslation();
  const ownId = useMe().id;
  const bottomGap = useBottomGap();
  const messages = useMessages(memberId, conversation?.id);
  const pendingMessages = usePendingMessages(memberId);
  useReadReceipts(messages.items, (conversation?.unreadCount ?? 0) > 0);
  const rows = useMemo(
    () => buildMessageRows(ownId, messages.items, pendingMessages, conversation),
    [ownId, messages.items, pendingMessages, conversation],
  );

  function renderEmptyState() {
    if (conversation && !messages.query.data) {
      return <QueryFallback query={messages.query} skeleton={<BubblesSkeleton />} />;
    }
    // Until the server answers, the cached member does not tell whether a conversation exists.
    const isUnconfirmed = detailQuery.dataUpdatedAt === 0 && !detailQuery.isPaused;
    if (isUnconfirmed) return <QueryFallback query={detailQuery} skeleton={<BubblesSkeleton />} />;
    return member && <ConversationStart member={member} />;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - bottomGap}
      style={{ flex: 1 }}
    >
      <OfflineBanner message={t('chat.conversation.offline')} className="mx-4 mb-1" />
      {rows.length > 0 ? (
        <MessageList
          rows={rows}
          memberName={member?.displayName ?? t('chat.deletedUser')}
          isPhotoBlurred={!conversation?.hasReplied}
          paging={messages}
        />
      ) : (
        <ScrollView className="flex-1" contentContainerClassName="grow">
          {renderEmptyState()}
        </ScrollView>
      )}
      <View className="gap-2 px-4 pt-2" style={{ paddingBottom: bottomGap }}>
        {member ? (
          <>
            <ComposerNotice member={member} detail={detail} />
            <Composer member={member} />
          </>
        ) : (
          <Banner
            icon={UserRoundX}
            message={t('chat.conversation.deletedNotice')}
            className="min-h-11"
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
