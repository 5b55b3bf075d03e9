import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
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
      <Button
        size="small"
        variant="premium"
        className="-mb-2 px-0"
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
      <Button
        size="small"
        variant="ghost"
        className="-mb-2 px-0"
        label={t('chat.composer.addFavorite')}
        onPress={() => toggleFavorite(member)}
      />
    </Notice>
  );
}

/** What the member should know before he writes, or while he waits for the first answer. */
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
