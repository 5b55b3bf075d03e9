import { and, eq, gt, lte } from 'drizzle-orm';
import type { SubscriptionPurchase } from '../../adapters/receipt-verifier.js';
import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../database/connection.js';
import { subscriptions } from '../../database/schema/billing.js';
import { isPremiumAt } from '../../rules/entitlement.js';
import type { Subscription } from './billing.schemas.js';

export async function findSubscriptionRow(database: Queryable, memberId: string) {
  const [row] = await database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, memberId));
  return row;
}

export async function getSubscription(
  context: Context,
  memberId: string,
): Promise<Subscription | null> {
  const row = await findSubscriptionRow(context.database, memberId);
  if (!row) return null;
  if (!isPremiumAt(row.currentPeriodEnd, context.clock.now())) return { ...row, state: 'expired' };
  return { ...row, state: row.willRenew ? 'active' : 'expiring' };
}

/** Periods can arrive out of order, so one that ends before the stored period changes nothing. */
export async function extendSubscription(
  transaction: Transaction,
  purchase: SubscriptionPurchase,
): Promise<void> {
  const storedRow = await findSubscriptionRow(transaction, purchase.buyerId);
  if (storedRow && storedRow.currentPeriodEnd >= purchase.periodEnd) return;
  const row = {
    userId: purchase.buyerId,
    term: purchase.productId,
    willRenew: true,
    currentPeriodEnd: purchase.periodEnd,
    providerId: purchase.providerId,
  };
  await transaction.insert(subscriptions).values(row).onDuplicateKeyUpdate({ set: row });
}

/** SQL condition: the stored subscription is the purchase's, and no later period has been paid for. */
function isCurrentPeriod(purchase: SubscriptionPurchase) {
  return and(
    eq(subscriptions.userId, purchase.buyerId),
    eq(subscriptions.providerId, purchase.providerId),
    lte(subscriptions.currentPeriodEnd, purchase.periodEnd),
  );
}

export async function setRenewal(
  transaction: Transaction,
  purchase: SubscriptionPurchase,
  willRenew: boolean,
): Promise<void> {
  await transaction.update(subscriptions).set({ willRenew }).where(isCurrentPeriod(purchase));
}

export async function revokePeriod(
  transaction: Transaction,
  purchase: SubscriptionPurchase,
  now: Date,
): Promise<void> {
  await transaction
    .update(subscriptions)
    .set({ willRenew: false, currentPeriodEnd: now })
    .where(and(isCurrentPeriod(purchase), gt(subscriptions.currentPeriodEnd, now)));
}
