import { and, eq, gt, lt, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { conversations, messages, participants } from '../../database/schema/chat.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import type { MessageKey } from './messages.service.js';
import { findParticipant, isReadableBy, matchesPair, type Participant } from './participants.js';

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

function countUnread(transaction: Transaction, participant: Participant, readSequence: number) {
  return transaction.$count(
    messages,
    and(
      eq(messages.conversationId, participant.conversationId),
      gt(messages.sequence, Math.max(readSequence, participant.clearedSequence)),
      ne(messages.senderId, participant.userId),
    ),
  );
}

/** Ignores a receipt that is repeated, or that names no message which the member may read. */
export async function recordReceipt(
  context: Context,
  memberId: string,
  state: ReceiptState,
  { conversationId, sequence }: MessageKey,
): Promise<void> {
  const updatedParticipant = await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, memberId);
    const participant = await findParticipant(transaction, memberId, conversationId);
    if (!participant || sequence <= participant[`${state}Sequence`]) return undefined;
    if (sequence > participant.lastSequence) return undefined;

    const readChanges = state === 'read' && {
      readSequence: sequence,
      unreadCount: await countUnread(transaction, participant, sequence),
    };
    await transaction
      .update(participants)
      .set({ deliveredSequence: Math.max(participant.deliveredSequence, sequence), ...readChanges })
      .where(matchesPair(memberId, participant.otherMemberId));
    return participant;
  });
  if (updatedParticipant) publishReceipt(context, state, updatedParticipant, sequence);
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
