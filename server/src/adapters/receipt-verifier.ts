import type { PointPackId, SubscriptionTerm } from '../database/schema/billing.js';

interface StoreTransaction {
  transactionId: string;
  /** The member id that the app attached when it started the purchase. */
  buyerId: string;
}

export interface PackPurchase extends StoreTransaction {
  kind: 'pack';
  productId: PointPackId;
}

/** One paid period. Each renewal is a new transaction with the same `providerId`. */
export interface SubscriptionPurchase extends StoreTransaction {
  kind: 'subscription';
  productId: SubscriptionTerm;
  providerId: string;
  periodEnd: Date;
}

export type VerifiedPurchase = PackPurchase | SubscriptionPurchase;

export type StoreEvent =
  | { type: 'refunded'; purchase: VerifiedPurchase }
  | { type: 'renewed' | 'canceled' | 'resumed'; purchase: SubscriptionPurchase };

export type StoreNotification = StoreEvent & { id: string };

/** The server's side of the app store. An unreachable store is reported with an `OutageError`. */
export interface ReceiptVerifier {
  /** Resolves to null when the store does not confirm the receipt. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
  /** Oldest first. A notification is listed again until it is acknowledged. */
  listNotifications(): Promise<StoreNotification[]>;
  acknowledgeNotification(notificationId: string): Promise<void>;
}

/** No store is integrated, so production accepts no receipt. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
  verify: () => Promise.resolve(null),
  listNotifications: () => Promise.resolve([]),
  acknowledgeNotification: () => Promise.resolve(),
};
