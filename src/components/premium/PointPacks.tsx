import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { usePointPackOffers } from '@/hooks/use-billing';
import { usePurchase } from '@/hooks/use-purchase';
import type { PointPack } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { PurchaseDialog } from './PurchaseDialog';
import { StoreFallback } from './StoreFallback';

interface PackCardProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  offer: PointPack & { formattedPrice: string };
  isHighlighted: boolean;
  isLoading: boolean;
}

function PackCard({ offer, isHighlighted, isLoading, ...props }: PackCardProps) {
  const { t } = useTranslation();
  const { points, bonus, formattedPrice } = offer;
  return (
    <Touchable
      label={t('premium.packs.label', { points, bonus, formattedPrice })}
      haptic="impact"
      aria-busy={isLoading}
      className={mergeClasses(
        'flex-1 items-center justify-between rounded-card border-2 px-1 py-3',
        isHighlighted ? 'border-primary bg-primary-tint' : 'border-transparent bg-card',
        props.disabled && !isLoading && 'opacity-50',
      )}
      {...props}
    >
      <Text variant="heading">{t('premium.packs.points', { points })}</Text>
      <Text
        variant="small"
        className={mergeClasses(
          'mt-0.5 text-center font-semibold',
          isHighlighted ? 'text-foreground' : 'text-accent',
        )}
      >
        {t('premium.packs.bonus', { bonus })}
      </Text>
      <View className="mt-2.5 min-h-9 min-w-16 max-w-full justify-center rounded-full bg-primary px-3">
        {isLoading ? (
          <Spinner color="primary-foreground" />
        ) : (
          <Text
            variant="caption"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center font-semibold text-primary-foreground"
          >
            {formattedPrice}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const skeleton = (
  <Skeleton className="flex-row gap-2.5">
    {[0, 1, 2].map((index) => (
      <SkeletonBlock key={index} className="h-[116px] flex-1 rounded-card" />
    ))}
  </Skeleton>
);

export function PointPacks() {
  const query = usePointPackOffers();
  const purchase = usePurchase();
  const offers = query.data;
  if (!offers?.length) return <StoreFallback query={query} skeleton={skeleton} />;

  return (
    <View className="flex-row gap-2.5">
      {offers.map((offer) => (
        <PackCard
          key={offer.id}
          offer={offer}
          isHighlighted={offer === offers.at(-1)}
          isLoading={purchase.isPending && purchase.variables === offer.id}
          disabled={purchase.isPending}
          onPress={() => purchase.mutate(offer.id)}
        />
      ))}
      <PurchaseDialog purchase={purchase} />
    </View>
  );
}
