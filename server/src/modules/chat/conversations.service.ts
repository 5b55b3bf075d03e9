import { and, desc, eq, exists, gt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { conversations, participants } from '../../database/schema/chat.js';
import { favorites } from '../../database/schema/relationships.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { createPageClauses, splitPage } from '../../http/paging.js';
import { getMemberSummaries } from '../../rules/member-summary.js';
import type { Session } from '../../rules/sessions.js';
import { createUnavailableError } from '../../rules/visibility.js';
import type {
  Conversation,
  ConversationDetail,
  ConversationPage,
  ConversationQuery,
} from './chat.schemas.js';
import { getMessages } from './messages.service.js';
import { isReadableBy, matchesPair, requireParticipant } from './participants.js';
import { countRemainingStarts, isSenderAdmitted } from './send-rules.js';

const PAGE_SIZE = 20;

const otherParticipants = alias(participants, 'other_participants');
const positionColumns = { createdAt: participants.lastMessageAt, id: participants.otherMemberId };

/** Three queries for any number of rows, latest message first. */
async function selectConversations(
  context: Context,
  session: Session,
  condition: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const rows = await context.database
    .select({
      participant: participants,
      lastSequence: conversations.lastSequence,
      deliveredSequence: otherParticipants.deliveredSequence,
      readSequence: otherParticipants.readSequence,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.otherMemberId))
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .innerJoin(
      otherParticipants,
      and(
        eq(otherParticipants.userId, participants.otherMemberId),
        eq(otherParticipants.otherMemberId, participants.userId),
      ),
    )
    .where(and(isReadableBy(session.memberId), condition))
    .orderBy(desc(participants.lastMessageAt), desc(participants.otherMemberId))
    .limit(limit);

  const memberIds = rows.map(({ participant }) => participant.otherMemberId);
  const lastMessageKeys = rows
    .filter((row) => row.lastSequence > row.participant.clearedSequence)
    .map((row) => ({ conversationId: row.participant.conversationId, sequence: row.lastSequence }));
  const [members, lastMessages] = await Promise.all([
    getMemberSummaries(context, session, memberIds),
    getMessages(context.database, session.memberId, lastMessageKeys),
  ]);

  return rows.map(({ participant, deliveredSequence, readSequence }) => ({
    id: participant.conversationId,
    memberId: participant.otherMemberId,
    member: members.get(participant.otherMemberId) ?? null,
    lastMessage:
      lastMessages.find(({ conversationId }) => conversationId === participant.conversationId) ??
      null,
    unreadCount: participant.unreadCount,
    hasReplied: participant.sentSequence > 0,
    deliveredSequence,
    readSequence,
  }));
}

function matchesFilter({ database }: Context, filter: ConversationQuery['filter']) {
  if (filter === 'unread') return gt(participants.unreadCount, 0);
  if (filter !== 'favorites') return undefined;
  return exists(
    database
      .select({ favoriteId: favorites.favoriteId })
      .from(favorites)
      .where(
        and(
          eq(favorites.userId, participants.userId),
          eq(favorites.favoriteId, participants.otherMemberId),
        ),
      ),
  );
}

export async function listConversations(
  context: Context,
  session: Session,
  { filter, cursor }: ConversationQuery,
): Promise<ConversationPage> {
  const condition = and(
    gt(conversations.lastSequence, participants.clearedSequence),
    matchesFilter(context, filter),
    createPageClauses(context.keys, positionColumns, cursor).condition,
  );
  const rows = await selectConversations(context, session, condition, PAGE_SIZE + 1);
  const { pageRows, nextCursor } = splitPage(context.keys, rows, PAGE_SIZE, (row) => ({
    createdAt: row.lastMessage?.sentAt,
    id: row.memberId,
  }));
  return { items: pageRows, nextCursor };
}

export async function getConversation(
  context: Context,
  session: Session,
  conversationId: string,
): Promise<Conversation> {
  const condition = eq(participants.conversationId, conversationId);
  const [conversation] = await selectConversations(context, session, condition, 1);
  if (!conversation) throw createUnavailableError();
  return conversation;
}

/** All that the conversation screen needs, also before the pair's first message. */
export async function getConversationDetail(
  context: Context,
  session: Session,
  memberId: string,
): Promise<ConversationDetail> {
  const { database } = context;
  const now = context.clock.now();
  const [[conversation], canReceiveReply] = await Promise.all([
    selectConversations(context, session, eq(participants.otherMemberId, memberId), 1),
    isSenderAdmitted(database, { senderId: memberId, recipientId: session.memberId }, now),
  ]);
  if (conversation) {
    const { member } = conversation;
    return { member, conversation, canReceiveReply, remainingStartCount: null };
  }

  const member = (await getMemberSummaries(context, session, [memberId])).get(memberId);
  if (!member || memberId === session.memberId) throw createUnavailableError();
  const remainingStartCount = session.isPremium
    ? null
    : await countRemainingStarts(database, session.memberId, now);
  return { member, conversation: null, canReceiveReply, remainingStartCount };
}

export async function countUnreadMessages(context: Context, memberId: string): Promise<number> {
  const [row] = await context.database
    .select({ unreadCount: sql`coalesce(sum(${participants.unreadCount}), 0)`.mapWith(Number) })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.otherMemberId))
    .where(and(isReadableBy(memberId), gt(participants.unreadCount, 0)));
  return row?.unreadCount ?? 0;
}

/** Deletes the history for this member only. The other member gets no read receipt from it. */
export async function clearConversation(
  context: Context,
  memberId: string,
  conversationId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, memberId);
    const participant = await requireParticipant(transaction, memberId, conversationId);
    await transaction
      .update(participants)
      .set({ clearedSequence: participant.lastSequence, unreadCount: 0 })
      .where(matchesPair(memberId, participant.otherMemberId));
  });
}
