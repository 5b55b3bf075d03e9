import { sql } from 'drizzle-orm';
import { selectRows, type Transaction } from '../../database/connection.js';
import type { messages } from '../../database/schema/chat.js';
import { isVisibleTo } from '../../rules/visibility.js';
import type { MessageKey } from './messages.service.js';

// Every message runs these statements, so they are few, and SQL text, which Drizzle renders fastest.

interface SendState {
  /** The message that the sender already sent with this `clientId`. */
  duplicate: MessageKey | null;
  isRecipientVisible: boolean;
  /** The recipient's `messageFrom` is not `everyone`. */
  hasRestriction: boolean;
  /** Null before the pair's first message. */
  conversationId: string | null;
  lastSequence: number;
}

interface SendStateRow {
  duplicateConversationId: string | null;
  duplicateSequence: number;
  visibleRecipientId: string | null;
  messageFrom: string | null;
  conversationId: string | null;
  lastSequence: number | null;
}

export async function readSendState(
  transaction: Transaction,
  senderId: string,
  recipientId: string,
  clientId: string,
): Promise<SendState> {
  const [row] = await selectRows<SendStateRow>(
    transaction,
    sql`
    select messages.conversation_id as duplicateConversationId, messages.sequence as duplicateSequence,
      (select id from users where id = ${recipientId} and ${isVisibleTo(senderId)}) as visibleRecipientId,
      (select message_from from privacy_settings where user_id = ${recipientId}) as messageFrom,
      conversations.id as conversationId, last_sequence as lastSequence
    from users as sender
    left join messages on sender_id = sender.id and client_id = ${clientId}
    left join participants on user_id = sender.id and other_member_id = ${recipientId}
    left join conversations on conversations.id = participants.conversation_id
    where sender.id = ${senderId}`,
  );
  if (!row) throw new Error('senderId is not in the users table');
  const { duplicateConversationId, duplicateSequence } = row;
  return {
    duplicate: duplicateConversationId
      ? { conversationId: duplicateConversationId, sequence: duplicateSequence }
      : null,
    isRecipientVisible: row.visibleRecipientId !== null,
    hasRestriction: row.messageFrom !== 'everyone',
    conversationId: row.conversationId,
    lastSequence: row.lastSequence ?? 0,
  };
}

/** Inserts the message, and advances its conversation and both participants. */
export async function appendMessage(
  transaction: Transaction,
  message: typeof messages.$inferInsert,
): Promise<void> {
  const { conversationId, sequence, senderId, sentAt } = message;
  await transaction.execute(sql`
    insert into messages (conversation_id, sequence, id, sender_id, client_id, kind, body, photo_id, gift_send_id, sent_at)
    values (${conversationId}, ${sequence}, ${message.id}, ${senderId}, ${message.clientId}, ${message.kind},
      ${message.body ?? null}, ${message.photoId ?? null}, ${message.giftSendId ?? null}, ${sentAt})`);
  await transaction.execute(sql`
    update conversations join participants on conversation_id = conversations.id
    set last_sequence = ${sequence}, last_message_at = ${sentAt},
      sent_sequence = if(user_id = ${senderId}, ${sequence}, sent_sequence),
      unread_count = if(user_id = ${senderId}, unread_count, unread_count + 1)
    where conversations.id = ${conversationId}`);
}
