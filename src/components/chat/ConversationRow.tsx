import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useConversationDetail } from '@/hooks/use-conversation-detail';
import { usePendingMessages } from '@/hooks/use-pending-messages';
import { useAppSelector } from '@/hooks/use-store';
import type { Conversation, MemberSummary } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import {
  formatChatTime,
  formatDraftPreview,
  formatMessagePreview,
  formatPendingPreview,
} from '@/utils/format-chat';
import { ChatAvatar } from './ChatAvatar';
import { ConversationMenu } from './ConversationMenu';

interface RowProps {
  memberId: string;
  member: MemberSummary | null;
  name: string;
  conversation: Conversation | null;
  now: number;
}

/** An unsent message comes first, then an unread one, then the draft. */
function usePreview(memberId: string, conversation: Conversation | null) {
  const { t } = useTranslation();
  const draft = useAppSelector((state) => state.chat.drafts[memberId]?.trim());
  const pendingMessages = usePendingMessages(memberId);
  const pendingMessage = pendingMessages.find(({ refusal }) => refusal) ?? pendingMessages.at(-1);
  const lastMessage = conversation?.lastMessage;

  if (pendingMessage) {
    const className = pendingMessage.refusal ? 'text-destructive' : '';
    const text = formatPendingPreview(t, pendingMessage);
    return { text, className, instant: pendingMessage.createdAt };
  }
  if (!lastMessage) return null;
  const instant = lastMessage.sentAt;
  const isUnread = conversation.unreadCount > 0;
  if (draft && !isUnread) {
    return { text: formatDraftPreview(t, draft), className: 'text-accent', instant };
  }
  const text = formatMessagePreview(t, lastMessage, lastMessage.senderId !== memberId);
  return { text, className: isUnread ? 'font-semibold text-foreground' : '', instant };
}

function Row({ memberId, member, name, conversation, now }: RowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const preview = usePreview(memberId, conversation);
  if (!preview) return null;

  const unreadCount = conversation?.unreadCount ?? 0;
  const time = formatChatTime(t, preview.instant, now);
  const unreadLabel = unreadCount > 0 && t('chat.preview.unread', { count: unreadCount });
  return (
    <>
      <Touchable
        label={[name, preview.text, time, unreadLabel].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Conversation', { memberId })}
        onLongPress={() => setIsMenuOpen(true)}
        className="flex-row items-center gap-3 py-2"
      >
        <ChatAvatar member={member} size={56} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text
              variant="label"
              numberOfLines={1}
              className={mergeClasses('flex-1', !member && 'text-muted-foreground')}
            >
              {name}
            </Text>
            <Text variant="small" className="text-muted-foreground">
              {time}
            </Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text
              variant="caption"
              numberOfLines={1}
              className={mergeClasses('flex-1 text-muted-foreground', preview.className)}
            >
              {preview.text}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Touchable>
      {isMenuOpen && (
        <ConversationMenu
          title={name}
          memberId={memberId}
          member={member}
          conversationId={conversation?.id}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function ConversationRow({
  conversation,
  now,
}: {
  conversation: Conversation;
  now: number;
}) {
  const { t } = useTranslation();
  const { memberId, member } = conversation;
  const name = member?.displayName ?? t('chat.deletedUser');
  return <Row {...{ memberId, member, name, conversation, now }} />;
}

/** For unsent messages to a member who is not in the list: a new chat, or one that became hidden. */
export function UnsentConversationRow({ memberId, now }: { memberId: string; now: number }) {
  const { t } = useTranslation();
  const detail = useConversationDetail(memberId).data;
  const member = detail?.member ?? null;
  const name = member?.displayName ?? t(detail === undefined ? 'chat.newChat' : 'chat.unavailable');
  return <Row {...{ memberId, member, name, now }} conversation={detail?.conversation ?? null} />;
}
