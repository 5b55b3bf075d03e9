import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { GiftCard } from '@/components/gifts/GiftCard';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-now';
import { mergeClasses } from '@/utils/class-names';
import { formatDay } from '@/utils/format-time';
import { playHaptic } from '@/utils/haptics';
import { getMessageText, isStored, type MessageRow } from '@/utils/message-rows';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageMenu } from './MessageMenu';
import { MessageStatus } from './MessageStatus';
import { PhotoBubble, UnsentPhotoBubble } from './PhotoBubble';
import { TextBubble } from './TextBubble';

interface MessageItemProps extends Omit<MessageRow, 'key'> {
  memberName: string;
  /** Applies to received photos. */
  isPhotoBlurred: boolean;
}

function DaySeparator({ instant }: { instant: string }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Text role="heading" variant="small" className="pb-1.5 pt-4 text-center text-muted-foreground">
      {formatDay(t, instant, now)}
    </Text>
  );
}

function Bubble(props: MessageItemProps & { onLongPress(): void }) {
  const { source, isOwn, memberName, isPhotoBlurred, onLongPress } = props;
  if (!isStored(source) && source.payload.kind === 'photo') {
    const { clientId, payload, refusal } = source;
    return <UnsentPhotoBubble clientId={clientId} photo={payload.photo} hasFailed={!!refusal} />;
  }
  if (isStored(source) && source.gift) {
    return (
      <GiftCard
        gift={source.gift}
        isOwn={isOwn}
        senderName={memberName}
        onLongPress={onLongPress}
      />
    );
  }
  if (isStored(source) && source.kind === 'photo') {
    const isBlurred = isPhotoBlurred && !isOwn;
    return <PhotoBubble photo={source.photo} {...{ isOwn, isBlurred, onLongPress }} />;
  }
  return <TextBubble {...props} text={getMessageText(source) ?? ''} />;
}

export const MessageItem = memo(function MessageItem(props: MessageItemProps) {
  const { source, sentAt, isOwn, state, startsDay, continuesGroup, showsTime, showsState } = props;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = !isOwn || getMessageText(source) !== null;

  function openMenu() {
    if (!hasMenu) return;
    playHaptic('impact');
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <View>
      {startsDay && <DaySeparator instant={sentAt} />}
      <View
        className={mergeClasses(
          'gap-1',
          isOwn ? 'items-end' : 'items-start',
          continuesGroup ? 'pt-[3px]' : 'pt-2',
        )}
      >
        <Bubble {...props} onLongPress={openMenu} />
        {(showsTime || showsState) && (
          <MessageStatus sentAt={showsTime ? sentAt : null} state={showsState ? state : null} />
        )}
        {!isStored(source) && source.refusal && (
          <FailedMessageActions clientId={source.clientId} refusal={source.refusal} />
        )}
      </View>
      {isMenuOpen && (
        <MessageMenu {...{ source, sentAt, isOwn }} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
});
