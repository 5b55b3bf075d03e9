import { getTimeZone } from '@/utils/device-time';
import type { ApiClient } from './api-client';

export const walletQueryKey = ['wallet'];
export const pointHistoryQueryKey = [...walletQueryKey, 'history'];

export function getWallet(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/wallet', { query: { timeZone: getTimeZone() }, signal });
}

export function getPointHistory(apiClient: ApiClient, cursor?: string, signal?: AbortSignal) {
  return apiClient.request('get', '/wallet/history', { query: { cursor }, signal });
}

export function claimBonuses(apiClient: ApiClient) {
  return apiClient.request('post', '/wallet/bonuses', { body: { timeZone: getTimeZone() } });
}

export function getInviteStatus(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/invites', { signal });
}
