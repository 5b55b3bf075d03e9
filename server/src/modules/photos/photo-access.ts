import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { photos } from '../../database/schema/photos.js';
import type { Session } from '../../rules/sessions.js';
import { createUnavailableError, isVisibleTo } from '../../rules/visibility.js';
import { readPhotoFile, type Photo } from './photo-storage.js';
import type { PhotoSize } from './photos.schemas.js';

interface PhotoAccess extends Pick<Photo, 'userId' | 'purpose' | 'recipientId' | 'state'> {
  isOwnerVisible: boolean;
}

function canReadPhoto(session: Session, photo: PhotoAccess): boolean {
  const isOwner = photo.userId === session.memberId;
  const isModerator = session.role === 'moderator';
  const isShared = photo.state === 'approved' && photo.isOwnerVisible && session.isSetupComplete;
  switch (photo.purpose) {
    case 'profile':
      return isOwner || isModerator || isShared;
    case 'chat':
      return isOwner || (isShared && photo.recipientId === session.memberId);
    case 'evidence':
      return isModerator;
  }
}

/** A forbidden photo gets the same answer as an unknown one. */
export async function readAuthorizedPhoto(
  context: Context,
  session: Session,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [photo] = await context.database
    .select({
      userId: photos.userId,
      purpose: photos.purpose,
      recipientId: photos.recipientId,
      state: photos.state,
      isOwnerVisible: sql`${users.id} is not null`.mapWith(Boolean),
    })
    .from(photos)
    .leftJoin(users, and(eq(users.id, photos.userId), isVisibleTo(session.memberId)))
    .where(eq(photos.id, photoId));
  if (!photo || !canReadPhoto(session, photo)) throw createUnavailableError();
  const content = await readPhotoFile(context, photoId, size);
  if (!content) throw createUnavailableError();
  return content;
}
