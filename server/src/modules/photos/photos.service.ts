import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { photos } from '../../database/schema/photos.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { syncMainPhoto } from '../../rules/main-photo.js';
import { requireFinishedSetup, type Session } from '../../rules/sessions.js';
import { createUnavailableError } from '../../rules/visibility.js';
import { processPhoto } from './photo-processing.js';
import {
  findUploadedPhoto,
  getNextSortOrder,
  listProfilePhotos,
  removePhotoFiles,
  storePhoto,
  type Photo,
} from './photo-storage.js';
import type { PhotoUpload } from './photos.schemas.js';

/** A profile photo waits for approval. A chat photo skips it, and is private until it is sent. */
export async function uploadPhoto(
  context: Context,
  session: Session,
  { file, purpose, clientId }: PhotoUpload,
): Promise<Photo> {
  const userId = session.memberId;
  if (purpose === 'chat') requireFinishedSetup(session);
  const storedPhoto = await findUploadedPhoto(context.database, userId, clientId);
  if (storedPhoto) return storedPhoto;
  // Refuses a photo past the limit before the costly decoding. `storePhoto` checks it again.
  if (purpose === 'profile') await getNextSortOrder(context.database, userId);
  const state = purpose === 'profile' ? 'pending' : 'approved';
  const processed = await processPhoto(file);
  return storePhoto(context, { userId, clientId, purpose, state, processed });
}

async function listLockedPhotoIds(transaction: Transaction, userId: string): Promise<string[]> {
  await lockMembers(transaction, userId);
  return (await listProfilePhotos(transaction, userId)).map(({ id }) => id);
}

async function saveOrder(transaction: Transaction, userId: string, photoIds: string[]) {
  for (const [sortOrder, photoId] of photoIds.entries()) {
    await transaction.update(photos).set({ sortOrder }).where(eq(photos.id, photoId));
  }
  await syncMainPhoto(transaction, userId);
}

export async function reorderPhotos(
  context: Context,
  userId: string,
  photoIds: string[],
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const storedIds = await listLockedPhotoIds(transaction, userId);
    const isPermutation =
      photoIds.length === storedIds.length && storedIds.every((id) => photoIds.includes(id));
    if (!isPermutation) {
      throw createParameterError('photoIds', 'must list each of the profile photos once');
    }
    await saveOrder(transaction, userId, photoIds);
  });
}

/** The last photo can be removed only during setup, which cannot finish without one. */
export async function removeProfilePhoto(
  context: Context,
  session: Session,
  photoId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const storedIds = await listLockedPhotoIds(transaction, session.memberId);
    if (!storedIds.includes(photoId)) throw createUnavailableError();
    const remainingIds = storedIds.filter((id) => id !== photoId);
    if (remainingIds.length === 0 && session.isSetupComplete) {
      throw new ApiError('last_photo', 'a profile requires at least 1 photo');
    }
    await transaction.delete(photos).where(eq(photos.id, photoId));
    await saveOrder(transaction, session.memberId, remainingIds);
    // Before the commit, so that an interruption leaves no file without a row to find it by.
    await removePhotoFiles(context, photoId);
  });
}
