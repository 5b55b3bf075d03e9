import { and, asc, between, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { messages } from '../../database/schema/chat.js';
import { gifts, giftSends } from '../../database/schema/gifts.js';
import { photos } from '../../database/schema/photos.js';
import { createParameterError } from '../../http/api-error.js';
import { findMessageSequence } from '../../rules/message-sequence.js';
import { memoizeByObject } from '../../utils/memoize.js';
import type { Message, MessagePage, MessageQuery } from './chat.schemas.js';
import { requireParticipant } from './participants.js';

const PAGE_SIZE = 50;

export type MessageKey = Pick<Message, 'conversationId' | 'sequence'>;

function prepareMessageQuery(database: Database, condition: SQL | undefined) {
  // The sender still sees a hidden photo: its removal would tell him who reported it.
  const isPhotoShown = or(
    ne(photos.state, 'hidden'),
    eq(photos.userId, sql.placeholder('readerId')),
  );
  return database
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
    .orderBy(asc(messages.sequence))
    .prepare();
}

const getMessageQueries = memoizeByObject((database: Database) => ({
  byKeys: prepareMessageQuery(
    database,
    sql`(${messages.conversationId}, ${messages.sequence}) in (${sql.placeholder('keys')})`,
  ),
  byRange: prepareMessageQuery(
    database,
    and(
      eq(messages.conversationId, sql.placeholder('conversationId')),
      between(messages.sequence, sql.placeholder('first'), sql.placeholder('last')),
    ),
  ),
}));

type MessageRows = Awaited<ReturnType<ReturnType<typeof prepareMessageQuery>['execute']>>;

/** Only text outlives its sender's account, also before the erasure job has run. */
function createMessages(rows: MessageRows): Message[] {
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
  database: Database,
  readerId: string,
  keys: MessageKey[],
): Promise<Message[]> {
  if (keys.length === 0) return [];
  const keyPairs = keys.map(({ conversationId, sequence }) => [conversationId, sequence]);
  return createMessages(
    await getMessageQueries(database).byKeys.execute({ readerId, keys: keyPairs }),
  );
}

async function getSequence(
  database: Database,
  conversationId: string,
  parameter: keyof MessageQuery,
  messageId: string,
): Promise<number> {
  const sequence = await findMessageSequence(database, conversationId, messageId);
  if (sequence === undefined)
    throw createParameterError(parameter, 'not a message of this conversation');
  return sequence;
}

/** Lists the newest page, the page that precedes `before`, or the page that follows `after`. */
export async function listMessages(
  database: Database,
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
  const rows = await getMessageQueries(database).byRange.execute({
    readerId: memberId,
    conversationId,
    first,
    last,
  });
  return { items: createMessages(rows), hasMore: newest - oldest >= PAGE_SIZE };
}
