import { convertToDeviceTime, getTimeZone } from '@/utils/device-time';
import type { ApiClient } from './api-client';
import type { QueryParams } from './api-types';

type ViewerListQuery = NonNullable<QueryParams<'get', '/viewers/all'>>;

export type ViewerFilter = NonNullable<ViewerListQuery['filter']>;
export type Overview = Awaited<ReturnType<typeof getViewerOverview>>;

export const viewersQueryKey = ['viewers'];
export const overviewQueryKey = [...viewersQueryKey, 'overview'];
/** Only these queries hold viewers from behind the lock. */
export const fullListQueryKey = [...viewersQueryKey, 'list'];

export function recordView(apiClient: ApiClient, memberId: string) {
  return apiClient.request('post', '/members/{memberId}/views', { params: { memberId } });
}

/** `openUntil` is converted to the device's clock. */
export async function getViewerOverview(apiClient: ApiClient, signal?: AbortSignal) {
  const query = { timeZone: getTimeZone() };
  const overview = await apiClient.request('get', '/viewers', { query, signal });
  const { openUntil, serverTime, viewerCount, freeViewers } = overview;
  return {
    ...overview,
    openUntil: openUntil && convertToDeviceTime(openUntil, serverTime),
    // Fixed here, because a block removes a free row from the cache without locking another.
    lockedCount: viewerCount - freeViewers.length,
  };
}

export function listViewers(apiClient: ApiClient, query: ViewerListQuery, signal?: AbortSignal) {
  return apiClient.request('get', '/viewers/all', { query, signal });
}

export function markViewersSeen(apiClient: ApiClient) {
  return apiClient.request('post', '/viewers/seen');
}

export function unlockViewers(apiClient: ApiClient, idempotencyKey: string) {
  return apiClient.request('post', '/viewers/unlock', { body: { idempotencyKey } });
}
