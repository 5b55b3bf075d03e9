import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/use-me';
import type { ProfileFields } from '@/services/generated/api';
import { formatNameAndAge } from '@/utils/format-member';
import { PhotoCarousel } from './PhotoCarousel';
import { ProfileDetails } from './ProfileDetails';
import { ProfileHeading } from './ProfileHeading';
import { ProfileLayout } from './ProfileLayout';

/** The member's own profile as others see it, with the unsaved `draft` if there is one. */
export function OwnProfileView({ draft }: { draft?: ProfileFields }) {
  const { t } = useTranslation();
  const me = useMe();
  const profile = draft ?? me.profile;
  const member = {
    displayName: profile.displayName,
    age: me.age,
    isOnline: true,
    inactiveMinutes: 0,
  };
  const approvedPhotos = me.photos.filter(({ state }) => state === 'approved');
  const pendingCount = me.photos.filter(({ state }) => state === 'pending').length;
  const locationByMode = {
    approximate: t('profile.preview.distance'),
    city: me.location?.cityName ?? null,
    off: null,
  };

  return (
    <ProfileLayout
      title={formatNameAndAge(t, member)}
      photos={<PhotoCarousel memberId={me.id} photos={approvedPhotos} />}
      footer={<Banner icon={Eye} message={t('profile.preview.title')} className="flex-1" />}
    >
      <ProfileHeading member={member} location={locationByMode[me.location?.mode ?? 'off']} />
      {pendingCount > 0 && (
        <Notice
          tone="primary"
          icon={Clock}
          message={t('profile.preview.pendingPhotos', { count: pendingCount })}
        />
      )}
      <ProfileDetails profile={profile} emptyMessage={t('profile.preview.noDetails')} />
    </ProfileLayout>
  );
}
