import { randomUUID } from 'node:crypto';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { photos } from '../../database/schema/photos.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { syncMainPhoto } from '../../rules/main-photo.js';
import type { ProcessedPhoto } from './photo-processing.js';
import { photoSizes, type PhotoSize } from './photos.schemas.js';

export { processPhoto, type ProcessedPhoto } from './photo-processing.js';

export type Photo = typeof photos.$inferSelect;

interface NewPhoto extends Pick<Photo, 'userId' | 'purpose' | 'state'> {
  clientId?: string;
  processed: ProcessedPhoto;
}

function getMediaKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

/** Null when the row has outlived its files, as after an interrupted removal. */
export function readPhotoFile(
  context: Context,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | null> {
  return context.mediaStore.read(getMediaKey(photoId, size));
}

/** Removes both files, and succeeds when they are absent. It leaves the row. */
export async function removePhotoFiles(context: Context, photoId: string): Promise<void> {
  for (const size of photoSizes) await context.mediaStore.remove(getMediaKey(photoId, size));
}

/** Files go before their row, so that an interrupted run leaves a row for the next run to find. */
export async function erasePhoto(context: Context, photoId: string): Promise<void> {
  await removePhotoFiles(context, photoId);
  await context.database.delete(photos).where(eq(photos.id, photoId));
}

/** The member's profile photos in every state, in display order. */
export function listProfilePhotos(database: Queryable, userId: string): Promise<Photo[]> {
  return database
    .select()
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.purpose, 'profile')))
    .orderBy(asc(photos.sortOrder));
}

/** The photo that an earlier upload with this `clientId` stored. */
export async function findUploadedPhoto(
  database: Queryable,
  userId: string,
  clientId: string | null | undefined,
): Promise<Photo | undefined> {
  if (!clientId) return undefined;
  const [photo] = await database
    .select()
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.clientId, clientId)));
  return photo;
}

/** Throws `photo_limit_reached` when the profile is full. */
export async function getNextSortOrder(database: Queryable, userId: string): Promise<number> {
  const photoCount = (await listProfilePhotos(database, userId)).length;
  const limit = limits.photoMaxCount;
  if (photoCount >= limit) {
    throw new ApiError('photo_limit_reached', `a profile holds at most ${limit} photos`, { limit });
  }
  return photoCount;
}

/** An upload can still be in progress when its account is deleted. */
async function requireUndeletedOwner(transaction: Transaction, userId: string): Promise<void> {
  const deletedCount = await transaction.$count(
    users,
    and(eq(users.id, userId), eq(users.status, 'deleted')),
  );
  if (deletedCount > 0) throw new ApiError('unauthorized', 'the account is deleted');
}

/** Returns the stored photo, and inserts none, when a parallel upload with `clientId` came first. */
async function insertPhoto(
  transaction: Transaction,
  fields: Omit<Photo, 'sortOrder'>,
): Promise<Photo> {
  const { userId, clientId, purpose } = fields;
  await lockMembers(transaction, userId);
  if (purpose !== 'evidence') await requireUndeletedOwner(transaction, userId);
  const storedPhoto = await findUploadedPhoto(transaction, userId, clientId);
  if (storedPhoto) return storedPhoto;
  const sortOrder = purpose === 'profile' ? await getNextSortOrder(transaction, userId) : 0;
  const photo = { ...fields, sortOrder };
  await transaction.insert(photos).values(photo);
  if (purpose === 'profile' && photo.state === 'approved') await syncMainPhoto(transaction, userId);
  return photo;
}

/**
 * Writes the files and then the row, so that no row lacks its files. A profile photo is appended
 * to the member's others. It opens its own transaction: do not call it inside one.
 */
export async function storePhoto(context: Context, newPhoto: NewPhoto): Promise<Photo> {
  const { processed, clientId = null, ...ownership } = newPhoto;
  const { thumbhash, width, height } = processed;
  const id = randomUUID();
  const createdAt = context.clock.now();
  const fields = {
    ...ownership,
    id,
    clientId,
    recipientId: null,
    thumbhash,
    width,
    height,
    createdAt,
  };
  let mayBeStored = false;
  try {
    for (const size of photoSizes) {
      await context.mediaStore.write(getMediaKey(id, size), processed[size]);
    }
    return await runTransaction(context.database, async (transaction) => {
      const photo = await insertPhoto(transaction, fields);
      mayBeStored = photo.id === id;
      return photo;
    });
  } finally {
    // A commit whose answer was lost may have stored the row, which then needs its files.
    if (!mayBeStored) await removePhotoFiles(context, id);
  }
}

/**
 * Makes a copy that only moderators can read and that outlives the original. Returns its id, or
 * null when `photoId` is unknown or has no files. The caller authorizes the reporter, outside any
 * transaction.
 */
export async function copyPhotoAsEvidence(
  context: Context,
  photoId: string,
): Promise<string | null> {
  const [photo] = await context.database.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) return null;
  const { userId, thumbhash, width, height } = photo;
  const tile = await readPhotoFile(context, photoId, 'tile');
  const full = await readPhotoFile(context, photoId, 'full');
  if (!tile || !full) return null;
  const processed = { tile, full, thumbhash, width, height };
  const copy = await storePhoto(context, {
    userId,
    purpose: 'evidence',
    state: 'approved',
    processed,
  });
  return copy.id;
}
