import { and, asc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../database/connection.js';
import { feedPosts } from '../../database/schema/feed.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { insertPosts } from '../../rules/feed-rows.js';
import { requireVisibleMember } from '../../rules/visibility.js';
import { requireAllowedText } from '../../rules/word-filter.js';
import { addDuration, DAY_MS, getSecondsUntil } from '../../utils/time.js';
import type { NewStatus } from './feed.schemas.js';
import { announcePost } from './post-announcement.js';

async function requireStatusAllowance(transaction: Transaction, userId: string, now: Date) {
  const windowStart = addDuration(now, -DAY_MS);
  const statuses = await transaction
    .select({ createdAt: feedPosts.createdAt })
    .from(feedPosts)
    .where(
      and(
        eq(feedPosts.userId, userId),
        eq(feedPosts.kind, 'status'),
        gt(feedPosts.createdAt, windowStart),
      ),
    )
    .orderBy(asc(feedPosts.createdAt));
  const limit = limits.statusPostsPerDay;
  const blockingStatus = statuses.at(-limit);
  if (!blockingStatus) return;

  const retryAt = addDuration(blockingStatus.createdAt, DAY_MS);
  throw new ApiError('post_limit_reached', `status posts are limited to ${limit} per 24 hours`, {
    limit,
    retryAfterSeconds: getSecondsUntil(retryAt, now),
  });
}

export async function createStatusPost(
  context: Context,
  userId: string,
  { id, text }: NewStatus,
): Promise<void> {
  const createdAt = context.clock.now();
  const isCreated = await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, userId);
    const [existingPost] = await transaction.select().from(feedPosts).where(eq(feedPosts.id, id));
    if (existingPost?.userId === userId) return false;
    if (existingPost) throw createParameterError('id', 'is already in use');

    // The account can have been deleted or suspended while this request waited for the lock.
    await requireVisibleMember(transaction, userId, userId);
    requireAllowedText('text', text);
    await requireStatusAllowance(transaction, userId, createdAt);
    await insertPosts(transaction, [{ id, userId, kind: 'status', text, createdAt }]);
    return true;
  });
  if (isCreated) announcePost(context, userId);
}

/** Changes nothing when the post is unknown or another member's. */
export function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  return erasePost(context.database, userId, postId);
}

/** Keeps the row without its content. See `feedPosts.isDeleted`. */
export async function erasePost(
  database: Queryable,
  userId: string,
  postId: string,
): Promise<void> {
  await database
    .update(feedPosts)
    .set({ isDeleted: true, text: null, photoId: null })
    .where(and(eq(feedPosts.id, postId), eq(feedPosts.userId, userId)));
}
