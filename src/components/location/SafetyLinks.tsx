import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useBlockedMembers } from '@/hooks/use-blocks';
import { useAppSelector } from '@/hooks/use-store';
import { formatListCount } from '@/utils/format-list-count';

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
  const { query, blockedMembers } = useBlockedMembers();
  const valuesByRoute: Record<string, string | undefined> = {
    BlockedMembers: formatListCount(t, blockedMembers, query.hasNextPage),
    AppLock: isAppLockEnabled ? t('settings.on') : t('settings.off'),
  };
  return (
    <Card className="py-2">
      {links.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          label={t(`location.privacy.links.${routeName}`)}
          value={valuesByRoute[routeName]}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}
