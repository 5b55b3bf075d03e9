import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MemberSummary } from '@/services/generated/api';

const CARD_CLASSES = 'min-h-[60px] flex-row items-center gap-2.5 rounded-card bg-card px-3.5 py-2';

interface RecipientCardProps {
  recipient: MemberSummary | undefined;
  /** The chosen member can no longer receive a gift. */
  isUnavailable: boolean;
  onPress(): void;
}

export function RecipientCard({ recipient, isUnavailable, onPress }: RecipientCardProps) {
  const { t } = useTranslation();
  if (!recipient) {
    return (
      <Touchable label={t('gifts.recipient.choose')} onPress={onPress} className={CARD_CLASSES}>
        <View className="size-10 items-center justify-center rounded-full bg-primary-tint">
          <Icon icon={UserRoundPlus} color="primary" />
        </View>
        <View className="flex-1">
          {isUnavailable && (
            <Text role="alert" variant="small" className="text-destructive">
              {t('gifts.recipient.unavailable')}
            </Text>
          )}
          <Text variant="label">{t('gifts.recipient.choose')}</Text>
        </View>
        <Icon icon={ChevronRight} color="muted-foreground" />
      </Touchable>
    );
  }
  return (
    <Touchable
      label={t('gifts.recipient.changeLabel', { name: recipient.displayName })}
      onPress={onPress}
      className={CARD_CLASSES}
    >
      <Avatar member={{ id: recipient.id, photo: recipient.photo }} size={40} />
      <View className="flex-1">
        <Text variant="small" className="text-muted-foreground">
          {t('gifts.recipient.to')}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {recipient.displayName}
        </Text>
      </View>
      <Text variant="label" className="text-primary">
        {t('gifts.recipient.change')}
      </Text>
    </Touchable>
  );
}
