import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeviceSection } from '@/components/settings/DeviceSection';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { useMe } from '@/hooks/use-me';
import { useSignOut } from '@/hooks/use-sign-out';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { email } = useMe();
  const signOut = useSignOut();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollBody className="gap-5">
        <Section title={t('settings.sections.privacy')}>
          <Card className="py-2">
            <ListRow
              icon={MapPin}
              label={t('settings.rows.privacy')}
              onPress={() => navigate('Privacy')}
            />
            <ListRow
              icon={Ban}
              label={t('settings.rows.blockedMembers')}
              onPress={() => navigate('BlockedMembers')}
            />
            <ListRow
              icon={ShieldCheck}
              label={t('settings.rows.safety')}
              onPress={() => navigate('Safety')}
            />
          </Card>
        </Section>
        <DeviceSection />
        <AboutSection />
        <Section title={t('settings.sections.account')}>
          <Card className="py-2">
            <ListRow
              icon={Download}
              label={t('settings.rows.downloadData')}
              onPress={() => navigate('DownloadData')}
            />
            <ListRow
              icon={LogOut}
              label={t('settings.rows.signOut')}
              description={email}
              hasChevron={false}
              onPress={signOut}
            />
            <ListRow
              icon={Trash}
              label={t('settings.rows.deleteAccount')}
              isDestructive
              onPress={() => navigate('DeleteAccount')}
            />
          </Card>
        </Section>
        <View className="items-center gap-1 pt-1">
          <Wordmark />
          <Text variant="small" className="text-muted-foreground">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
