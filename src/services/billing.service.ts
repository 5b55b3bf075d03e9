import type { Billing, StorePurchase } from '@/adapters/billing';
import type { ApiClient } from './api-client';

export async function listPointPacks(apiClient: ApiClient, signal?: AbortSignal) {
  return (await apiClient.request('get', '/billing/packs', { signal })).packs;
}

export async function getSubscription(apiClient: ApiClient, signal?: AbortSignal) {
  return (await apiClient.request('get', '/billing/subscription', { signal })).subscription;
}

/** A purchase is finished only once the server has recorded it; until then the store redelivers it. */
export async function verifyPurchase(
  apiClient: ApiClient,
  billing: Billing,
  { receipt, transactionId }: StorePurchase,
) {
  const result = await apiClient.request('post', '/billing/verify', { body: { receipt } });
  await billing.finish(transactionId);
  return result;
}
