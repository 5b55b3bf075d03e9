import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/context/dependencies';
import { useProducts, useSubscription } from '@/hooks/use-billing';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { Subscription } from '@/services/generated/api';
import { formatFullDate } from '@/utils/format-time';
import { PremiumHero } from './PremiumHero';
import { PremiumLinks } from './PremiumLinks';

function PlanCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { term, state, currentPeriodEnd } = subscription;
  return (
    <Card className="mt-2 gap-1 bg-premium-tint">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" className="shrink">
          {t(`premium.terms.${term}.name`)}
        </Text>
        <Badge
          label={t(`premium.plan.${state}.badge`)}
          tone={state === 'active' ? 'primary' : 'accent'}
        />
      </View>
      <Text className="text-premium">
        {t(`premium.plan.${state}.date`, { date: formatFullDate(currentPeriodEnd) })}
      </Text>
    </Card>
  );
}

const skeleton = (
  <Skeleton>
    <SkeletonBlock className="mt-2 h-[82px] rounded-card" />
  </Skeleton>
);

/** The Premium screen of a subscriber. It offers Manage, never a second term. */
export function PremiumPlan() {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const query = useSubscription();
  const hasStore = useProducts().data?.length !== 0;
  const management = useMutation({
    mutationFn: () => billing.manageSubscription(),
    onSuccess: () => query.refetch(),
    onError: useErrorToast(),
  });

  const footer = (
    <>
      {hasStore && (
        <Button
          variant="outline"
          label={t('premium.plan.manage')}
          isLoading={management.isPending}
          onPress={() => management.mutate()}
        />
      )}
      <Text variant="small" className="text-center text-muted-foreground">
        {t('premium.plan.manageHint')}
      </Text>
      <PremiumLinks />
    </>
  );

  return (
    <ScrollBody footer={footer} className="pt-0">
      {query.data && <OfflineBanner />}
      <PremiumHero />
      {query.data ? (
        <PlanCard subscription={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollBody>
  );
}
