import type { ApiClient } from './api-client';

export const favoritesQueryKey = ['favorites'];
export const blocksQueryKey = ['blocks'];

/** The query holds a `MemberProfile`, or null for an unavailable member. */
export function getMemberQueryKey(memberId: string) {
  return ['member', memberId];
}

export function getMemberProfile(apiClient: ApiClient, memberId: string, signal?: AbortSignal) {
  return apiClient.request('get', '/members/{memberId}', { params: { memberId }, signal });
}

export function listFavorites(apiClient: ApiClient, cursor?: string, signal?: AbortSignal) {
  return apiClient.request('get', '/favorites', { query: { cursor }, signal });
}

export function setFavorite(apiClient: ApiClient, memberId: string, isFavorite: boolean) {
  const method = isFavorite ? 'put' : 'delete';
  return apiClient.request(method, '/favorites/{memberId}', { params: { memberId } });
}

export function listBlockedMembers(apiClient: ApiClient, cursor?: string, signal?: AbortSignal) {
  return apiClient.request('get', '/blocks', { query: { cursor }, signal });
}

export function setBlocked(apiClient: ApiClient, memberId: string, isBlocked: boolean) {
  const method = isBlocked ? 'put' : 'delete';
  return apiClient.request(method, '/blocks/{memberId}', { params: { memberId } });
}
