import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/use-store';

const links = [
  { routeName: 'BlockedMembers', icon: Ban },
  { routeName: 'AppLock', icon: ScanFace },
  { routeName: 'Safety', icon: ShieldCheck },
  { routeName: 'DownloadData', icon: Download },
] as const;

export function SafetyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAppLockEnabled = useAppSelector((state) => state.preferences.isAppLockEnabled);
  const appLockValue = isAppLockEnabled ? t('settings.on') : t('settings.off');
  return (
    <Card className="py-2">
      {links.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          label={t(`location.privacy.links.${routeName}`)}
          value={routeName === 'AppLock' ? appLockValue : undefined}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}
