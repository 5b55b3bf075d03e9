import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection.js';
import { feedPosts, feedRows } from '../database/schema/feed.js';
import { searchRows } from '../database/schema/search.js';
import { lockMembers } from '../database/transaction.js';

/** Moves the member's posts to his search row, or unlists them if he has none. Lock him first. */
export async function syncFeedRows(transaction: Transaction, memberId: string): Promise<void> {
  await transaction.delete(feedRows).where(eq(feedRows.userId, memberId));
  await transaction.insert(feedRows).select(
    transaction
      .select({
        isCityOnly: searchRows.isCityOnly,
        cellKey: searchRows.cellKey,
        latitudeE2: searchRows.latitudeE2,
        longitudeE2: searchRows.longitudeE2,
        postId: feedPosts.id,
        userId: feedPosts.userId,
        createdAt: feedPosts.createdAt,
      })
      .from(feedPosts)
      .innerJoin(searchRows, eq(searchRows.userId, feedPosts.userId))
      .where(eq(feedPosts.userId, memberId)),
  );
}

/** The only way to add posts: it also lists them at their authors' positions. */
export async function insertPosts(
  transaction: Transaction,
  posts: (typeof feedPosts.$inferInsert)[],
): Promise<void> {
  const authorIds = new Set(posts.map((post) => post.userId));
  await lockMembers(transaction, ...authorIds);
  await transaction.insert(feedPosts).values(posts);
  for (const authorId of authorIds) await syncFeedRows(transaction, authorId);
}
