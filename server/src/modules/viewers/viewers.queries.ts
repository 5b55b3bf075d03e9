import { and, count, desc, eq, gt, gte, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { profiles } from '../../database/schema/profiles.js';
import { favorites } from '../../database/schema/relationships.js';
import { profileViews } from '../../database/schema/views.js';
import { createPageClauses } from '../../http/paging.js';
import type { Keys } from '../../keys.js';
import { limits } from '../../limits.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import type { LocalDay } from '../../utils/time-zone.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import type { ViewerFilter, ViewerListQuery } from './viewers.schemas.js';

/** Whose views are read, and when. */
export interface ViewScope {
  memberId: string;
  now: Date;
}

/** A view as a position in a newest-first list: `id` is the viewer's. */
export interface LatestView {
  id: string;
  createdAt: Date;
}

const latestViewColumns = { id: profileViews.viewerId, createdAt: profileViews.viewedAt };

/** Views at or before this instant are ignored by every read, and purged. */
export function getRetentionThreshold(now: Date): Date {
  return addDuration(now, -limits.viewRetentionDays * DAY_MS);
}

function isRetained({ memberId, now }: ViewScope): SQL | undefined {
  return and(
    eq(profileViews.viewedId, memberId),
    gt(profileViews.viewedAt, getRetentionThreshold(now)),
  );
}

function isListed(scope: ViewScope): SQL | undefined {
  return and(isRetained(scope), eq(profileViews.visibility, 'listed'));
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

function selectLatestViews(database: Queryable, condition: SQL | undefined, rowCount: number) {
  return database
    .select(latestViewColumns)
    .from(profileViews, { forceIndex: 'PRIMARY' })
    .where(and(eq(profileViews.isLatest, true), condition))
    .orderBy(desc(profileViews.viewedAt), desc(profileViews.viewerId))
    .limit(rowCount);
}

export function findListedViews(
  database: Queryable,
  keys: Keys,
  scope: ViewScope,
  { filter, cursor }: ViewerListQuery,
): Promise<LatestView[]> {
  const page = createPageClauses(keys, latestViewColumns, cursor);
  const condition = and(isListed(scope), matchesFilter(scope, filter), page.condition);
  return selectLatestViews(database, condition, page.limit);
}

/**
 * A viewer whom the member blocked still occupies a free row, so that blocking reveals no further
 * viewer. One who blocked the member does not, so that he looks the same as a suspended viewer.
 */
export function findFreeViews(database: Queryable, scope: ViewScope): Promise<LatestView[]> {
  const condition = and(isRetained(scope), ne(profileViews.visibility, 'hidden'));
  return selectLatestViews(database, condition, limits.freeViewerCount);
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
    .where(and(inArray(profileViews.viewerId, viewerIds), isListed(scope)))
    .groupBy(profileViews.viewerId);
  return new Map(rows.map(({ viewerId, visitCount }) => [viewerId, visitCount]));
}

/** `days` are consecutive, and end today. */
export async function countViewsByDay(
  database: Queryable,
  scope: ViewScope,
  days: LocalDay[],
): Promise<{ date: string; viewCount: number }[]> {
  const cases = days
    .toReversed()
    .map(({ date, startsAt }) => sql`when ${gte(profileViews.viewedAt, startsAt)} then ${date}`);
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
