import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatClockTime } from '@/utils/format-time';
import type { MessageState } from '@/utils/message-rows';
import { joinDetails } from '@/utils/text';

const iconsByState = {
  sending: { icon: Clock, color: 'muted-foreground' },
  sent: { icon: Check, color: 'muted-foreground' },
  delivered: { icon: CheckCheck, color: 'muted-foreground' },
  read: { icon: CheckCheck, color: 'primary' },
  failed: { icon: CircleAlert, color: 'destructive' },
} as const;

interface MessageStatusProps {
  sentAt: string | null;
  state: MessageState | null;
}

export function MessageStatus({ sentAt, state }: MessageStatusProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 pb-0.5">
      <Text
        variant="small"
        className={state === 'failed' ? 'font-semibold text-destructive' : 'text-muted-foreground'}
      >
        {joinDetails(sentAt && formatClockTime(sentAt), state && t(`chat.message.states.${state}`))}
      </Text>
      {state && <Icon {...iconsByState[state]} size={14} />}
    </View>
  );
}
