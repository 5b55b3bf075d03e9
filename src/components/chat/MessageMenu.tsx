import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/use-now';
import { formatClockTime, formatDay } from '@/utils/format-time';
import { getMessageText, isStored, type MessageRow } from '@/utils/message-rows';
import { joinDetails } from '@/utils/text';

interface MessageMenuProps extends Pick<MessageRow, 'source' | 'sentAt' | 'isOwn'> {
  onClose(): void;
}

export function MessageMenu({ source, sentAt, isOwn, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const now = useNow();
  const text = getMessageText(source);

  const actions: SheetAction[] = [];
  if (text !== null) {
    actions.push({
      label: t('chat.message.copy'),
      icon: Copy,
      onPress: () =>
        setStringAsync(text).then(() => showToast({ message: t('chat.message.copied') })),
    });
  }
  if (!isOwn && isStored(source)) {
    const { senderId: memberId, conversationId, id: messageId } = source;
    actions.push({
      label: t('chat.message.report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { memberId, conversationId, messageId }),
    });
  }

  const title = joinDetails(formatDay(t, sentAt, now), formatClockTime(sentAt));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
