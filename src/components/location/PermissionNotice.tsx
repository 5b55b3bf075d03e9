import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocationPermission } from '@/hooks/use-location-permission';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { useMe } from '@/hooks/use-me';

/** Asks for the permission or for a city when mode `approximate` can no longer read a position. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMe();
  const isCompact = useIsCompact();
  const permission = useLocationPermission();
  const { changeMode, isLocating } = useLocationSettings();
  if (location?.mode !== 'approximate' || !permission || permission === 'granted') return null;

  return (
    <Notice
      illustration={isCompact ? undefined : 'pin'}
      title={t('location.permission.revokedTitle')}
      message={t('location.permission.revokedMessage', { city: location.cityName })}
      className="items-start"
    >
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          size="small"
          label={t('location.permission.allow')}
          isLoading={isLocating}
          onPress={() => changeMode('approximate')}
        />
        <Button
          size="small"
          variant="premium"
          label={t('location.permission.pickCity')}
          onPress={() => navigation.navigate('HomeCity')}
        />
      </View>
    </Notice>
  );
}
