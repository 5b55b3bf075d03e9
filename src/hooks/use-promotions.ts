import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/context/dependencies';
import {
  getActivePromotions,
  startPromotion,
  type PromotionKind,
} from '@/services/promotions.service';
import { promotionTerms } from '@/utils/promotions';
import { useHasPassed } from './use-has-passed';
import { useReloadOnEvents } from './use-reload-on-events';
import { useSpendPoints } from './use-spend-points';

const promotionsQueryKey = ['promotions'];

/** A promotion leaves `active` at its end, without a request. */
export function usePromotions() {
  const { apiClient } = useDependencies();
  const query = useQuery({
    queryKey: promotionsQueryKey,
    queryFn: ({ signal }) => getActivePromotions(apiClient, signal),
    staleTime: 0,
    meta: { isPersisted: true },
  });
  useReloadOnEvents(promotionsQueryKey, 'viewer.new', 'account.changed');

  const findPromotion = (kind: PromotionKind) => query.data?.find((item) => item.kind === kind);
  const hasEnded = {
    boost: useHasPassed(findPromotion('boost')?.endsAt),
    spotlight: useHasPassed(findPromotion('spotlight')?.endsAt),
  };
  return { query, active: query.data?.filter(({ kind }) => !hasEnded[kind]) };
}

export function useStartPromotion(kind: PromotionKind) {
  const { t } = useTranslation();
  const { apiClient } = useDependencies();
  const { spendPoints, isPending } = useSpendPoints();
  const terms = promotionTerms[kind];

  const buyPromotion = () =>
    spendPoints({
      ...terms,
      itemId: kind,
      title: t(`promote.${kind}.confirmTitle`),
      message: t(`promote.${kind}.description`),
      confirmLabel: t('wallet.spend.confirm', { cost: terms.cost }),
      queryKey: promotionsQueryKey,
      send: (idempotencyKey) => startPromotion(apiClient, kind, idempotencyKey),
    });
  return { buyPromotion, isPending };
}
