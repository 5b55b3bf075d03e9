import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ProfileFields } from '@/services/generated/api';
import { formatHeight } from '@/utils/format-member';
import { formatLookingFor } from '@/utils/format-profile';
import { joinDetails } from '@/utils/text';

type Tags = ProfileFields['tags'];

/** Shared tags come first, highlighted. */
function TagList({ tags, ownTags }: { tags: Tags; ownTags: Tags }) {
  const { t } = useTranslation();
  const sharedTags = tags.filter((tag) => ownTags.includes(tag));
  const otherTags = tags.filter((tag) => !ownTags.includes(tag));
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {sharedTags.map((tag) => (
          <Chip key={tag} label={t(`catalog.tags.${tag}`)} variant="tinted" icon={Check} />
        ))}
        {otherTags.map((tag) => (
          <Chip key={tag} label={t(`catalog.tags.${tag}`)} />
        ))}
      </View>
      {sharedTags.length > 0 && (
        <Text variant="small" className="font-medium text-primary">
          {t('profile.detail.sharedTags', { count: sharedTags.length })}
        </Text>
      )}
    </View>
  );
}

interface ProfileDetailsProps {
  profile: ProfileFields;
  /** The reader's tags. */
  ownTags?: Tags;
  /** Shown when the profile has nothing beyond a name. */
  emptyMessage: string;
}

export function ProfileDetails({ profile, ownTags = [], emptyMessage }: ProfileDetailsProps) {
  const { t } = useTranslation();
  const { tags, heightCm, bodyType, position, relationship } = profile;
  const bio = profile.bio.trim();
  const rows = [
    { icon: Heart, text: formatLookingFor(t, profile.lookingFor) },
    {
      icon: Ruler,
      text: joinDetails(
        heightCm !== null && formatHeight(t, heightCm),
        bodyType && t(`catalog.bodyTypes.${bodyType}`),
      ),
    },
    { icon: Flame, text: position && t(`catalog.positions.${position}`) },
    { icon: Users, text: relationship && t(`catalog.relationships.${relationship}`) },
    {
      icon: Languages,
      text: profile.languages.map((code) => t(`catalog.languages.${code}`)).join(', '),
    },
  ].filter(({ text }) => text);

  if (!bio && tags.length === 0 && rows.length === 0) {
    return <Text className="text-muted-foreground">{emptyMessage}</Text>;
  }
  return (
    <>
      {bio !== '' && <Text>{bio}</Text>}
      {tags.length > 0 && <TagList tags={tags} ownTags={ownTags} />}
      <View className="gap-2">
        {rows.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <Icon icon={icon} size={18} color="muted-foreground" />
            <Text className="flex-1 text-[14px]">{text}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
