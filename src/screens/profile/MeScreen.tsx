import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { MeMenu } from '@/components/profile/MeMenu';
import { MeSummary } from '@/components/profile/MeSummary';
import { PointsShortcuts } from '@/components/profile/PointsShortcuts';
import { PremiumShortcut } from '@/components/profile/PremiumShortcut';
import { RefusedEditNotice } from '@/components/profile/RefusedEditNotice';
import { UnsentChangesBanner } from '@/components/profile/UnsentChangesBanner';
import { IconButton } from '@/components/ui/IconButton';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={t('profile.me.title')}>
        <IconButton
          icon={Settings}
          label={t('profile.me.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScrollBody className="gap-3.5">
        <UnsentChangesBanner kind="profile" />
        <RefusedEditNotice />
        <MeSummary />
        <PointsShortcuts />
        <PremiumShortcut />
        <MeMenu />
      </ScrollBody>
    </Screen>
  );
}
