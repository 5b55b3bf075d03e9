import { and, eq, exists, gte, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { photos } from '../../database/schema/photos.js';
import { pointEntries } from '../../database/schema/points.js';
import { profiles } from '../../database/schema/profiles.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { limits } from '../../limits.js';
import { recordPointEntry } from '../../rules/ledger.js';
import { getLocalDay } from '../../utils/time-zone.js';
import type { BonusAward, BonusStatus } from './wallet.schemas.js';

/** `localDate` is the member's date as YYYY-MM-DD, which is also the `refId` of a daily bonus. */
export async function getBonusStatus(
  database: Queryable,
  memberId: string,
  localDate: string,
): Promise<BonusStatus> {
  const hasEntry = (...conditions: SQL[]) =>
    exists(
      database
        .select({ id: pointEntries.id })
        .from(pointEntries)
        .where(and(eq(pointEntries.userId, memberId), ...conditions)),
    ).mapWith(Boolean);
  const shownPhotos = database
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(eq(photos.userId, memberId), eq(photos.purpose, 'profile'), ne(photos.state, 'hidden')),
    );

  const [member] = await database
    .select({
      bio: profiles.bio,
      tags: profiles.tags,
      hasPhoto: exists(shownPhotos).mapWith(Boolean),
      // A later date counts too, so that moving west cannot collect a day that was missed.
      isDailyBonusClaimed: hasEntry(
        eq(pointEntries.reason, 'daily'),
        gte(pointEntries.refId, localDate),
      ),
      isProfileBonusClaimed: hasEntry(eq(pointEntries.reason, 'profileComplete')),
    })
    .from(profiles)
    .where(eq(profiles.userId, memberId));
  if (!member) throw new Error('memberId has no profile row');

  const { bio, tags, hasPhoto, ...claims } = member;
  return { ...claims, profileProgress: { hasPhoto, hasBio: bio !== '', tagCount: tags.length } };
}

function getDueAwards(status: BonusStatus): BonusAward[] {
  const { hasPhoto, hasBio, tagCount } = status.profileProgress;
  const isProfileComplete = hasPhoto && hasBio && tagCount >= limits.profileBonusTagCount;
  const awards: BonusAward[] = [];
  if (!status.isDailyBonusClaimed) {
    awards.push({ reason: 'daily', points: limits.dailyBonusPoints });
  }
  if (isProfileComplete && !status.isProfileBonusClaimed) {
    awards.push({ reason: 'profileComplete', points: limits.profileBonusPoints });
  }
  return awards;
}

/** Credits every bonus that is due, and returns those that this call credited. */
export function claimBonuses(
  context: Context,
  memberId: string,
  timeZone: string,
): Promise<BonusAward[]> {
  const now = context.clock.now();
  const localDate = getLocalDay(now, timeZone).date;
  return runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, memberId);
    const awards = getDueAwards(await getBonusStatus(transaction, memberId, localDate));
    for (const { reason, points } of awards) {
      await recordPointEntry(transaction, {
        userId: memberId,
        delta: points,
        reason,
        refId: reason === 'daily' ? localDate : 'once',
        createdAt: now,
      });
    }
    return awards;
  });
}
