import { convertToDeviceTime } from '@/utils/device-time';
import type { ApiClient } from './api-client';
import type { ActivePromotion } from './generated/api';

export type PromotionKind = ActivePromotion['kind'];

/** `startsAt` and `endsAt` are converted to the device's clock. */
export async function getActivePromotions(
  apiClient: ApiClient,
  signal?: AbortSignal,
): Promise<ActivePromotion[]> {
  const { active, serverTime } = await apiClient.request('get', '/promotions', { signal });
  return active.map((promotion) => ({
    ...promotion,
    startsAt: convertToDeviceTime(promotion.startsAt, serverTime),
    endsAt: convertToDeviceTime(promotion.endsAt, serverTime),
  }));
}

export function startPromotion(apiClient: ApiClient, kind: PromotionKind, idempotencyKey: string) {
  return apiClient.request('post', '/promotions', { body: { kind, idempotencyKey } });
}
