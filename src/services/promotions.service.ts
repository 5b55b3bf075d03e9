import type { ApiClient } from './api-client';
import type { ActivePromotion } from './generated/api';

export type PromotionKind = ActivePromotion['kind'];

export function getPromotionStatus(apiClient: ApiClient, signal?: AbortSignal) {
  return apiClient.request('get', '/promotions', { signal });
}

export function startPromotion(apiClient: ApiClient, kind: PromotionKind, idempotencyKey: string) {
  return apiClient.request('post', '/promotions', { body: { kind, idempotencyKey } });
}
