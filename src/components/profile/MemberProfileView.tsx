import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { StackHeader } from '@/components/containers/Header';
import { hasQueryFailed } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { ProfileDetailsSkeleton } from '@/components/skeleton/ProfileDetailsSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice, NoticeButton } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useMe } from '@/hooks/use-me';
import { useMemberProfile } from '@/hooks/use-member-profile';
import { useProfileSwipe, type ProfilePaging } from '@/hooks/use-profile-swipe';
import { useRecordView } from '@/hooks/use-record-view';
import { formatError } from '@/utils/format-error';
import { formatNameAndAge } from '@/utils/format-member';
import { formatProfileLocation } from '@/utils/format-profile';
import { PhotoCarousel } from './PhotoCarousel';
import { ProfileActionBar } from './ProfileActionBar';
import { ProfileDetails } from './ProfileDetails';
import { ProfileHeading } from './ProfileHeading';
import { ProfileLayout } from './ProfileLayout';
import { ProfileMenu } from './ProfileMenu';
import { ProfilePager } from './ProfilePager';
import { UnavailableProfile } from './UnavailableProfile';

type ProfileQuery = ReturnType<typeof useMemberProfile>['query'];

/** Takes the space of the details while only the summary from a list is known. */
function DetailsFallback({ query }: { query: ProfileQuery }) {
  const { t } = useTranslation();
  if (!hasQueryFailed(query)) return <ProfileDetailsSkeleton />;
  if (query.isPaused) return <Notice icon={WifiOff} message={t('profile.detail.offline')} />;
  return (
    <Notice icon={CloudAlert} message={formatError(t, query.error)}>
      <NoticeButton label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}

/** A profile that no cached list holds: nothing can be shown before the response. */
function UncachedProfile({ query }: { query: ProfileQuery }) {
  if (hasQueryFailed(query)) {
    return (
      <Screen>
        <StackHeader />
        <ScrollBody>
          <ErrorState error={query.error} onRetry={() => query.refetch()} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ProfileLayout title="" photos={<View className="flex-1 bg-border" />}>
      <ProfileDetailsSkeleton hasHeading />
    </ProfileLayout>
  );
}

export function MemberProfileView({
  memberId,
  paging,
}: {
  memberId: string;
  paging: ProfilePaging;
}) {
  const { t } = useTranslation();
  const me = useMe();
  const { query, summary, profile, isUnavailable } = useMemberProfile(memberId);
  const swipe = useProfileSwipe(paging);
  const [photoIndex, setPhotoIndex] = useState(0);
  useRecordView(profile?.id);

  if (isUnavailable) return <UnavailableProfile paging={paging} />;
  if (!summary) return <UncachedProfile query={query} />;

  const photos = profile?.photos ?? (summary.photo ? [summary.photo] : []);
  // A summary from Explore holds the distance from the explored city, so only the profile's is shown.
  const location = profile ? formatProfileLocation(t, profile, me.location) : summary.cityName;
  return (
    <Animated.View style={[{ flex: 1 }, swipe.style]}>
      <ProfileLayout
        title={formatNameAndAge(t, summary)}
        photos={<PhotoCarousel memberId={memberId} photos={photos} onIndexChange={setPhotoIndex} />}
        headerAction={<ProfileMenu member={summary} photoId={photos[photoIndex]?.id} />}
        footer={<ProfileActionBar member={summary} />}
        cardGesture={swipe.gesture}
      >
        <ProfileHeading
          member={summary}
          location={location}
          trailing={<ProfilePager {...paging} />}
        />
        {profile ? (
          <>
            <OfflineBanner />
            <ProfileDetails
              profile={profile}
              ownTags={me.profile.tags}
              emptyMessage={t('profile.detail.noDetails')}
            />
          </>
        ) : (
          <DetailsFallback query={query} />
        )}
      </ProfileLayout>
    </Animated.View>
  );
}
