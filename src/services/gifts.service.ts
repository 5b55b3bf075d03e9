import type { ApiClient } from './api-client';
import type { GiftOrder } from './generated/api';

export async function listGifts(apiClient: ApiClient, signal?: AbortSignal) {
  return (await apiClient.request('get', '/gifts', { signal })).items;
}

export function sendGift(apiClient: ApiClient, body: GiftOrder) {
  return apiClient.request('post', '/gifts/sends', { body });
}
