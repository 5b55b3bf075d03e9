import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/components/containers/Screen';
import { CitySearch } from '@/components/location/CitySearch';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { citySelected } from '@/store/discover.slice';

export function ExploreCityScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const recentCities = useAppSelector((state) => state.discover.recentCities);
  return (
    <Screen>
      <CitySearch
        recentCities={recentCities}
        onSelect={(city) => {
          dispatch(citySelected(city));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
