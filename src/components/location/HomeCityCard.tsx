import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCity } from '@/hooks/use-cities';
import type { OwnLocation } from '@/services/generated/api';
import { CityCard } from './CityCard';

export function HomeCityCard({ location }: { location: OwnLocation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCity(location.cityId).data;
  return (
    <CityCard
      name={location.cityName}
      caption={t(`location.modes.${location.mode}.cityCaption`)}
      city={city}
      onChangeCity={() => navigation.navigate('HomeCity')}
    />
  );
}
