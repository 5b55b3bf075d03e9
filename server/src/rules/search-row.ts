import { and, eq, max } from 'drizzle-orm';
import { catalog } from '../catalog.js';
import type { Transaction } from '../database/connection.js';
import { users } from '../database/schema/accounts.js';
import { locationSettings } from '../database/schema/locations.js';
import { promotions } from '../database/schema/points.js';
import { privacySettings, profiles } from '../database/schema/profiles.js';
import { searchRows } from '../database/schema/search.js';
import { lockMembers } from '../database/transaction.js';
import { getCellKey } from './cell-key.js';
import { syncFeedRows } from './feed-rows.js';

/** Sets one bit per value, at the value's index in `allValues`. */
export function encodeMask<Value>(allValues: readonly Value[], values: readonly Value[]): bigint {
  return values.reduce((mask, value) => mask | (1n << BigInt(allValues.indexOf(value))), 0n);
}

/** The search row of a listed member, without his promotions. */
export function createSearchRow(member: {
  profile: typeof profiles.$inferSelect;
  location: Pick<typeof locationSettings.$inferSelect, 'mode' | 'latitudeE2' | 'longitudeE2'>;
  privacy: { showInExplore: boolean };
  joinedAt: Date;
}): typeof searchRows.$inferInsert {
  const { profile, location, privacy, joinedAt } = member;
  return {
    cellKey: getCellKey(location),
    longitudeE2: location.longitudeE2,
    latitudeE2: location.latitudeE2,
    userId: profile.userId,
    isCityOnly: location.mode === 'city',
    showInExplore: privacy.showInExplore,
    hasPhoto: profile.mainPhotoId !== null,
    birthDate: profile.birthDate,
    lookingForMask: Number(encodeMask(catalog.lookingFor, profile.lookingFor)),
    tagMask: encodeMask(catalog.tags, profile.tags),
    languageMask: encodeMask(catalog.languages, profile.languages),
    heightCm: profile.heightCm,
    bodyType: profile.bodyType,
    position: profile.position,
    relationship: profile.relationship,
    joinedAt,
    lastActiveAt: profile.lastActiveAt,
  };
}

async function getPromotionEnd(
  transaction: Transaction,
  memberId: string,
  kind: typeof promotions.$inferSelect.kind,
): Promise<Date | null | undefined> {
  const [latest] = await transaction
    .select({ endsAt: max(promotions.endsAt) })
    .from(promotions)
    .where(and(eq(promotions.userId, memberId), eq(promotions.kind, kind)));
  return latest?.endsAt;
}

async function rebuildSearchRow(transaction: Transaction, memberId: string): Promise<void> {
  const [member] = await transaction
    .select({
      user: users,
      profile: profiles,
      location: locationSettings,
      privacy: privacySettings,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .innerJoin(locationSettings, eq(locationSettings.userId, users.id))
    .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
    .where(eq(users.id, memberId));
  await transaction.delete(searchRows).where(eq(searchRows.userId, memberId));
  if (!member) return;

  const { user, profile, location, privacy } = member;
  if (user.status !== 'active' || !user.setupCompletedAt || location.mode === 'off') return;
  await transaction.insert(searchRows).values({
    ...createSearchRow({ profile, location, privacy, joinedAt: user.setupCompletedAt }),
    boostEndsAt: await getPromotionEnd(transaction, memberId, 'boost'),
    spotlightEndsAt: await getPromotionEnd(transaction, memberId, 'spotlight'),
  });
}

/**
 * Rebuilds the member's search row and feed rows, or removes them when he is not listed by place.
 * Call it in every transaction that changes his status, profile, main photo, privacy settings,
 * location or promotions.
 */
export async function syncSearchRow(transaction: Transaction, memberId: string): Promise<void> {
  await lockMembers(transaction, memberId);
  await rebuildSearchRow(transaction, memberId);
  await syncFeedRows(transaction, memberId);
}
