import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Transaction } from '../database/connection.js';
import { sessions, users } from '../database/schema/accounts.js';
import { participants } from '../database/schema/chat.js';
import { syncSearchRow } from './search-row.js';
import { syncViewVisibility } from './view-visibility.js';
import { isUnblocked } from './visibility.js';

/** Changes the status with all that follows from it: sessions, the search row and views. */
export async function setAccountStatus(
  transaction: Transaction,
  memberId: string,
  status: typeof users.$inferSelect.status,
): Promise<void> {
  await transaction.update(users).set({ status }).where(eq(users.id, memberId));
  await transaction.delete(sessions).where(eq(sessions.userId, memberId));
  await syncSearchRow(transaction, memberId);
  await syncViewVisibility(transaction, memberId);
}

/** After a suspension or deletion commits: closes his sockets and updates his chat partners. */
export async function publishAccountClosure(context: Context, memberId: string): Promise<void> {
  context.eventBus.publish({ type: 'disconnect', memberId });
  const partners = await context.database
    .select({ id: participants.otherMemberId })
    .from(participants)
    .where(
      and(eq(participants.userId, memberId), isUnblocked(memberId, participants.otherMemberId)),
    );
  context.eventBus.publish({
    type: 'deliver',
    memberIds: partners.map(({ id }) => id),
    event: { type: 'member.unavailable', memberId },
  });
}
