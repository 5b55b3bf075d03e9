import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioCard } from '@/components/ui/RadioCard';
import { locationModes } from '@/hooks/use-location-choice';
import { useLocationSettings } from '@/hooks/use-location-settings';
import type { OwnLocation } from '@/services/generated/api';

export function LocationModeCards({ location }: { location: OwnLocation }) {
  const { t } = useTranslation();
  const { changeMode, isLocating } = useLocationSettings();
  return (
    <View role="radiogroup" className="gap-2">
      {locationModes.map((mode) => (
        <RadioCard
          key={mode}
          label={t(`location.modes.${mode}.title`)}
          description={
            mode === 'approximate' && isLocating
              ? t('location.locating')
              : t(`location.modes.${mode}.description`, { city: location.cityName })
          }
          isSelected={mode === location.mode}
          onPress={() => changeMode(mode)}
        />
      ))}
    </View>
  );
}
