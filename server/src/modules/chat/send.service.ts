import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database, Transaction } from '../../database/connection.js';
import { conversations, participants } from '../../database/schema/chat.js';
import { photos } from '../../database/schema/photos.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { notifyMembers } from '../../rules/notifications.js';
import { createUnavailableError } from '../../rules/visibility.js';
import { memoizeByObject } from '../../utils/memoize.js';
import type { Message } from './chat.schemas.js';
import { getMessages, type MessageKey } from './messages.service.js';
import { isSenderAdmitted, requireRemainingStart } from './send-rules.js';
import { appendMessage, readSendState } from './send.queries.js';

export interface Sender {
  memberId: string;
  isPremium: boolean;
}

export type MessagePayload =
  | { kind: 'text'; body: string }
  | { kind: 'photo'; photoId: string }
  | { kind: 'gift'; giftSendId: string };

export interface OutgoingMessage {
  clientId: string;
  recipientId: string;
  content: MessagePayload;
}

export interface StoredMessage extends MessageKey {
  senderId: string;
  recipientId: string;
  /** The sender had already used the `clientId`, and nothing was written. */
  isDuplicate: boolean;
}

async function startConversation(
  transaction: Transaction,
  sender: Sender,
  recipientId: string,
  now: Date,
): Promise<string> {
  if (!sender.isPremium) await requireRemainingStart(transaction, sender.memberId, now);
  const conversationId = randomUUID();
  await transaction
    .insert(conversations)
    .values({ id: conversationId, starterId: sender.memberId, lastSequence: 0, createdAt: now });
  await transaction.insert(participants).values([
    { conversationId, userId: sender.memberId, otherMemberId: recipientId, lastMessageAt: now },
    { conversationId, userId: recipientId, otherMemberId: sender.memberId, lastMessageAt: now },
  ]);
  return conversationId;
}

/** Lets the recipient read the photo. An upload is sent once. */
async function sharePhoto(
  transaction: Transaction,
  photoId: string,
  senderId: string,
  recipientId: string,
): Promise<void> {
  const [{ affectedRows }] = await transaction
    .update(photos)
    .set({ recipientId })
    .where(
      and(
        eq(photos.id, photoId),
        eq(photos.userId, senderId),
        eq(photos.purpose, 'chat'),
        isNull(photos.recipientId),
      ),
    );
  if (affectedRows === 0) {
    throw new ApiError('photo_invalid', 'photoId is not an unsent chat photo of the sender');
  }
}

/**
 * The only way to add a message: it applies blocks, `messageFrom` and the daily limit. It locks
 * both members, so call it first in the transaction, and call `publishMessage` after the commit.
 */
export async function storeMessage(
  context: Context,
  transaction: Transaction,
  sender: Sender,
  { clientId, recipientId, content }: OutgoingMessage,
): Promise<StoredMessage> {
  const senderId = sender.memberId;
  await lockMembers(transaction, senderId, recipientId);
  const { duplicate, ...pair } = await readSendState(transaction, senderId, recipientId, clientId);
  if (duplicate) return { ...duplicate, senderId, recipientId, isDuplicate: true };

  const now = context.clock.now();
  if (recipientId === senderId) throw createParameterError('recipientId', 'equals the sender');
  if (!pair.isRecipientVisible) throw createUnavailableError();
  if (
    pair.hasRestriction &&
    !(await isSenderAdmitted(transaction, { senderId, recipientId }, now))
  ) {
    throw new ApiError('messages_restricted', "the recipient's messageFrom excludes the sender");
  }
  if (content.kind === 'photo') {
    await sharePhoto(transaction, content.photoId, senderId, recipientId);
  }

  const conversationId =
    pair.conversationId ?? (await startConversation(transaction, sender, recipientId, now));
  const key = { conversationId, sequence: pair.lastSequence + 1 };
  await appendMessage(transaction, {
    ...key,
    ...content,
    id: randomUUID(),
    senderId,
    clientId,
    sentAt: now,
  });
  return { ...key, senderId, recipientId, isDuplicate: false };
}

/** Sends the events and the push for a committed message, unless it is a duplicate. */
export async function publishMessage(context: Context, stored: StoredMessage): Promise<Message> {
  const [message] = await getMessages(context.database, stored.senderId, [stored]);
  if (!message) throw new Error('publishMessage was called before the commit');
  if (stored.isDuplicate) return message;

  const { recipientId, conversationId } = stored;
  context.eventBus.publish({
    type: 'deliver',
    memberIds: [message.senderId, recipientId],
    event: { type: 'message.new', message, recipientId },
  });
  const isGift = message.kind === 'gift';
  if (isGift) {
    const event = { type: 'gift.received', conversationId } as const;
    context.eventBus.publish({ type: 'deliver', memberIds: [recipientId], event });
  }
  const kind = isGift ? 'gift' : 'message';
  await notifyMembers(context, [recipientId], { kind, targetId: conversationId });
  return message;
}

/** Stores a message in a transaction of its own, then publishes it. */
export async function sendMessage(
  context: Context,
  sender: Sender,
  outgoing: OutgoingMessage,
): Promise<Message> {
  const stored = await runTransaction(context.database, (transaction) =>
    storeMessage(context, transaction, sender, outgoing),
  );
  return publishMessage(context, stored);
}

const getRecipientQuery = memoizeByObject((database: Database) =>
  database
    .select({ otherMemberId: participants.otherMemberId })
    .from(participants)
    .where(
      and(
        eq(participants.conversationId, sql.placeholder('conversationId')),
        eq(participants.userId, sql.placeholder('senderId')),
      ),
    )
    .prepare(),
);

/** Ignores blocks, so that `storeMessage` can still acknowledge a known `clientId`. */
export async function getRecipientId(
  { database }: Context,
  senderId: string,
  conversationId: string,
): Promise<string> {
  const [participant] = await getRecipientQuery(database).execute({ conversationId, senderId });
  if (!participant) throw createUnavailableError();
  return participant.otherMemberId;
}
