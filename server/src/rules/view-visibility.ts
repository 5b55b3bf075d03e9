import { and, eq, sql, type Column } from 'drizzle-orm';
import type { Transaction } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { privacySettings } from '../database/schema/profiles.js';
import { blocks } from '../database/schema/relationships.js';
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

function hasBlocked(blockerId: Column, blockedId: Column) {
  return sql`exists (select 1 from ${blocks} where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;
}

async function updateVisibility(transaction: Transaction, viewerId: string, viewedId?: string) {
  const visibilityByBlocks = sql`case
    when ${hasBlocked(profileViews.viewerId, profileViews.viewedId)} then 'hidden'
    when ${hasBlocked(profileViews.viewedId, profileViews.viewerId)} then 'blocked'
    else 'listed' end`;
  const isShown = await isShownInViewers(transaction, viewerId);
  await transaction
    .update(profileViews)
    .set({ visibility: isShown ? visibilityByBlocks : 'hidden' })
    .where(
      and(
        eq(profileViews.viewerId, viewerId),
        viewedId ? eq(profileViews.viewedId, viewedId) : undefined,
      ),
    );
}

/** Call it in every transaction that changes the member's status or `showInViewers`. */
export async function syncViewVisibility(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  await lockMembers(transaction, memberId);
  await updateVisibility(transaction, memberId);
}

/** Call it in every transaction that adds or removes a block between the two members. */
export async function syncPairViewVisibility(
  transaction: Transaction,
  firstId: string,
  secondId: string,
): Promise<void> {
  await lockMembers(transaction, firstId, secondId);
  await updateVisibility(transaction, firstId, secondId);
  await updateVisibility(transaction, secondId, firstId);
}
