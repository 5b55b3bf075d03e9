import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CityCard } from '@/components/location/CityCard';
import { useNow } from '@/hooks/use-now';
import type { City } from '@/services/generated/api';
import { formatZonedTime } from '@/utils/format-time';
import { joinDetails } from '@/utils/text';

export function ExploreCityCard({ city }: { city: City }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localTime = formatZonedTime(useNow(), city.timeZone);
  return (
    <CityCard
      name={city.name}
      caption={joinDetails(localTime, t('discover.explore.distancesFromCenter'))}
      city={city}
      onChangeCity={() => navigation.navigate('ExploreCity')}
    />
  );
}
