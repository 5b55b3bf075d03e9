import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { messages, participants } from '../../database/schema/chat.js';
import { createPage, createPageClauses } from '../../http/paging.js';
import type { RecentConversationPage } from './reports.schemas.js';

/**
 * Lists every conversation of the member, newest first, including those that a block hides. A row
 * holds nothing of the other member, so the list does not reveal who blocked him.
 */
export async function listRecentConversations(
  { database, keys }: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<RecentConversationPage> {
  const position = { createdAt: participants.lastMessageAt, id: participants.otherMemberId };
  const page = createPageClauses(keys, position, cursor);
  const rows = await database
    .select({
      ...position,
      conversationId: participants.conversationId,
      ownLastMessage: { kind: messages.kind, body: messages.body },
    })
    .from(participants)
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, participants.conversationId),
        eq(messages.sequence, participants.sentSequence),
        gt(messages.sequence, participants.clearedSequence),
      ),
    )
    .where(and(eq(participants.userId, memberId), page.condition))
    .orderBy(...page.order)
    .limit(page.limit);

  const { pageRows, nextCursor } = createPage(keys, rows);
  const items = pageRows.map(({ conversationId, createdAt, ownLastMessage }) => ({
    conversationId,
    lastMessageAt: createdAt,
    ownLastMessage,
  }));
  return { items, nextCursor };
}
