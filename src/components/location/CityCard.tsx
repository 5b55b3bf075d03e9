import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { City } from '@/services/generated/api';
import { CityArea } from './CityArea';

interface CityCardProps {
  name: string | null;
  caption: string;
  /** Undefined until it has loaded. */
  city: City | undefined;
  onChangeCity(): void;
}

export function CityCard({ name, caption, city, onChangeCity }: CityCardProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row overflow-hidden rounded-card bg-primary-tint">
      <View className="flex-1 items-start gap-0.5 py-3.5 pl-4 pr-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" className="text-primary">
          {caption}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Search}
          label={t('location.changeCity')}
          className="mt-2 bg-background"
          onPress={onChangeCity}
        />
      </View>
      <CityArea city={city} className="w-[36%]" />
    </View>
  );
}
