import { and, asc, between, eq, ne, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { messages } from '../../database/schema/chat.js';
import { gifts, giftSends } from '../../database/schema/gifts.js';
import { photos } from '../../database/schema/photos.js';
import { createParameterError } from '../../http/api-error.js';
import type { Message, MessagePage, MessageQuery } from './chat.schemas.js';
import { requireParticipant } from './participants.js';

const PAGE_SIZE = 50;

export type MessageKey = Pick<Message, 'conversationId' | 'sequence'>;

async function selectMessages(
  database: Queryable,
  readerId: string,
  condition: SQL | undefined,
): Promise<Message[]> {
  // The sender still sees a hidden photo: its removal would tell him who reported it.
  const isPhotoShown = or(ne(photos.state, 'hidden'), eq(photos.userId, readerId));
  const rows = await database
    .select({
      message: messages,
      isSenderDeleted: eq(users.status, 'deleted').mapWith(Boolean),
      photo: {
        id: photos.id,
        thumbhash: photos.thumbhash,
        width: photos.width,
        height: photos.height,
      },
      gift: { name: gifts.name, icon: gifts.icon },
      giftNote: giftSends.note,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(photos, and(eq(photos.id, messages.photoId), isPhotoShown))
    .leftJoin(giftSends, eq(giftSends.id, messages.giftSendId))
    .leftJoin(gifts, eq(gifts.id, giftSends.giftId))
    .where(condition)
    .orderBy(asc(messages.sequence));

  // Only text outlives its sender's account, also before the erasure job has run.
  return rows.map(({ message, isSenderDeleted, photo, gift, giftNote }) => {
    const { photoId, giftSendId, sentAt, ...fields } = message;
    return {
      ...fields,
      photo: isSenderDeleted ? null : photo,
      gift: gift && { ...gift, note: isSenderDeleted ? null : giftNote },
      sentAt: sentAt.toISOString(),
    };
  });
}

/** Loads messages by primary key, without an access check. */
export async function getMessages(
  database: Queryable,
  readerId: string,
  keys: MessageKey[],
): Promise<Message[]> {
  if (keys.length === 0) return [];
  const conditions = keys.map(({ conversationId, sequence }) =>
    and(eq(messages.conversationId, conversationId), eq(messages.sequence, sequence)),
  );
  return selectMessages(database, readerId, or(...conditions));
}

async function getSequence(
  database: Queryable,
  conversationId: string,
  parameter: keyof MessageQuery,
  messageId: string,
): Promise<number> {
  const [message] = await database
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.conversationId, conversationId)));
  if (!message) throw createParameterError(parameter, 'not a message of this conversation');
  return message.sequence;
}

/** Lists the newest page, the page that precedes `before`, or the page that follows `after`. */
export async function listMessages(
  database: Queryable,
  memberId: string,
  conversationId: string,
  { after, before }: MessageQuery,
): Promise<MessagePage> {
  const participant = await requireParticipant(database, memberId, conversationId);
  const afterSequence = after ? await getSequence(database, conversationId, 'after', after) : 0;
  const oldest = Math.max(participant.clearedSequence, afterSequence) + 1;
  const newest = before
    ? (await getSequence(database, conversationId, 'before', before)) - 1
    : participant.lastSequence;

  // Sequences have no gaps, so a page is a key range and costs the same under any join plan.
  const first = after ? oldest : Math.max(oldest, newest - PAGE_SIZE + 1);
  const last = Math.min(newest, first + PAGE_SIZE - 1);
  const items = await selectMessages(
    database,
    memberId,
    and(eq(messages.conversationId, conversationId), between(messages.sequence, first, last)),
  );
  return { items, hasMore: newest - oldest >= PAGE_SIZE };
}
