import { and, count, desc, eq, gt, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { profiles } from '../../database/schema/profiles.js';
import { blocks, favorites } from '../../database/schema/relationships.js';
import { profileViews } from '../../database/schema/views.js';
import { limits } from '../../limits.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import { isUnblocked } from '../../rules/visibility.js';
import type { LocalDay } from '../../utils/time-zone.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import type { ViewerFilter } from './viewers.schemas.js';

/** Whose views are read, and when. */
export interface ViewScope {
  memberId: string;
  now: Date;
}

export interface LatestView {
  viewerId: string;
  viewedAt: Date;
}

/** Views at or before this instant are ignored by every read, and purged. */
export function getRetentionThreshold(now: Date): Date {
  return addDuration(now, -limits.viewRetentionDays * DAY_MS);
}

function isRetained({ memberId, now }: ViewScope): SQL | undefined {
  return and(
    eq(profileViews.viewedId, memberId),
    gt(profileViews.viewedAt, getRetentionThreshold(now)),
    eq(profileViews.isHidden, false),
  );
}

function isListed(scope: ViewScope): SQL | undefined {
  return and(isRetained(scope), isUnblocked(scope.memberId, profileViews.viewerId));
}

function matchesFilter({ memberId, now }: ViewScope, filter: ViewerFilter): SQL | undefined {
  switch (filter) {
    case 'all':
      return undefined;
    case 'online':
      return sql`exists (select 1 from ${profiles} where ${profiles.userId} = ${profileViews.viewerId} and ${gt(profiles.lastActiveAt, getOnlineThreshold(now))})`;
    case 'favorites':
      return sql`exists (select 1 from ${favorites} where ${favorites.userId} = ${memberId} and ${favorites.favoriteId} = ${profileViews.viewerId})`;
    case 'repeat':
      return gt(profileViews.previousViewedAt, getRetentionThreshold(now));
  }
}

function isOlderThan({ viewedAt, viewerId }: LatestView): SQL | undefined {
  return or(
    lt(profileViews.viewedAt, viewedAt),
    and(eq(profileViews.viewedAt, viewedAt), lt(profileViews.viewerId, viewerId)),
  );
}

function selectLatestViews(database: Queryable, condition: SQL | undefined, rowCount: number) {
  return database
    .select({ viewerId: profileViews.viewerId, viewedAt: profileViews.viewedAt })
    .from(profileViews, { forceIndex: 'PRIMARY' })
    .where(and(eq(profileViews.isLatest, true), condition))
    .orderBy(desc(profileViews.viewedAt), desc(profileViews.viewerId))
    .limit(rowCount);
}

export function findListedViews(
  database: Queryable,
  scope: ViewScope,
  page: { filter: ViewerFilter; after?: LatestView; rowCount: number },
): Promise<LatestView[]> {
  const condition = and(
    isListed(scope),
    matchesFilter(scope, page.filter),
    page.after && isOlderThan(page.after),
  );
  return selectLatestViews(database, condition, page.rowCount);
}

/**
 * A viewer whom the member blocked still occupies a free row, so that blocking reveals no further
 * viewer. One who blocked the member does not, so that he looks the same as a suspended viewer.
 */
export async function findFreeViews(database: Queryable, scope: ViewScope): Promise<LatestView[]> {
  const isNotBlocker = sql`not exists (select 1 from ${blocks} where ${blocks.blockedId} = ${scope.memberId} and ${blocks.blockerId} = ${profileViews.viewerId})`;
  return selectLatestViews(database, and(isRetained(scope), isNotBlocker), limits.freeViewerCount);
}

/** Counts the listed viewers, or those of them who match `condition` at their latest view. */
export function countViewers(
  database: Queryable,
  scope: ViewScope,
  condition?: SQL,
): Promise<number> {
  return database.$count(
    profileViews,
    and(eq(profileViews.isLatest, true), isListed(scope), condition),
  );
}

export async function countVisits(
  database: Queryable,
  scope: ViewScope,
  viewerIds: string[],
): Promise<Map<string, number>> {
  if (viewerIds.length === 0) return new Map();
  const rows = await database
    .select({ viewerId: profileViews.viewerId, visitCount: count() })
    .from(profileViews, { forceIndex: 'profile_views_pair' })
    .where(and(inArray(profileViews.viewerId, viewerIds), isRetained(scope)))
    .groupBy(profileViews.viewerId);
  return new Map(rows.map(({ viewerId, visitCount }) => [viewerId, visitCount]));
}

export async function countViewsByDay(
  database: Queryable,
  scope: ViewScope,
  days: LocalDay[],
): Promise<{ date: string; viewCount: number }[]> {
  const cases = days.map(
    ({ date, endsAt }) => sql`when ${lt(profileViews.viewedAt, endsAt)} then ${date}`,
  );
  const localDate = sql<string>`case ${sql.join(cases, sql` `)} end`.as('local_date');
  const rows = await database
    .select({ localDate, viewCount: count() })
    .from(profileViews)
    .where(and(isListed(scope), days[0] && gte(profileViews.viewedAt, days[0].startsAt)))
    .groupBy(localDate);
  return days.map(({ date }) => ({
    date,
    viewCount: rows.find((row) => row.localDate === date)?.viewCount ?? 0,
  }));
}
