import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { City } from '@/services/generated/api';
import { formatCityArea, getFlagEmoji } from '@/utils/format-city';
import { formatZonedTime } from '@/utils/format-time';

export function CityRow({ city, now, onPress }: { city: City; now: number; onPress(): void }) {
  const { t } = useTranslation();
  const area = formatCityArea(city);
  return (
    <Touchable
      label={`${city.name}, ${area}`}
      accessibilityHint={city.isCriminalizing ? t('location.country.message') : undefined}
      haptic="selection"
      onPress={onPress}
      className="flex-row items-center gap-3 py-2"
    >
      <View className="size-11 items-center justify-center rounded-full bg-card">
        <Text maxFontSizeMultiplier={1} className="text-[22px] leading-7">
          {getFlagEmoji(city.countryCode)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {city.name}
        </Text>
        <Text variant="caption" numberOfLines={2} className="text-muted-foreground">
          {area}
        </Text>
      </View>
      {city.isCriminalizing && <Icon icon={TriangleAlert} size={16} color="premium" />}
      <Text variant="small" className="text-muted-foreground">
        {formatZonedTime(now, city.timeZone)}
      </Text>
    </Touchable>
  );
}
