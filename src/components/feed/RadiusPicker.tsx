import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { limits } from '@/services/generated/constants';

interface RadiusPickerProps {
  radiusKm: number;
  onChange(radiusKm: number): void;
}

export function RadiusPicker({ radiusKm, onChange }: RadiusPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const formatRadius = (distanceKm: number) => t('common.member.distance', { distanceKm });

  return (
    <>
      <Chip
        variant="tinted"
        icon={MapPin}
        trailingIcon={ChevronDown}
        label={formatRadius(radiusKm)}
        aria-label={t('feed.radius.button', { radiusKm })}
        className="min-h-11 px-4"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('feed.radius.title')} onClose={() => setIsOpen(false)}>
          <Text className="text-muted-foreground">{t('feed.radius.description')}</Text>
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            {limits.radiusStepsKm.map((stepKm) => (
              <SelectableCard
                key={stepKm}
                label={formatRadius(stepKm)}
                isSelected={stepKm === radiusKm}
                className="grow basis-[30%] items-center px-1 py-3.5"
                onPress={() => {
                  setIsOpen(false);
                  onChange(stepKm);
                }}
              >
                <Text variant="label">{formatRadius(stepKm)}</Text>
              </SelectableCard>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
