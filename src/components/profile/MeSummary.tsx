import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useMe } from '@/hooks/use-me';
import { formatNameAndAge } from '@/utils/format-member';
import { findUsablePhoto } from '@/utils/own-profile';

/** The member's photo and name, with the ways to edit and preview his profile. */
export function MeSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, age, profile, photos } = useMe();
  const isCompact = useIsCompact();
  const photo = findUsablePhoto({ photos });
  return (
    <View className="flex-row items-center gap-4">
      <Avatar member={{ id, photo }} size={isCompact ? 68 : 88} />
      <View className="flex-1 gap-2">
        <Text variant="heading">
          {formatNameAndAge(t, { displayName: profile.displayName, age })}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Chip
            label={t('profile.edit.title')}
            variant="tinted"
            icon={isCompact ? undefined : Pencil}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Chip
            label={t('profile.edit.preview')}
            icon={isCompact ? undefined : Eye}
            onPress={() => navigation.navigate('ProfilePreview')}
          />
        </View>
      </View>
    </View>
  );
}
