import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import ImageOff from 'lucide-react-native/icons/image-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMember } from '@/hooks/use-blocks';
import { useToggleFavorite } from '@/hooks/use-favorites';
import type { ProfilePaging } from '@/hooks/use-profile-swipe';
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

/** Report and block. `photoId` is the photo that the carousel shows. */
export function ProfileMenu({ member, photoId }: { member: MemberSummary; photoId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockMember = useBlockMember();
  const [isOpen, setIsOpen] = useState(false);
  const memberId = member.id;

  const reportPhoto: SheetAction = {
    label: t('profile.detail.reportPhoto'),
    icon: ImageOff,
    onPress: () => navigation.navigate('Report', { memberId, photoId }),
  };
  const actions: SheetAction[] = [
    {
      label: t('profile.detail.report'),
      description: t('profile.detail.reportDescription'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { memberId }),
    },
    ...(photoId ? [reportPhoto] : []),
    {
      label: t('profile.detail.block'),
      description: t('profile.detail.blockDescription'),
      icon: Ban,
      isDestructive: true,
      async onPress() {
        if (await blockMember(member)) navigation.goBack();
      },
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={member.displayName}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The buttons that do what a swipe across the profile does. */
export function ProfilePager({ hasPrevious, hasNext, onStep }: ProfilePaging) {
  const { t } = useTranslation();
  if (!hasPrevious && !hasNext) return null;
  return (
    <View className="-mr-1 flex-row rounded-full bg-card">
      <IconButton
        icon={ChevronLeft}
        label={t('profile.detail.previous')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('profile.detail.next')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
