import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { favorites } from '../../database/schema/relationships.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { createParameterError } from '../../http/api-error.js';
import { createPage, createPageClauses } from '../../http/paging.js';
import { getMemberSummaries, type Requester } from '../../rules/member-summary.js';
import { isVisibleTo, requireVisibleMember } from '../../rules/visibility.js';

/** Idempotent. The favorited member is not notified. */
export async function addFavorite(
  context: Context,
  userId: string,
  favoriteId: string,
): Promise<void> {
  if (favoriteId === userId) throw createParameterError('memberId', 'must be another member');
  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, userId, favoriteId);
    await requireVisibleMember(transaction, userId, favoriteId);
    await transaction
      .insert(favorites)
      .values({ userId, favoriteId, createdAt: context.clock.now() })
      .onDuplicateKeyUpdate({ set: { userId } });
  });
}

export async function removeFavorite(
  context: Context,
  userId: string,
  favoriteId: string,
): Promise<void> {
  await context.database
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.favoriteId, favoriteId)));
}

export async function listFavorites(context: Context, requester: Requester, cursor?: string) {
  const columns = { id: favorites.favoriteId, createdAt: favorites.createdAt };
  const { condition, order, limit } = createPageClauses(context.keys, columns, cursor);
  const rows = await context.database
    .select(columns)
    .from(favorites)
    .innerJoin(users, eq(users.id, favorites.favoriteId))
    .where(
      and(eq(favorites.userId, requester.memberId), isVisibleTo(requester.memberId), condition),
    )
    .orderBy(...order)
    .limit(limit);

  const { pageRows, nextCursor } = createPage(context.keys, rows);
  const memberIds = pageRows.map(({ id }) => id);
  const summaries = await getMemberSummaries(context, requester, memberIds);
  return { items: memberIds.flatMap((id) => summaries.get(id) ?? []), nextCursor };
}
