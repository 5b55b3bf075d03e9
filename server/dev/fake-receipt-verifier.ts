import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns';
import { z } from 'zod';
import type {
  ReceiptVerifier,
  StoreEvent,
  StoreNotification,
  VerifiedPurchase,
} from '../src/adapters/receipt-verifier.js';
import { pointPackIds, subscriptionTerms } from '../src/database/schema/billing.js';

const monthsByTerm = { m1: 1, m3: 3, m12: 12 };

/** The app's dev/fakeBilling.ts issues receipts in this format, as a query string. */
const fakeReceiptSchema = z.object({
  transactionId: z.uuid(),
  buyerId: z.uuid(),
  productId: z.enum([...subscriptionTerms, ...pointPackIds]),
  purchasedAt: z.iso.datetime(),
});

export type FakeReceiptFields = z.infer<typeof fakeReceiptSchema>;

export interface FakeReceiptVerifier extends ReceiptVerifier {
  /** Queues a notification, as the store would. */
  emit(event: StoreEvent): void;
}

export function createFakeReceipt(fields: FakeReceiptFields): string {
  return new URLSearchParams(fields).toString();
}

export function createFakePurchase(fields: FakeReceiptFields): VerifiedPurchase {
  const { transactionId, buyerId, productId, purchasedAt } = fields;
  if (productId !== 'm1' && productId !== 'm3' && productId !== 'm12') {
    return { kind: 'pack', transactionId, buyerId, productId };
  }
  const periodEnd = new Date(addMonths(purchasedAt, monthsByTerm[productId], { in: tz('UTC') }));
  return {
    kind: 'subscription',
    transactionId,
    buyerId,
    productId,
    providerId: transactionId,
    periodEnd,
  };
}

export function createFakeReceiptVerifier(): FakeReceiptVerifier {
  const notifications = new Map<string, StoreNotification>();
  return {
    async verify(receipt) {
      const result = fakeReceiptSchema.safeParse(Object.fromEntries(new URLSearchParams(receipt)));
      return result.success ? createFakePurchase(result.data) : null;
    },
    listNotifications: async () => [...notifications.values()],
    acknowledgeNotification: async (id) => void notifications.delete(id),
    emit(event) {
      const id = randomUUID();
      notifications.set(id, { ...event, id });
    },
  };
}
