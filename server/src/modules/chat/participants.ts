import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { conversations, participants } from '../../database/schema/chat.js';
import { createUnavailableError, isUnblocked } from '../../rules/visibility.js';
import { memoizeByObject } from '../../utils/memoize.js';

export type Participant = typeof participants.$inferSelect & { lastSequence: number };

export function matchesPair(memberId: string, otherMemberId: string): SQL | undefined {
  return and(eq(participants.userId, memberId), eq(participants.otherMemberId, otherMemberId));
}

/**
 * SQL condition on `participants` joined to the other member's `users` row: the member may read this
 * conversation. A block or a suspension hides it; a deleted account does not.
 */
export function isReadableBy(memberId: string | Placeholder): SQL {
  return sql`(${participants.userId} = ${memberId} and ${users.status} <> 'suspended' and ${isUnblocked(memberId, participants.otherMemberId)})`;
}

const getParticipantQuery = memoizeByObject((database: Queryable) =>
  database
    .select({ participant: participants, lastSequence: conversations.lastSequence })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .innerJoin(users, eq(users.id, participants.otherMemberId))
    .where(
      and(
        eq(participants.conversationId, sql.placeholder('conversationId')),
        isReadableBy(sql.placeholder('memberId')),
      ),
    )
    .prepare(),
);

export async function findParticipant(
  database: Queryable,
  memberId: string,
  conversationId: string,
): Promise<Participant | undefined> {
  const [row] = await getParticipantQuery(database).execute({ conversationId, memberId });
  return row && { ...row.participant, lastSequence: row.lastSequence };
}

/** An unknown conversation, a hidden one and one of other members get the same answer. */
export async function requireParticipant(
  database: Queryable,
  memberId: string,
  conversationId: string,
): Promise<Participant> {
  const participant = await findParticipant(database, memberId, conversationId);
  if (!participant) throw createUnavailableError();
  return participant;
}
