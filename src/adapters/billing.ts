import type { PointPackId, SubscriptionTerm } from '@/services/generated/api';

export type ProductId = PointPackId | SubscriptionTerm;

export interface Product {
  id: ProductId;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The price as the store itself shows it. */
  formattedPrice: string;
}

export interface StorePurchase {
  transactionId: string;
  /** Opaque to the app. The server confirms it with the store. */
  receipt: string;
}

type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  /** `pending`: the payment awaits approval, and arrives later through `onUpdate` or `restore`. */
  | { status: 'pending' | 'canceled' | 'failed' };

/** The app's side of the app store. */
export interface Billing {
  /** Empty when this build has no store. */
  getProducts(): Promise<Product[]>;
  /** The store writes `buyerId` into the receipt, which binds the purchase to that account. */
  purchase(productId: ProductId, buyerId: string): Promise<PurchaseOutcome>;
  /** Lists the unfinished purchases and the current subscription, without a prompt. */
  restore(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchase`. Returns the function that unsubscribes. */
  onUpdate(callback: (purchase: StorePurchase) => void): () => void;
  /** Tells the store that the server has recorded the purchase. */
  finish(transactionId: string): Promise<void>;
  /** Opens the store's page for canceling or changing the subscription. */
  manageSubscription(): Promise<void>;
}

/** No store is integrated, so production offers no products. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => [],
  onUpdate: () => () => undefined,
  finish: async () => undefined,
  manageSubscription: async () => undefined,
};
