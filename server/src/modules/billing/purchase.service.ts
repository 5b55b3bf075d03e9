import { eq } from 'drizzle-orm';
import type { VerifiedPurchase } from '../../adapters/receipt-verifier.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { purchases } from '../../database/schema/billing.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { recordPointEntry } from '../../rules/ledger.js';
import type { PurchaseResult } from './billing.schemas.js';
import { pointPacks } from './point-packs.js';
import { extendSubscription, revokePeriod } from './subscription.service.js';

/** The lock on the buyer serializes every verification and refund of this transaction. */
async function lockAndFindPurchaseRow(transaction: Transaction, purchase: VerifiedPurchase) {
  await lockMembers(transaction, purchase.buyerId);
  const [row] = await transaction
    .select()
    .from(purchases)
    .where(eq(purchases.transactionId, purchase.transactionId));
  return row;
}

function createPurchaseRow({ transactionId, buyerId, productId }: VerifiedPurchase, now: Date) {
  return { transactionId, userId: buyerId, productId, createdAt: now };
}

/** Gives the buyer what he paid for, once per store transaction. */
export async function grantPurchase(
  transaction: Transaction,
  purchase: VerifiedPurchase,
  now: Date,
): Promise<PurchaseResult> {
  const storedRow = await lockAndFindPurchaseRow(transaction, purchase);
  if (storedRow?.refundedAt) return { status: 'refunded', creditedPoints: 0 };
  if (storedRow) return { status: 'alreadyGranted', creditedPoints: storedRow.creditedPoints };

  const row = createPurchaseRow(purchase, now);
  if (purchase.kind === 'subscription') {
    await transaction.insert(purchases).values(row);
    await extendSubscription(transaction, purchase);
    return { status: 'granted', creditedPoints: 0 };
  }

  const { points, bonus } = pointPacks[purchase.productId];
  const creditedPoints = points + bonus;
  await transaction.insert(purchases).values({ ...row, creditedPoints });
  await recordPointEntry(transaction, {
    userId: purchase.buyerId,
    delta: creditedPoints,
    reason: 'purchase',
    refId: purchase.transactionId,
    createdAt: now,
  });
  return { status: 'granted', creditedPoints };
}

/** Takes back what was granted, once. An unverified purchase is recorded so that it never is. */
export async function refundPurchase(
  transaction: Transaction,
  purchase: VerifiedPurchase,
  now: Date,
): Promise<void> {
  const storedRow = await lockAndFindPurchaseRow(transaction, purchase);
  if (storedRow?.refundedAt) return;
  await transaction
    .insert(purchases)
    .values({ ...createPurchaseRow(purchase, now), refundedAt: now })
    .onDuplicateKeyUpdate({ set: { refundedAt: now } });

  if (purchase.kind === 'subscription') {
    await revokePeriod(transaction, purchase, now);
  } else if (storedRow) {
    await recordPointEntry(transaction, {
      userId: purchase.buyerId,
      delta: -storedRow.creditedPoints,
      reason: 'refund',
      refId: purchase.transactionId,
      createdAt: now,
    });
  }
}

export async function verifyReceipt(
  context: Context,
  memberId: string,
  receipt: string,
): Promise<PurchaseResult> {
  const purchase = await context.receiptVerifier.verify(receipt);
  if (!purchase) throw new ApiError('receipt_invalid', 'the store did not confirm the receipt');
  if (purchase.buyerId !== memberId) {
    throw new ApiError('receipt_already_used', 'the receipt belongs to another account');
  }
  const result = await runTransaction(context.database, (transaction) =>
    grantPurchase(transaction, purchase, context.clock.now()),
  );
  if (result.status === 'granted') publishAccountChange(context, memberId);
  return result;
}
