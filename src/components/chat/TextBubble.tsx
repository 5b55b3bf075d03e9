import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mergeClasses } from '@/utils/class-names';
import type { MessageRow } from '@/utils/message-rows';

interface TextBubbleProps extends Pick<MessageRow, 'isOwn' | 'state' | 'continuesGroup'> {
  text: string;
  memberName: string;
  onLongPress(): void;
}

export function TextBubble(props: TextBubbleProps) {
  const { text, isOwn, state, continuesGroup, memberName, onLongPress } = props;
  const { t } = useTranslation();
  const isFilled = isOwn && state !== 'failed';
  return (
    <Touchable
      label={t(isOwn ? 'chat.message.ownLabel' : 'chat.message.receivedLabel', {
        text,
        name: memberName,
      })}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      delayLongPress={300}
      hitSlop={2}
      className={mergeClasses(
        'max-w-[80%] rounded-bubble px-3.5 py-[9px]',
        isOwn ? 'rounded-br bg-primary-tint' : 'rounded-bl bg-card',
        continuesGroup && (isOwn ? 'rounded-tr' : 'rounded-tl'),
        isFilled && 'bg-primary',
      )}
    >
      <Text className={isFilled ? 'text-primary-foreground' : undefined}>{text}</Text>
    </Touchable>
  );
}
