import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { conversations, participants } from '../../database/schema/chat.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import type { MessageKey } from './messages.service.js';
import { findParticipant, isReadableBy, type Participant } from './participants.js';

type ReceiptState = 'delivered' | 'read';

function publishReceipt(
  context: Context,
  state: ReceiptState,
  { conversationId, userId: recipientId, otherMemberId: senderId }: Participant,
  sequence: number,
): void {
  context.eventBus.publish({
    type: 'deliver',
    // The reader's other devices clear their unread counts with the same event.
    memberIds: state === 'read' ? [senderId, recipientId] : [senderId],
    event: { type: 'message.state', state, conversationId, senderId, recipientId, sequence },
  });
}

async function markDelivered(
  database: Database,
  { userId, otherMemberId }: Participant,
  sequence: number,
): Promise<boolean> {
  const [{ affectedRows }] = await database.execute(sql`
    update participants set delivered_sequence = ${sequence}
    where user_id = ${userId} and other_member_id = ${otherMemberId} and delivered_sequence < ${sequence}`);
  return affectedRows > 0;
}

/** The lock keeps a concurrent send from changing the unread messages while they are counted. */
function markRead(
  database: Database,
  participant: Participant,
  sequence: number,
): Promise<boolean> {
  const { userId, otherMemberId } = participant;
  return runTransaction(database, async (transaction) => {
    await lockMembers(transaction, userId);
    const [{ affectedRows }] = await transaction.execute(sql`
      update participants
      set read_sequence = ${sequence}, delivered_sequence = greatest(delivered_sequence, ${sequence}),
        unread_count = (select count(*) from messages
          where messages.conversation_id = ${participant.conversationId} and sequence > ${sequence}
            and sequence > participants.cleared_sequence and sender_id <> ${userId})
      where user_id = ${userId} and other_member_id = ${otherMemberId} and read_sequence < ${sequence}`);
    return affectedRows > 0;
  });
}

/** Ignores a receipt that is repeated, or that names no message which the member may read. */
export async function recordReceipt(
  context: Context,
  memberId: string,
  state: ReceiptState,
  { conversationId, sequence }: MessageKey,
): Promise<void> {
  const participant = await findParticipant(context.database, memberId, conversationId);
  if (!participant || sequence > participant.lastSequence) return;
  const markReceipt = state === 'read' ? markRead : markDelivered;
  if (await markReceipt(context.database, participant, sequence))
    publishReceipt(context, state, participant, sequence);
}

/** Marks as delivered the messages that arrived while the member had no socket. */
export async function recordPendingDeliveries(context: Context, memberId: string): Promise<void> {
  const pendingRows = await context.database
    .select({ conversationId: conversations.id, sequence: conversations.lastSequence })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .innerJoin(users, eq(users.id, participants.otherMemberId))
    .where(
      and(
        isReadableBy(memberId),
        gt(participants.unreadCount, 0),
        lt(participants.deliveredSequence, conversations.lastSequence),
      ),
    );
  for (const key of pendingRows) await recordReceipt(context, memberId, 'delivered', key);
}
