import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { Touchable } from '@/components/ui/Touchable';
import type { RecentConversation } from '@/services/generated/api';
import { formatClockTime, formatDay } from '@/utils/format-time';

function formatOwnMessage(t: TFunction, message: RecentConversation['ownLastMessage']): string {
  if (!message) return t('safety.recent.noOwnMessage');
  if (message.kind !== 'text') return t(`safety.recent.ownAttachment.${message.kind}`);
  return t('safety.recent.ownText', { body: message.body ?? '' });
}

export function RecentConversationRow({
  conversation,
  now,
}: {
  conversation: RecentConversation;
  now: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId, lastMessageAt, ownLastMessage } = conversation;
  const title = t('safety.recent.dayAndTime', {
    day: formatDay(t, lastMessageAt, now),
    time: formatClockTime(lastMessageAt),
  });
  const subtitle = formatOwnMessage(t, ownLastMessage);

  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      accessibilityHint={t('safety.report.titles.conversation')}
      onPress={() => navigation.navigate('Report', { conversationId })}
    >
      <IconRow icon={MessageCircle} title={title} subtitle={subtitle}>
        <Icon icon={Flag} size={18} color="muted-foreground" />
      </IconRow>
    </Touchable>
  );
}
