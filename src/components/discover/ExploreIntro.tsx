import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCitySearch } from '@/hooks/use-cities';
import { useAppDispatch } from '@/hooks/use-store';
import { citySelected } from '@/store/discover.slice';
import { HEADER_HEIGHT } from './grid-layout';

const SUGGESTED_CITY_COUNT = 6;

/** Explore before a first city is chosen. */
export function ExploreIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const popularCities = useCitySearch('').data?.slice(0, SUGGESTED_CITY_COUNT);
  return (
    <View className="flex-1" style={{ paddingTop: HEADER_HEIGHT }}>
      <ScrollBody className="px-0">
        <EmptyState
          illustration="globe"
          title={t('discover.explore.title')}
          message={t('discover.explore.message')}
          className="py-4"
        >
          <Button
            icon={Search}
            label={t('discover.explore.search')}
            onPress={() => navigation.navigate('ExploreCity')}
          />
          <View className="mt-4 min-h-20 flex-row flex-wrap justify-center gap-2">
            {popularCities?.map((city) => (
              <Chip key={city.id} label={city.name} onPress={() => dispatch(citySelected(city))} />
            ))}
          </View>
        </EmptyState>
      </ScrollBody>
    </View>
  );
}
