import { and, eq, ne } from 'drizzle-orm';
import type { StoreEvent } from '../../adapters/receipt-verifier.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { runTransaction } from '../../database/transaction.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { grantPurchase, refundPurchase } from './purchase.service.js';
import { setRenewal } from './subscription.service.js';

async function applyStoreEvent(
  transaction: Transaction,
  event: StoreEvent,
  now: Date,
): Promise<void> {
  // A store subscription outlives its account, and must not write new rows for a deleted member.
  const [buyer] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, event.purchase.buyerId), ne(users.status, 'deleted')))
    .for('update');
  if (!buyer) return;

  if (event.type === 'refunded') return refundPurchase(transaction, event.purchase, now);
  // A change of renewal can overtake the verification of the period that it refers to.
  await grantPurchase(transaction, event.purchase, now);
  if (event.type !== 'renewed')
    await setRenewal(transaction, event.purchase, event.type === 'resumed');
}

/** Applies the store's refunds, renewals and cancellations in order, acknowledging each after commit. */
export async function processStoreNotifications(context: Context): Promise<void> {
  for (const notification of await context.receiptVerifier.listNotifications()) {
    await runTransaction(context.database, (transaction) =>
      applyStoreEvent(transaction, notification, context.clock.now()),
    );
    publishAccountChange(context, notification.purchase.buyerId);
    await context.receiptVerifier.acknowledgeNotification(notification.id);
  }
}
