import { randomUUID } from 'node:crypto';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { gifts, giftSends } from '../../database/schema/gifts.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { getBalance, recordPointEntry } from '../../rules/ledger.js';
import type { Message } from '../chat/chat.schemas.js';
import { publishMessage, storeMessage, type Sender } from '../chat/send.service.js';
import type { Gift, GiftOrder } from './gifts.schemas.js';

export function listGifts(database: Queryable): Promise<Gift[]> {
  return database
    .select()
    .from(gifts)
    .where(eq(gifts.active, true))
    .orderBy(asc(gifts.pointCost), asc(gifts.name));
}

async function getActiveGift(database: Queryable, giftId: string): Promise<Gift> {
  const [gift] = await database
    .select()
    .from(gifts)
    .where(and(eq(gifts.id, giftId), eq(gifts.active, true)));
  if (!gift)
    throw new ApiError('not_found', 'giftId is not in the catalog', { parameter: 'giftId' });
  return gift;
}

/** The debit and the message commit together, so a refused gift costs nothing. */
export async function sendGift(
  context: Context,
  sender: Sender,
  { idempotencyKey, giftId, recipientId, note }: GiftOrder,
): Promise<{ message: Message; balance: number }> {
  const giftSendId = randomUUID();
  const { stored, balance } = await runTransaction(context.database, async (transaction) => {
    const stored = await storeMessage(context, transaction, sender, {
      clientId: idempotencyKey,
      recipientId,
      content: { kind: 'gift', giftSendId },
    });
    if (stored.isDuplicate)
      return { stored, balance: await getBalance(transaction, sender.memberId) };

    const gift = await getActiveGift(transaction, giftId);
    const createdAt = context.clock.now();
    await transaction.insert(giftSends).values({
      id: giftSendId,
      giftId,
      fromId: sender.memberId,
      toId: recipientId,
      note: note || null,
      createdAt,
    });
    const { balance } = await recordPointEntry(transaction, {
      userId: sender.memberId,
      delta: -gift.pointCost,
      reason: 'gift',
      refId: giftSendId,
      createdAt,
    });
    return { stored, balance };
  });

  const message = await publishMessage(context, stored);
  if (message.kind !== 'gift') {
    throw createParameterError('idempotencyKey', 'is the clientId of a message that is not a gift');
  }
  return { message, balance };
}
