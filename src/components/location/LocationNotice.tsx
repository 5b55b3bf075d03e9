import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { NoticeLink } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/use-me';
import { PermissionNotice } from './PermissionNotice';
import { ProtectedCountryNotice } from './ProtectedCountryNotice';

/** What Nearby says above the grid about the member's own location. Usually nothing. */
export function LocationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMe();
  const openSettings = () => navigation.navigate('Privacy');

  if (!location) return null;
  if (location.mode === 'approximate') return <PermissionNotice />;
  if (location.mode === 'off' && location.protectedCountryName) {
    return (
      <ProtectedCountryNotice>
        <NoticeLink label={t('location.notice.settings')} onPress={openSettings} />
      </ProtectedCountryNotice>
    );
  }

  const message = t(`location.notice.${location.mode}`, { city: location.cityName });
  return (
    <Touchable
      label={message}
      accessibilityHint={t('location.notice.settings')}
      hitSlop={4}
      onPress={openSettings}
      className="min-h-9 flex-row items-center gap-2 rounded-bubble bg-card px-3 py-1.5"
    >
      <Icon icon={location.mode === 'off' ? MapPinOff : MapPin} size={15} color="primary" />
      <Text variant="small" className="flex-1 font-medium text-muted-foreground">
        {message}
      </Text>
      <Icon icon={ChevronRight} size={15} color="muted-foreground" />
    </Touchable>
  );
}
