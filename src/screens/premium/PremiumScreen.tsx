import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { useIsTitleInHeader } from '@/components/premium/PremiumHero';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { PremiumPlan } from '@/components/premium/PremiumPlan';
import { Illustration } from '@/components/ui/Illustration';
import { useMe } from '@/hooks/use-me';

export function PremiumScreen() {
  const { t } = useTranslation();
  const isTitleInHeader = useIsTitleInHeader();
  const navigation = useNavigation();
  const { isPremium } = useMe();

  // Once Premium starts, by a purchase or a restore, the previous screen returns.
  const wasPremium = useRef(isPremium);
  useEffect(() => {
    if (isPremium && !wasPremium.current && navigation.isFocused()) navigation.goBack();
    wasPremium.current = isPremium;
  }, [isPremium, navigation]);

  return (
    <Screen>
      {isTitleInHeader ? (
        <StackHeader title={t('premium.title')}>
          <Illustration name="crown" size={40} />
        </StackHeader>
      ) : (
        <StackHeader />
      )}
      {isPremium ? <PremiumPlan /> : <PremiumOffer />}
    </Screen>
  );
}
