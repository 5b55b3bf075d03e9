import { getTimeZone } from '@/utils/device-time';
import type { ApiClient } from './api-client';
import type { QueryParams } from './api-types';

type ViewerListQuery = NonNullable<QueryParams<'get', '/viewers/all'>>;

export type ViewerFilter = NonNullable<ViewerListQuery['filter']>;

export function recordView(apiClient: ApiClient, memberId: string) {
  return apiClient.request('post', '/members/{memberId}/views', { params: { memberId } });
}

export function getViewerOverview(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/viewers', { query: { timeZone: getTimeZone() }, signal });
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
