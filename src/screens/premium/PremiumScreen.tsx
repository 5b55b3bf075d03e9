import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { PremiumPlan } from '@/components/premium/PremiumPlan';
import { useMe } from '@/hooks/use-me';

export function PremiumScreen() {
  const navigation = useNavigation();
  const { isPremium } = useMe();

  // Once Premium starts, by a purchase or a restore, he returns to what he was doing.
  const wasPremium = useRef(isPremium);
  useEffect(() => {
    if (isPremium && !wasPremium.current && navigation.isFocused()) navigation.goBack();
    wasPremium.current = isPremium;
  }, [isPremium, navigation]);

  return (
    <Screen>
      <StackHeader />
      {isPremium ? <PremiumPlan /> : <PremiumOffer />}
    </Screen>
  );
}
