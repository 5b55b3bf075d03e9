import { randomUUID } from 'node:crypto';
import { and, eq, gte } from 'drizzle-orm';
import type { Transaction } from '../../database/connection.js';
import { feedPosts } from '../../database/schema/feed.js';
import { lockMembers } from '../../database/transaction.js';
import { addDuration, HOUR_MS } from '../../utils/time.js';

const PHOTO_BATCH_MS = HOUR_MS;

/** Call `announcePost` after the transaction commits. */
export async function createJoinedPost(
  transaction: Transaction,
  memberId: string,
  createdAt: Date,
): Promise<void> {
  await transaction
    .insert(feedPosts)
    .values({ id: randomUUID(), userId: memberId, kind: 'joined', createdAt });
}

/**
 * Posts a newly approved profile photo. Photos that were uploaded together give one post, however
 * far apart their approvals are. When it returns true, call `announcePost` after the commit.
 */
export async function createPhotoPost(
  transaction: Transaction,
  photo: { id: string; userId: string; createdAt: Date },
  createdAt: Date,
): Promise<boolean> {
  await lockMembers(transaction, photo.userId);
  const batchPostCount = await transaction.$count(
    feedPosts,
    and(
      eq(feedPosts.userId, photo.userId),
      eq(feedPosts.kind, 'photo'),
      gte(feedPosts.createdAt, addDuration(photo.createdAt, -PHOTO_BATCH_MS)),
    ),
  );
  if (batchPostCount > 0) return false;

  await transaction
    .insert(feedPosts)
    .values({
      id: randomUUID(),
      userId: photo.userId,
      kind: 'photo',
      photoId: photo.id,
      createdAt,
    });
  return true;
}
