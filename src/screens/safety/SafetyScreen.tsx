import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { SafetyTips } from '@/components/safety/SafetyTips';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';

export function SafetyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t('safety.title')} />
      <ScrollBody>
        <Notice
          illustration="warning"
          title={t('safety.emergency.title')}
          message={t('safety.emergency.message')}
        />
        <Card className="py-2">
          <ListRow
            icon={Flag}
            label={t('safety.tools.reportChat')}
            description={t('safety.tools.reportChatDescription')}
            onPress={() => navigation.navigate('RecentConversations')}
          />
          <ListRow
            icon={Ban}
            label={t('safety.tools.blockedMembers')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            icon={LockKeyhole}
            label={t('safety.tools.appLock')}
            onPress={() => navigation.navigate('AppLock')}
          />
        </Card>
        <SafetyTips />
        <Card className="py-2">
          <ListRow
            icon={ShieldCheck}
            label={t('safety.tools.childSafety')}
            onPress={() => navigation.navigate('Legal', { slug: 'child-safety' })}
          />
          <ListRow
            icon={Mail}
            label={t('safety.tools.contact')}
            onPress={() => navigation.navigate('Legal', { slug: 'contact' })}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
