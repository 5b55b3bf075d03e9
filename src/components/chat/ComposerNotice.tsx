import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import { useToggleFavorite } from '@/hooks/use-favorites';
import { useMe } from '@/hooks/use-me';
import type { ConversationDetail, MemberSummary } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { NotificationPrompt } from './NotificationPrompt';

const LOW_START_COUNT = 5;

interface ComposerNoticeProps {
  member: MemberSummary;
  detail: ConversationDetail;
}

function StartLimitNotice({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message =
    remainingCount === 0
      ? t('chat.composer.noStartsLeft', { limit: limits.freeConversationsPerDay })
      : t('chat.composer.startsLeft', { count: remainingCount });
  return (
    <Notice icon={Crown} message={message} className="py-3">
      <NoticeLink
        label={t('chat.composer.getPremium')}
        onPress={() => navigation.navigate('Premium')}
      />
    </Notice>
  );
}

function ReplyNotice({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const toggleFavorite = useToggleFavorite();
  return (
    <Notice tone="primary" icon={Star} message={t('chat.composer.replyBlocked')} className="py-3">
      <NoticeLink
        tone="primary"
        label={t('chat.composer.addFavorite')}
        onPress={() => toggleFavorite(member)}
      />
    </Notice>
  );
}

/** Shows the limits that apply to a first message, or the notification prompt after it is sent. */
export function ComposerNotice({ member, detail }: ComposerNoticeProps) {
  const { conversation, canReceiveReply, remainingStartCount } = detail;
  const me = useMe();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLimitNear =
    !me.isPremium && remainingStartCount !== null && remainingStartCount <= LOW_START_COUNT;
  const isReplyBlocked =
    !canReceiveReply && !member.isFavorite && me.privacy.messageFrom !== 'everyone';
  const isAwaitingAnswer =
    conversation?.lastMessage?.sequence === 1 && conversation.lastMessage.senderId === me.id;

  // On a small phone, a notice and the keyboard would leave no room for the messages.
  if (isTyping) return null;
  if (!isLimitNear && !isReplyBlocked) return isAwaitingAnswer && <NotificationPrompt />;
  return (
    <>
      {isLimitNear && <StartLimitNotice remainingCount={remainingStartCount} />}
      {isReplyBlocked && <ReplyNotice member={member} />}
    </>
  );
}
