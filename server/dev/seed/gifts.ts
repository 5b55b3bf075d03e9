import { randomUUID } from 'node:crypto';
import { verifyReceipt } from '../../src/modules/billing/purchase.service.js';
import { listGifts, sendGift } from '../../src/modules/gifts/gifts.service.js';
import type { DevContext } from '../dev-context.js';
import { createFakeReceipt } from '../fake-receipt-verifier.js';
import type { SeededMembers } from './seeded-members.js';

/** A member in Lisbon buys a pack, then sends a gift to the free member and to the premium member. */
export async function seedGifts(
  context: DevContext,
  { free, premium, nearbyMembers }: SeededMembers,
): Promise<void> {
  const sender = nearbyMembers[11];
  const [coffee, rose] = await listGifts(context.database);
  if (!sender || !coffee || !rose) throw new Error('seedGifts needs 12 nearbyMembers and 2 gifts');

  const receipt = createFakeReceipt({
    transactionId: randomUUID(),
    buyerId: sender.id,
    productId: 'points500',
    purchasedAt: context.clock.now().toISOString(),
  });
  await verifyReceipt(context, sender.id, receipt);

  const orders = [
    { recipientId: free.id, giftId: rose.id, note: 'Your bio made me laugh' },
    { recipientId: premium.id, giftId: coffee.id, note: 'For the Monday ahead' },
  ];
  for (const order of orders) {
    await sendGift(
      context,
      { memberId: sender.id, isPremium: true },
      { ...order, idempotencyKey: randomUUID() },
    );
  }
}
