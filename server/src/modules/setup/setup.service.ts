import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { profiles } from '../../database/schema/profiles.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { createJoinedPost } from '../feed/automatic-posts.js';
import { announcePost } from '../feed/post-announcement.js';
import { acceptInvite } from '../invites/invites.service.js';
import { applyLocationUpdate } from '../location/location.service.js';
import { applyPrivacySettings } from '../me/me.service.js';
import { listProfilePhotos } from '../photos/photo-storage.js';
import type { SetupCompletion } from './setup.schemas.js';

function createIncompleteError(parameter: string): ApiError {
  return new ApiError('setup_incomplete', `setup requires ${parameter}`, { parameter });
}

async function requireNameAndPhoto(transaction: Transaction, memberId: string): Promise<void> {
  const [profile] = await transaction
    .select({ displayName: profiles.displayName })
    .from(profiles)
    .where(eq(profiles.userId, memberId));
  if (!profile?.displayName) throw createIncompleteError('displayName');

  const photos = await listProfilePhotos(transaction, memberId);
  if (photos.every((photo) => photo.state === 'hidden')) throw createIncompleteError('photos');
}

/** Returns false when setup was already complete. The update also locks the member's row. */
async function markSetupComplete(
  transaction: Transaction,
  memberId: string,
  now: Date,
): Promise<boolean> {
  const [{ affectedRows }] = await transaction
    .update(users)
    .set({ setupCompletedAt: now })
    .where(and(eq(users.id, memberId), isNull(users.setupCompletedAt)));
  return affectedRows > 0;
}

/** Applies every choice in the transaction that first lists the member. A repeat changes nothing. */
export async function completeSetup(
  context: Context,
  memberId: string,
  { location, announceJoin, inviteCode, ...privacy }: SetupCompletion,
): Promise<void> {
  const now = context.clock.now();
  const result = await runTransaction(context.database, async (transaction) => {
    if (!(await markSetupComplete(transaction, memberId, now))) return null;
    await requireNameAndPhoto(transaction, memberId);
    await applyPrivacySettings(transaction, memberId, privacy);
    const mode = await applyLocationUpdate(transaction, memberId, location, now);

    const hasJoinedPost = announceJoin && mode !== 'off';
    if (hasJoinedPost) await createJoinedPost(transaction, memberId, now);
    const inviterId = inviteCode
      ? await acceptInvite(transaction, { inviteeId: memberId, code: inviteCode, now })
      : null;
    return { hasJoinedPost, inviterId };
  });

  if (result?.inviterId) publishAccountChange(context, result.inviterId);
  if (result?.hasJoinedPost) announcePost(context, memberId);
}
