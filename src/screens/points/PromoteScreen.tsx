import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { PointsPill } from '@/components/points/PointsPill';
import { ActivePromotionCard } from '@/components/promote/ActivePromotionCard';
import { PromotionOffer } from '@/components/promote/PromotionOffer';
import { PromotionPreview } from '@/components/promote/PromotionPreview';
import { PromoteSkeleton } from '@/components/skeleton/PromoteSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { usePromotions } from '@/hooks/use-promotions';
import type { PromotionKind } from '@/services/promotions.service';

const KINDS: PromotionKind[] = ['boost', 'spotlight'];

export function PromoteScreen() {
  const { t } = useTranslation();
  const { query, active } = usePromotions();
  const offeredKinds = KINDS.filter((kind) => !active?.some((item) => item.kind === kind));

  return (
    <Screen>
      <StackHeader title={t('promote.title')}>
        <PointsPill />
      </StackHeader>
      <ScrollBody className="gap-3">
        {active ? (
          <>
            <OfflineBanner />
            {active.length === 0 && <PromotionPreview />}
            {active.map((promotion) => (
              <ActivePromotionCard key={promotion.kind} promotion={promotion} />
            ))}
            {offeredKinds.map((kind) => (
              <PromotionOffer key={kind} kind={kind} />
            ))}
          </>
        ) : (
          <QueryFallback query={query} skeleton={<PromoteSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
