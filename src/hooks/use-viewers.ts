import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { limits } from '@/services/generated/constants';
import { cursorPaging } from '@/services/paging';
import { hasErrorCode } from '@/services/request-error';
import {
  fullListQueryKey,
  getViewerOverview,
  listViewers,
  overviewQueryKey,
  unlockViewers,
  type ViewerFilter,
} from '@/services/viewers.service';
import { useHasPassed } from './use-has-passed';
import { useSpendPoints } from './use-spend-points';

/** `isOpen` turns false at the end of Premium or an unlock, without a request. */
export function useViewerOverview(isEnabled = true) {
  const { apiClient } = useDependencies();
  const query = useQuery({
    queryKey: overviewQueryKey,
    queryFn: ({ signal }) => getViewerOverview(apiClient, signal),
    enabled: isEnabled,
    meta: { isPersisted: true },
  });
  return { query, overview: query.data, isOpen: !useHasPassed(query.data?.openUntil) };
}

export function useFullViewerList(filter: ViewerFilter) {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...fullListQueryKey, filter],
    queryFn: ({ pageParam, signal }) =>
      listViewers(apiClient, { filter, cursor: pageParam }, signal),
    ...cursorPaging,
    enabled: useIsFocused(),
    meta: { isPersisted: filter === 'all' },
  });

  const isRefused = hasErrorCode(query.error, 'premium_required');
  useEffect(() => {
    if (isRefused) void queryClient.invalidateQueries({ queryKey: overviewQueryKey });
  }, [isRefused, queryClient]);
  return query;
}

export function useUnlockViewers() {
  const { t } = useTranslation();
  const { apiClient } = useDependencies();
  const { spendPoints, isPending } = useSpendPoints();
  const { viewerUnlockCost: cost, viewerUnlockHours: hours } = limits;

  const unlockList = () =>
    spendPoints({
      itemId: 'viewers',
      cost,
      durationMs: hours * HOUR_MS,
      illustration: 'eyes',
      title: t('viewers.unlock.title'),
      message: t('viewers.unlock.message', { hours }),
      confirmLabel: t('wallet.spend.confirm', { cost }),
      queryKey: overviewQueryKey,
      send: (idempotencyKey) => unlockViewers(apiClient, idempotencyKey),
    });
  return { unlockList, isPending };
}
