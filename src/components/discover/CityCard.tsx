import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityArea } from '@/components/location/CityArea';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-now';
import type { City } from '@/services/generated/api';
import { formatZonedTime } from '@/utils/format-time';
import { joinDetails } from '@/utils/text';

export function CityCard({ city }: { city: City }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localTime = formatZonedTime(useNow(), city.timeZone);
  return (
    <View className="flex-row overflow-hidden rounded-card bg-primary-tint">
      <View className="flex-1 items-start py-3.5 pl-4">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {city.name}
        </Text>
        <Text variant="small" className="text-primary">
          {joinDetails(localTime, t('discover.explore.distancesFromCenter'))}
        </Text>
        <Button
          variant="secondary"
          size="small"
          className="mt-2 bg-background"
          icon={Search}
          label={t('discover.explore.changeCity')}
          onPress={() => navigation.navigate('ExploreCity')}
        />
      </View>
      <CityArea city={city} className="w-[36%] overflow-visible" />
    </View>
  );
}
