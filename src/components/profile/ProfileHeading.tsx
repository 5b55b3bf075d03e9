import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnlineDot } from '@/components/member/OnlineDot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MemberSummary } from '@/services/generated/api';
import { formatNameAndAge } from '@/utils/format-member';
import { formatActivity } from '@/utils/format-profile';
import { countCodePoints } from '@/utils/text';

/** A longer name is set smaller. */
const MAX_TITLE_NAME_LENGTH = 16;

interface ProfileHeadingProps {
  member: Pick<MemberSummary, 'displayName' | 'age' | 'isOnline' | 'inactiveMinutes'>;
  location: string | null;
  /** Controls at the end of the name's line. */
  trailing?: ReactNode;
}

export function ProfileHeading({ member, location, trailing }: ProfileHeadingProps) {
  const { t } = useTranslation();
  // Offline, the cached activity would be out of date.
  const isActivityCurrent = useIsOnline();
  return (
    <View>
      <View className="flex-row items-start gap-2">
        <Text
          role="heading"
          variant={
            countCodePoints(member.displayName) > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'
          }
          className="flex-1 py-1.5"
        >
          {formatNameAndAge(t, member)}
        </Text>
        {trailing}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        {isActivityCurrent && (
          <View className="flex-row items-center gap-1.5">
            {member.isOnline && <OnlineDot />}
            <Text className="text-[14px] text-muted-foreground">{formatActivity(t, member)}</Text>
          </View>
        )}
        {location && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon icon={MapPin} size={15} color="muted-foreground" />
            <Text className="shrink text-[14px] text-muted-foreground">{location}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
