import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Gift } from '@/services/generated/api';
import { formatPoints } from '@/utils/format-points';
import { getGiftIllustration } from '@/utils/gift';

const GRID_CLASSES = '-m-[5px] flex-row flex-wrap';
const CELL_CLASSES = 'w-1/3 p-[5px]';
const SKELETON_CELL_COUNT = 9;

interface GiftGridProps {
  gifts: Gift[];
  selectedGift: Gift | undefined;
  onSelect(gift: Gift): void;
}

export function GiftGrid({ gifts, selectedGift, onSelect }: GiftGridProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('gifts.catalog.label')} className={GRID_CLASSES}>
      {gifts.map((gift) => (
        <View key={gift.id} className={CELL_CLASSES}>
          <SelectableCard
            label={t('gifts.catalog.giftLabel', { name: gift.name, pointCost: gift.pointCost })}
            isSelected={gift.id === selectedGift?.id}
            onPress={() => onSelect(gift)}
            className="grow items-center px-0.5"
          >
            <Illustration name={getGiftIllustration(gift)} size={64} />
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="mt-2 font-semibold"
            >
              {gift.name}
            </Text>
            <View className="mt-1 flex-row items-center gap-1">
              <Illustration name="coin" size={15} />
              <Text variant="small" className="font-semibold text-premium">
                {formatPoints(t, gift.pointCost)}
              </Text>
            </View>
          </SelectableCard>
        </View>
      ))}
    </View>
  );
}

/** Stands in for the recipient card and the grid. */
export function GiftShopSkeleton() {
  return (
    <Skeleton className="gap-4">
      <SkeletonBlock className="h-[60px] rounded-card" />
      <View className={GRID_CLASSES}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <View key={index} className={CELL_CLASSES}>
            <SkeletonBlock className="h-[138px] rounded-card" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
