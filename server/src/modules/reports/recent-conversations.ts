import { and, desc, eq, gt, lt, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { messages, participants } from '../../database/schema/chat.js';
import { decodeCursor, encodeCursor } from '../../http/cursor.js';
import type { RecentConversationPage } from './reports.schemas.js';

const PAGE_SIZE = 30;

const positionSchema = z.object({ lastMessageAt: z.coerce.date(), otherMemberId: z.string() });

function isAfterPosition({ lastMessageAt, otherMemberId }: z.infer<typeof positionSchema>) {
  return or(
    lt(participants.lastMessageAt, lastMessageAt),
    and(
      eq(participants.lastMessageAt, lastMessageAt),
      lt(participants.otherMemberId, otherMemberId),
    ),
  );
}

/**
 * Lists every conversation of the member, newest first, including those that a block hides. A row
 * holds nothing of the other member, so the list does not reveal who blocked him.
 */
export async function listRecentConversations(
  { database, keys }: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<RecentConversationPage> {
  const ownMessages = alias(messages, 'own_messages');
  const ownLastSequence = database
    .select({ sequence: ownMessages.sequence })
    .from(ownMessages)
    .where(
      and(
        eq(ownMessages.conversationId, participants.conversationId),
        eq(ownMessages.senderId, memberId),
        gt(ownMessages.sequence, participants.clearedSequence),
      ),
    )
    .orderBy(desc(ownMessages.sequence))
    .limit(1);
  const rows = await database
    .select({
      conversationId: participants.conversationId,
      otherMemberId: participants.otherMemberId,
      lastMessageAt: participants.lastMessageAt,
      ownLastMessage: { kind: messages.kind, body: messages.body },
    })
    .from(participants)
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, participants.conversationId),
        eq(messages.sequence, ownLastSequence),
      ),
    )
    .where(
      and(
        eq(participants.userId, memberId),
        cursor ? isAfterPosition(decodeCursor(keys, positionSchema, cursor)) : undefined,
      ),
    )
    .orderBy(desc(participants.lastMessageAt), desc(participants.otherMemberId))
    .limit(PAGE_SIZE + 1);

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    conversations: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? encodeCursor(keys, positionSchema.parse(lastRow)) : null,
  };
}
