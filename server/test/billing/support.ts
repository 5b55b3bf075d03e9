import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createFakePurchase, createFakeReceipt } from '../../dev/fake-receipt-verifier.js';
import { pointEntries } from '../../src/database/schema/points.js';
import { processStoreNotifications } from '../../src/modules/billing/store-notifications.service.js';

/** A payment that the store has taken and the server has not heard of yet. */
export function createStorePayment(server, buyer, productId) {
  const fields = {
    transactionId: randomUUID(),
    buyerId: buyer.id,
    productId,
    purchasedAt: server.clock.now().toISOString(),
  };
  return { receipt: createFakeReceipt(fields), purchase: createFakePurchase(fields) };
}

export function sendReceipt(member, receipt) {
  return member.api.post('/billing/verify').send({ receipt });
}

export async function buyProduct(server, buyer, productId) {
  const payment = createStorePayment(server, buyer, productId);
  await sendReceipt(buyer, payment.receipt).expect(200);
  return payment;
}

export async function deliverStoreEvent(server, type, purchase) {
  server.context.receiptVerifier.emit({ type, purchase });
  await processStoreNotifications(server.context);
}

export function listLedgerEntries(server, member) {
  return server.context.database
    .select({ reason: pointEntries.reason, delta: pointEntries.delta })
    .from(pointEntries)
    .where(eq(pointEntries.userId, member.id))
    .orderBy(pointEntries.id);
}
