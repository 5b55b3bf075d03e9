import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { feedPosts } from '../../database/schema/feed.js';
import { lockMembers } from '../../database/transaction.js';
import { insertPosts } from '../../rules/feed-rows.js';
import { addDuration, HOUR_MS } from '../../utils/time.js';

const PHOTO_BATCH_MS = HOUR_MS;

interface UploadedPhoto {
  id: string;
  userId: string;
  createdAt: Date;
}

/** Call `announcePost` after the transaction commits. */
export async function createJoinedPost(
  transaction: Transaction,
  memberId: string,
  createdAt: Date,
): Promise<void> {
  await insertPosts(transaction, [
    { id: randomUUID(), userId: memberId, kind: 'joined', createdAt },
  ]);
}

async function canPostPhoto(transaction: Transaction, photo: UploadedPhoto): Promise<boolean> {
  const [owner] = await transaction.select().from(users).where(eq(users.id, photo.userId));
  if (!owner?.setupCompletedAt) return false;
  const posts = await transaction
    .select({
      kind: feedPosts.kind,
      createdAt: feedPosts.createdAt,
      isDeleted: feedPosts.isDeleted,
    })
    .from(feedPosts)
    .where(eq(feedPosts.userId, photo.userId));

  // A photo from setup would announce a member who joined unannounced or deleted that post.
  const isFromSetup = photo.createdAt <= owner.setupCompletedAt;
  const isAnnounced = posts.some(({ kind, isDeleted }) => kind === 'joined' && !isDeleted);
  if (isFromSetup && !isAnnounced) return false;

  const batchStart = addDuration(photo.createdAt, -PHOTO_BATCH_MS);
  return !posts.some(({ kind, createdAt }) => kind === 'photo' && createdAt >= batchStart);
}

/**
 * Posts a newly approved profile photo. Photos that were uploaded together give one post, however
 * far apart their approvals are. When it returns true, call `announcePost` after the commit.
 */
export async function createPhotoPost(
  transaction: Transaction,
  photo: UploadedPhoto,
  createdAt: Date,
): Promise<boolean> {
  await lockMembers(transaction, photo.userId);
  if (!(await canPostPhoto(transaction, photo))) return false;
  await insertPosts(transaction, [
    { id: randomUUID(), userId: photo.userId, kind: 'photo', photoId: photo.id, createdAt },
  ]);
  return true;
}
