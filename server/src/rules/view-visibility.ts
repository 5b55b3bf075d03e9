import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { privacySettings } from '../database/schema/profiles.js';
import { profileViews } from '../database/schema/views.js';
import { lockMembers } from '../database/transaction.js';

export async function isShownInViewers(
  transaction: Transaction,
  viewerId: string,
): Promise<boolean> {
  const [viewer] = await transaction
    .select({ status: users.status, showInViewers: privacySettings.showInViewers })
    .from(users)
    .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
    .where(eq(users.id, viewerId));
  return viewer?.status === 'active' && viewer.showInViewers;
}

/**
 * Hides or restores the views that the member made. Call it in every transaction that changes his
 * status or `showInViewers`.
 */
export async function syncViewVisibility(
  transaction: Transaction,
  viewerId: string,
): Promise<void> {
  await lockMembers(transaction, viewerId);
  const isHidden = !(await isShownInViewers(transaction, viewerId));
  await transaction
    .update(profileViews)
    .set({ isHidden })
    .where(and(eq(profileViews.viewerId, viewerId), eq(profileViews.isHidden, !isHidden)));
}
