import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { sessions } from '../../database/schema/accounts.js';
import { subscriptions } from '../../database/schema/billing.js';
import { messages } from '../../database/schema/chat.js';
import { feedPosts, feedRows } from '../../database/schema/feed.js';
import { giftSends } from '../../database/schema/gifts.js';
import { inviteCodes } from '../../database/schema/invites.js';
import { locationSettings } from '../../database/schema/locations.js';
import { photos } from '../../database/schema/photos.js';
import { promotions } from '../../database/schema/points.js';
import { notificationSettings, privacySettings, profiles } from '../../database/schema/profiles.js';
import { blocks, favorites } from '../../database/schema/relationships.js';
import { searchRows } from '../../database/schema/search.js';
import { profileViews, viewerListStates } from '../../database/schema/views.js';
import { erasePhoto } from '../photos/photo-storage.js';

/** A row is deleted when one of these columns holds the member's id. */
export const erasedColumns = [
  sessions.userId,
  searchRows.userId,
  locationSettings.userId,
  profiles.userId,
  privacySettings.userId,
  notificationSettings.userId,
  feedRows.userId,
  feedPosts.userId,
  profileViews.viewerId,
  profileViews.viewedId,
  viewerListStates.userId,
  favorites.userId,
  favorites.favoriteId,
  blocks.blockerId,
  promotions.userId,
  subscriptions.userId,
  inviteCodes.userId,
];

async function erasePhotos(context: Context, memberId: string): Promise<void> {
  const ownPhotos = await context.database
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.userId, memberId), ne(photos.purpose, 'evidence')));
  for (const { id } of ownPhotos) await erasePhoto(context, id);
}

/** Every step can be repeated, so a run that was interrupted resumes by starting again. */
export async function eraseMemberData(context: Context, memberId: string): Promise<void> {
  const { database } = context;
  for (const column of erasedColumns) {
    await database.delete(column.table).where(eq(column, memberId));
  }
  await database.update(giftSends).set({ note: null }).where(eq(giftSends.fromId, memberId));
  await database
    .update(messages)
    .set({ photoId: null })
    .where(and(eq(messages.senderId, memberId), isNotNull(messages.photoId)));
  await erasePhotos(context, memberId);
}
