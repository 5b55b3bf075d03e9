import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { photos } from '../../database/schema/photos.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { syncMainPhoto } from '../../rules/main-photo.js';
import { createPhotoPost } from '../feed/automatic-posts.js';
import { announcePost } from '../feed/post-announcement.js';

export interface PhotoApproval {
  ownerId: string;
  isPosted: boolean;
}

/**
 * Makes a pending profile photo visible to others. Throws `not_found` for a removed photo, and
 * `already_resolved` for an approved or hidden one. Call `publishPhotoApproval` after the commit.
 */
export async function applyPhotoApproval(
  transaction: Transaction,
  photoId: string,
  now: Date,
): Promise<PhotoApproval> {
  const [photo] = await transaction
    .select()
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.purpose, 'profile')));
  if (!photo) throw new ApiError('not_found', 'no profile photo has this photoId');

  await lockMembers(transaction, photo.userId);
  const [result] = await transaction
    .update(photos)
    .set({ state: 'approved' })
    .where(and(eq(photos.id, photoId), eq(photos.state, 'pending')));
  if (result.affectedRows === 0) throw new ApiError('already_resolved', 'the photo is not pending');

  await syncMainPhoto(transaction, photo.userId);
  const isPosted = await createPhotoPost(transaction, photo, now);
  return { ownerId: photo.userId, isPosted };
}

export function publishPhotoApproval(context: Context, { ownerId, isPosted }: PhotoApproval): void {
  publishAccountChange(context, ownerId);
  if (isPosted) announcePost(context, ownerId);
}

export async function approvePhoto(context: Context, photoId: string): Promise<void> {
  const approval = await runTransaction(context.database, (transaction) =>
    applyPhotoApproval(transaction, photoId, context.clock.now()),
  );
  publishPhotoApproval(context, approval);
}
