import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCity } from '@/hooks/use-cities';
import type { OwnLocation } from '@/services/generated/api';
import { CityArea } from './CityArea';

export function HomeCityCard({ location }: { location: OwnLocation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCity(location.cityId).data;
  return (
    <View className="flex-row overflow-hidden rounded-card bg-primary-tint">
      <View className="flex-1 items-start gap-0.5 py-3.5 pl-4 pr-1">
        <Text variant="heading" numberOfLines={2}>
          {location.cityName}
        </Text>
        <Text variant="small" className="text-foreground/80">
          {t(`location.modes.${location.mode}.cityCaption`)}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Search}
          label={t('location.changeCity')}
          className="mt-2 bg-background"
          onPress={() => navigation.navigate('HomeCity')}
        />
      </View>
      <CityArea city={city} className="w-2/5" />
    </View>
  );
}
