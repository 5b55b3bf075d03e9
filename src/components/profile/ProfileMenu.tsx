import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMember } from '@/hooks/use-blocks';
import type { MemberSummary } from '@/services/generated/api';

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
