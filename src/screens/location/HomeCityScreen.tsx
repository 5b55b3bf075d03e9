import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/containers/Screen';
import { CitySearch } from '@/components/location/CitySearch';
import { useToast } from '@/context/toast';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { useMe } from '@/hooks/use-me';
import type { City } from '@/services/generated/api';

export function HomeCityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { location } = useMe();
  const { changeCity } = useLocationSettings();

  function selectCity(city: City) {
    changeCity(city);
    if (location?.mode === 'approximate' && !city.isCriminalizing) {
      showToast({ message: t('location.switchedToCity', { city: city.name }) });
    }
    navigation.goBack();
  }

  return (
    <Screen>
      <CitySearch label={t('location.search.homeLabel')} onSelect={selectCity} />
    </Screen>
  );
}
