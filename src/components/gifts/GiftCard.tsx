import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MessageGift } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { getGiftIllustration } from '@/utils/gift';
import { GiftBurst } from './GiftBurst';

interface GiftCardProps {
  gift: MessageGift;
  isOwn: boolean;
  /** Shown on a received gift. */
  senderName: string;
  onLongPress?(): void;
}

/** A gift in a conversation. It plays its animation when it appears, and again when pressed. */
export function GiftCard({ gift, isOwn, senderName, onLongPress }: GiftCardProps) {
  const { t } = useTranslation();
  const [playCount, setPlayCount] = useState(0);
  const title = t(isOwn ? 'gifts.card.sent' : 'gifts.card.received', {
    senderName,
    giftName: gift.name,
  });
  const note = gift.note && t('gifts.card.note', { note: gift.note });
  return (
    <Touchable
      label={note ? `${title}. ${note}` : title}
      haptic="impact"
      onPress={() => setPlayCount(playCount + 1)}
      onLongPress={onLongPress}
      className={mergeClasses(
        'w-52 max-w-full items-center gap-1 rounded-bubble bg-premium-tint p-4',
        isOwn ? 'self-end rounded-br' : 'self-start rounded-bl',
      )}
    >
      <GiftBurst key={`${gift.icon}-${playCount}`} illustration={getGiftIllustration(gift)} />
      <Text variant="label" className="mt-1 max-w-full text-center text-premium">
        {title}
      </Text>
      {note && (
        <Text variant="caption" className="max-w-full text-center text-premium">
          {note}
        </Text>
      )}
    </Touchable>
  );
}
