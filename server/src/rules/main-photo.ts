import { and, asc, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection.js';
import { photos } from '../database/schema/photos.js';
import { profiles } from '../database/schema/profiles.js';
import { lockMembers } from '../database/transaction.js';
import { syncSearchRow } from './search-row.js';

/** Call it in every transaction that approves, hides, reorders or removes a profile photo. */
export async function syncMainPhoto(transaction: Transaction, memberId: string): Promise<void> {
  await lockMembers(transaction, memberId);
  const [photo] = await transaction
    .select({ id: photos.id, thumbhash: photos.thumbhash })
    .from(photos)
    .where(
      and(eq(photos.userId, memberId), eq(photos.purpose, 'profile'), eq(photos.state, 'approved')),
    )
    .orderBy(asc(photos.sortOrder))
    .limit(1);
  await transaction
    .update(profiles)
    .set({ mainPhotoId: photo?.id ?? null, mainPhotoThumbhash: photo?.thumbhash ?? null })
    .where(eq(profiles.userId, memberId));
  await syncSearchRow(transaction, memberId);
}
