import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { getCity, searchCities } from '@/services/location.service';

const CITY_STALE_TIME_MS = DAY_MS;
const SEARCH_CACHE_TIME_MS = 5 * MINUTE_MS;

export function useCity(cityId: number | null | undefined) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: ['city', cityId],
    queryFn: cityId ? ({ signal }) => getCity(apiClient, cityId, signal) : skipToken,
    staleTime: CITY_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

/** Lists the popular cities for an empty `text`. Earlier results stay while the next ones load. */
export function useCitySearch(text: string) {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: ['cities', text],
    queryFn: ({ signal }) => searchCities(apiClient, text, signal),
    staleTime: CITY_STALE_TIME_MS,
    gcTime: SEARCH_CACHE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
