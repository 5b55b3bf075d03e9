import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { HomeCityCard } from '@/components/location/HomeCityCard';
import { LocationModeCards } from '@/components/location/LocationModeCards';
import { PermissionNotice } from '@/components/location/PermissionNotice';
import { ProtectedCountryNotice } from '@/components/location/ProtectedCountryNotice';
import { SafetyLinks } from '@/components/location/SafetyLinks';
import { UnsavedPrivacyBanner } from '@/components/location/UnsavedPrivacyBanner';
import { VisibilitySwitches } from '@/components/location/VisibilitySwitches';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDependencies } from '@/context/dependencies';
import { useMe } from '@/hooks/use-me';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { outbox } = useDependencies();
  const { location, privacy } = useMe();

  return (
    <Screen>
      <StackHeader title={t('location.privacy.title')} />
      <UnsavedPrivacyBanner className="mx-4 mb-2" />
      <ScrollBody>
        <ProtectedCountryNotice />
        <PermissionNotice />
        {location && (
          <>
            <Section title={t('location.sharing')}>
              <LocationModeCards location={location} />
            </Section>
            <Section title={t('location.homeCity')}>
              <HomeCityCard location={location} />
            </Section>
          </>
        )}
        <Section title={t('location.privacy.whoSeesYou')}>
          <Card className="py-2">
            <VisibilitySwitches
              values={privacy}
              isLocationOff={location?.mode === 'off'}
              onChange={(changes) => outbox.enqueue('privacy', changes)}
            />
            <SwitchRow
              label={t('location.privacy.messageFrom')}
              description={t('location.privacy.messageFromWarning')}
              value={privacy.messageFrom === 'premiumOrFavorites'}
              onChange={(isRestricted) =>
                outbox.enqueue('privacy', {
                  messageFrom: isRestricted ? 'premiumOrFavorites' : 'everyone',
                })
              }
            />
          </Card>
        </Section>
        <SafetyLinks />
      </ScrollBody>
    </Screen>
  );
}
