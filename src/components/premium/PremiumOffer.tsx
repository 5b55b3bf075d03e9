import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useProducts } from '@/hooks/use-billing';
import { usePurchase } from '@/hooks/use-purchase';
import type { SubscriptionTerm } from '@/services/generated/api';
import { listTermOffers } from '@/utils/term-offers';
import { PremiumHero } from './PremiumHero';
import { PremiumLinks } from './PremiumLinks';
import { PurchaseDialog } from './PurchaseDialog';
import { StoreFallback } from './StoreFallback';
import { TermCard } from './TermCard';

const skeleton = (
  <Skeleton className="gap-2">
    {[0, 1, 2].map((index) => (
      <SkeletonBlock key={index} className="h-[62px] rounded-card" />
    ))}
  </Skeleton>
);

/** The Premium screen of a member without a running subscription. */
export function PremiumOffer() {
  const { t } = useTranslation();
  const products = useProducts();
  const purchase = usePurchase();
  const [selectedTerm, setSelectedTerm] = useState<SubscriptionTerm>();
  const offers = listTermOffers(products.data ?? []);
  const selectedOffer = offers.find(({ term }) => term === selectedTerm) ?? offers[0];

  const footer = (
    <>
      {selectedOffer && (
        <>
          <Button
            label={t('premium.subscribe')}
            isLoading={purchase.isPending}
            onPress={() => purchase.mutate(selectedOffer.term)}
          />
          <Text variant="small" className="text-center text-muted-foreground">
            {t(`premium.terms.${selectedOffer.term}.renewal`, {
              price: selectedOffer.formattedPrice,
            })}
          </Text>
        </>
      )}
      <PremiumLinks />
    </>
  );

  return (
    <ScrollBody footer={footer} className="pt-0">
      <PremiumHero />
      {selectedOffer ? (
        <View role="radiogroup" aria-label={t('premium.terms.label')} className="gap-2">
          {offers.map((offer, index) => (
            <TermCard
              key={offer.term}
              offer={offer}
              isBestValue={index === 0}
              isSelected={offer === selectedOffer}
              disabled={purchase.isPending}
              onPress={() => setSelectedTerm(offer.term)}
            />
          ))}
        </View>
      ) : (
        <StoreFallback query={products} skeleton={skeleton} />
      )}
      <PurchaseDialog purchase={purchase} />
    </ScrollBody>
  );
}
