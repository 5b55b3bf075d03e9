import { randomUUID } from 'expo-crypto';
import type { Billing, ProductId, StorePurchase } from '@/adapters/billing';
import { getDevSetting, setDevSetting } from './dev-settings';

const prices: Record<ProductId, number> = {
  m1: 9.99,
  m3: 23.99,
  m12: 59.99,
  points500: 4.99,
  points1000: 8.99,
  points2500: 19.99,
};

export const storeBehaviors = ['success', 'cancel', 'failure', 'pending', 'unavailable'] as const;
export type StoreBehavior = (typeof storeBehaviors)[number];

interface FakeTransaction extends StorePurchase {
  productId: ProductId;
  state: 'pending' | 'purchased' | 'finished';
}

export interface FakeBilling extends Billing {
  approvePendingPurchases(): Promise<void>;
}

export const getStoreBehavior = () => getDevSetting<StoreBehavior>('storeBehavior', 'success');
export const setStoreBehavior = (behavior: StoreBehavior) =>
  setDevSetting('storeBehavior', behavior);

// Like a store, the fake remembers its transactions across restarts of the app.
const loadTransactions = () => getDevSetting<FakeTransaction[]>('storeTransactions', []);
const saveTransactions = (transactions: FakeTransaction[]) =>
  setDevSetting('storeTransactions', transactions);

async function setTransactionState(transactionId: string, state: FakeTransaction['state']) {
  const transactions = await loadTransactions();
  await saveTransactions(
    transactions.map((item) => (item.transactionId === transactionId ? { ...item, state } : item)),
  );
}

/** The server's dev/fake-receipt-verifier.ts reads this receipt format. */
async function createTransaction(
  productId: ProductId,
  buyerId: string,
  state: FakeTransaction['state'],
) {
  const transactionId = randomUUID();
  const purchasedAt = new Date().toISOString();
  const receipt = new URLSearchParams({
    transactionId,
    buyerId,
    productId,
    purchasedAt,
  }).toString();
  const transaction = { transactionId, receipt, productId, state };
  await saveTransactions([...(await loadTransactions()), transaction]);
  return transaction;
}

/** `manageSubscription` stands in for the store's own page. */
export function createFakeBilling(manageSubscription: () => Promise<void>): FakeBilling {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  return {
    async getProducts() {
      if ((await getStoreBehavior()) === 'unavailable') return [];
      return Object.entries(prices).map(([id, price]) => ({
        id: id as ProductId,
        price,
        currencyCode: 'EUR',
        formattedPrice: `€${price}`,
      }));
    },
    async purchase(productId, buyerId) {
      switch (await getStoreBehavior()) {
        case 'success':
          return {
            status: 'purchased',
            purchase: await createTransaction(productId, buyerId, 'purchased'),
          };
        case 'pending':
          await createTransaction(productId, buyerId, 'pending');
          return { status: 'pending' };
        case 'cancel':
          return { status: 'canceled' };
        default:
          return { status: 'failed' };
      }
    },
    async restore() {
      const paid = (await loadTransactions()).filter(({ state }) => state !== 'pending');
      const subscription = paid.filter(({ productId }) => !productId.startsWith('points')).at(-1);
      return paid.filter((item) => item.state === 'purchased' || item === subscription);
    },
    onUpdate(callback) {
      listeners.add(callback);
      return () => listeners.delete(callback);
    },
    finish: (transactionId) => setTransactionState(transactionId, 'finished'),
    manageSubscription,
    async approvePendingPurchases() {
      const pending = (await loadTransactions()).filter(({ state }) => state === 'pending');
      for (const transaction of pending) {
        await setTransactionState(transaction.transactionId, 'purchased');
        for (const listener of listeners) listener(transaction);
      }
    },
  };
}
