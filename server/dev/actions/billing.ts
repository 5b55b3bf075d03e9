import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { StoreEvent } from '../../src/adapters/receipt-verifier.js';
import { purchases, subscriptions } from '../../src/database/schema/billing.js';
import { ApiError } from '../../src/http/api-error.js';
import { verifyReceipt } from '../../src/modules/billing/purchase.service.js';
import { processStoreNotifications } from '../../src/modules/billing/store-notifications.service.js';
import { findSubscriptionRow } from '../../src/modules/billing/subscription.service.js';
import { publishAccountChange } from '../../src/rules/account-events.js';
import type { DevContext } from '../dev-context.js';
import { createFakePurchase, createFakeReceipt } from '../fake-receipt-verifier.js';
import type { DevAction } from './action.js';

async function deliverStoreEvent(context: DevContext, event: StoreEvent): Promise<void> {
  context.receiptVerifier.emit(event);
  await processStoreNotifications(context);
}

export const billingActions: DevAction[] = [
  {
    name: 'grant-premium',
    label: 'Grant Premium',
    async run(context, { memberId }) {
      const receipt = createFakeReceipt({
        transactionId: randomUUID(),
        buyerId: memberId,
        productId: 'm1',
        purchasedAt: context.clock.now().toISOString(),
      });
      await verifyReceipt(context, memberId, receipt);
    },
  },
  {
    name: 'toggle-premium-renewal',
    label: 'Cancel or resume Premium renewal',
    async run(context, { memberId }) {
      const row = await findSubscriptionRow(context.database, memberId);
      if (!row) throw new ApiError('not_found', 'the member has no subscription');
      await deliverStoreEvent(context, {
        type: row.willRenew ? 'canceled' : 'resumed',
        purchase: {
          kind: 'subscription',
          // A fake subscription has the id of its first transaction.
          transactionId: row.providerId,
          providerId: row.providerId,
          buyerId: memberId,
          productId: row.term,
          periodEnd: row.currentPeriodEnd,
        },
      });
    },
  },
  {
    name: 'expire-premium',
    label: 'Expire Premium',
    async run(context, { memberId }) {
      await context.database
        .update(subscriptions)
        .set({ willRenew: false, currentPeriodEnd: context.clock.now() })
        .where(eq(subscriptions.userId, memberId));
      publishAccountChange(context, memberId);
    },
  },
  {
    name: 'refund-purchase',
    label: 'Refund my last purchase',
    async run(context, { memberId }) {
      const [row] = await context.database
        .select()
        .from(purchases)
        .where(and(eq(purchases.userId, memberId), isNull(purchases.refundedAt)))
        .orderBy(desc(purchases.createdAt))
        .limit(1);
      if (!row) throw new ApiError('not_found', 'the member has no purchase to refund');
      const purchasedAt = row.createdAt.toISOString();
      const purchase = createFakePurchase({ ...row, buyerId: memberId, purchasedAt });
      await deliverStoreEvent(context, { type: 'refunded', purchase });
    },
  },
];
