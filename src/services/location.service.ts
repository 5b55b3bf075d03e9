import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './api-client';
import { discoverQueryKey } from './discover.service';
import { feedQueryKey } from './feed.service';
import type { LocationUpdate, Position } from './generated/api';

export async function searchCities(apiClient: ApiClient, text: string, signal?: AbortSignal) {
  return (await apiClient.request('get', '/cities', { query: { q: text }, signal })).cities;
}

export function getCity(apiClient: ApiClient, cityId: number, signal?: AbortSignal) {
  return apiClient.request('get', '/cities/{cityId}', { params: { cityId }, signal });
}

export function updateLocation(apiClient: ApiClient, body: LocationUpdate) {
  return apiClient.request('put', '/me/location', { body });
}

export function updatePosition(apiClient: ApiClient, body: Position) {
  return apiClient.request('put', '/me/position', { body });
}

/** Refetches the lists that are searched from the member's own position. */
export function invalidateNearbyQueries(queryClient: QueryClient): void {
  for (const queryKey of [discoverQueryKey, feedQueryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
