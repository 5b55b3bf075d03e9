import type { ApiClient } from './api-client';
import type { DiscoverRequest } from './generated/api';

export const discoverQueryKey = ['discover'];

export function searchMembers(apiClient: ApiClient, body: DiscoverRequest, signal: AbortSignal) {
  return apiClient.request('post', '/discover/search', { body, signal });
}

export function countMatches(apiClient: ApiClient, body: DiscoverRequest, signal: AbortSignal) {
  return apiClient.request('post', '/discover/count', { body, signal });
}
