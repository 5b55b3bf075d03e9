import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useToggleFavorite } from '@/hooks/use-favorites';
import type { MemberSummary } from '@/services/generated/api';

/** Favorite, gift and chat. */
export function ProfileActionBar({ member }: { member: MemberSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleFavorite = useToggleFavorite();
  const { id, isFavorite } = member;
  return (
    <>
      <IconButton
        icon={Star}
        label={t(isFavorite ? 'profile.detail.removeFavorite' : 'profile.detail.addFavorite')}
        color={isFavorite ? 'accent' : 'foreground'}
        isFilled={isFavorite}
        haptic="impact"
        className="size-[52px]"
        onPress={() => toggleFavorite(member)}
      />
      <IconButton
        icon={Gift}
        label={t('profile.detail.sendGift')}
        className="size-[52px]"
        onPress={() => navigation.navigate('GiftShop', { recipientId: id })}
      />
      <Button
        icon={MessageCircle}
        label={t('profile.detail.chat')}
        className="flex-1"
        onPress={() => navigation.navigate('Conversation', { memberId: id })}
      />
    </>
  );
}
