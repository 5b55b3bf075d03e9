import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { countMatches, discoverQueryKey, searchMembers } from '@/services/discover.service';
import type { DiscoverRequest } from '@/services/generated/api';
import { meQueryKey } from '@/services/me.service';
import { cursorPaging, keepFirstPage } from '@/services/paging';
import { hasErrorCode } from '@/services/request-error';
import { criteriaChanged, type DiscoverMode, type SearchCriteria } from '@/store/discover.slice';
import { pickFreeFilters } from '@/utils/filters';
import { useDebouncedValue } from './use-debounced-value';
import { useMe } from './use-me';
import { useAppDispatch, useAppSelector } from './use-store';

const GRID_STALE_TIME_MS = 2 * MINUTE_MS;
const COUNT_DEBOUNCE_MS = 200;

export function useSearchCriteria(mode: DiscoverMode) {
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.discover.filters);
  const radiusKm = useAppSelector((state) => state.discover.radiusKm[mode]);
  const criteria = useMemo(() => ({ filters, radiusKm }), [filters, radiusKm]);
  return [
    criteria,
    (newCriteria: SearchCriteria) => dispatch(criteriaChanged(newCriteria)),
  ] as const;
}

export function useExploreCity() {
  return useAppSelector((state) => state.discover.recentCities[0]);
}

/** Without Premium the advanced filters keep their values, and the search leaves them out. */
function useSearchRequest(
  mode: DiscoverMode,
  { radiusKm, filters }: SearchCriteria,
): DiscoverRequest {
  const { isPremium } = useMe();
  const city = useExploreCity();
  return {
    mode,
    cityId: mode === 'explore' ? city?.id : undefined,
    radiusKm,
    filters: isPremium ? filters : pickFreeFilters(filters),
  };
}

export function useMemberSearch(mode: DiscoverMode, isActive: boolean) {
  const { apiClient } = useDependencies();
  const queryClient = useQueryClient();
  const [criteria] = useSearchCriteria(mode);
  const request = useSearchRequest(mode, criteria);
  const queryKey = [...discoverQueryKey, 'search', request];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      searchMembers(apiClient, { ...request, cursor: pageParam }, signal).catch(
        async (error: unknown) => {
          // Premium ended on the server. Reloading the account repeats the search without its filters.
          if (hasErrorCode(error, 'premium_required'))
            await queryClient.invalidateQueries({ queryKey: meQueryKey });
          throw error;
        },
      ),
    ...cursorPaging,
    enabled: isActive,
    staleTime: GRID_STALE_TIME_MS,
    meta: { isPersisted: true },
  });

  /** Loads the first page again, and none of the later ones. */
  function restartSearch() {
    queryClient.setQueryData(queryKey, keepFirstPage, { updatedAt: query.dataUpdatedAt });
    return query.refetch({ throwOnError: true });
  }

  return { query, request, restartSearch };
}

export function useMatchCount(mode: DiscoverMode, criteria: SearchCriteria) {
  const { apiClient } = useDependencies();
  const request = useSearchRequest(mode, useDebouncedValue(criteria, COUNT_DEBOUNCE_MS));
  return useQuery({
    queryKey: [...discoverQueryKey, 'count', request],
    queryFn: ({ signal }) => countMatches(apiClient, request, signal),
    enabled: mode === 'nearby' || request.cityId !== undefined,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
  });
}
