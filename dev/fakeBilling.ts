import type { Billing } from '@/adapters/billing';

export type FakeBilling = Billing;

export function createFakeBilling(_apiUrl: string): FakeBilling {
  return {};
}
