import { and, asc, count, desc, eq, gt, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { searchRows } from '../../database/schema/search.js';
import { limits } from '../../limits.js';
import type { Cell } from '../../rules/distance.js';
import { getRankDistanceKm, isWithinRadius } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';
import { addDuration, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { matchesFilters } from './discover.filters.js';
import type { Filters, SearchRequest } from './discover.schemas.js';

export interface Search {
  requesterId: string;
  mode: SearchRequest['mode'];
  origin: Cell;
  radiusKm: number;
  filters: Filters;
  /** The time of the first page. Filters and promotions are evaluated at it on every page. */
  searchTime: Date;
}

/** A matching member with his sort key. */
export interface Match {
  isPromoted: boolean;
  distanceKm: number;
  lastActiveAt: Date;
  userId: string;
}

const promotionColumns = {
  nearby: { endsAt: searchRows.boostEndsAt, minutes: limits.boostMinutes },
  explore: { endsAt: searchRows.spotlightEndsAt, minutes: limits.spotlightMinutes },
};

function isPromoted({ mode, searchTime }: Search): SQL {
  const { endsAt, minutes } = promotionColumns[mode];
  const latestEnd = addDuration(searchTime, minutes * MINUTE_MS);
  return sql`(${gt(endsAt, searchTime)} and ${lte(endsAt, latestEnd)})`;
}

export function matchesCriteria(search: Search): SQL | undefined {
  return and(
    matchesFilters(search.filters, search.searchTime),
    gt(searchRows.lastActiveAt, addDuration(search.searchTime, -limits.inactiveDays * DAY_MS)),
    search.mode === 'explore' ? eq(searchRows.showInExplore, true) : undefined,
  );
}

function matchesSearch(search: Search, radiusKm: number): SQL | undefined {
  return and(
    matchesCriteria(search),
    isWithinRadius(search.origin, radiusKm),
    ne(searchRows.userId, search.requesterId),
    isUnblocked(search.requesterId, searchRows.userId),
  );
}

async function queryMatches(
  database: Database,
  search: Search,
  options: { isPromoted: boolean; radiusKm: number; after: Match | undefined; limit: number },
): Promise<Match[]> {
  const { after } = options;
  const distanceKm = getRankDistanceKm(search.origin);
  const rows = await database
    .select({ distanceKm, lastActiveAt: searchRows.lastActiveAt, userId: searchRows.userId })
    .from(searchRows)
    .where(
      and(
        options.isPromoted ? isPromoted(search) : sql`${isPromoted(search)} is not true`,
        matchesSearch(search, options.radiusKm),
        after &&
          or(
            gt(distanceKm, after.distanceKm),
            and(
              eq(distanceKm, after.distanceKm),
              or(
                lt(searchRows.lastActiveAt, after.lastActiveAt),
                and(
                  eq(searchRows.lastActiveAt, after.lastActiveAt),
                  gt(searchRows.userId, after.userId),
                ),
              ),
            ),
          ),
      ),
    )
    .orderBy(distanceKm, desc(searchRows.lastActiveAt), asc(searchRows.userId))
    .limit(options.limit);
  return rows.map((row) => ({ ...row, isPromoted: options.isPromoted }));
}

/** Up to `limit` matches that follow `after`, in grid order. */
export async function findMatches(
  database: Database,
  search: Search,
  after: Match | undefined,
  limit: number,
): Promise<Match[]> {
  const regularAfter = after?.isPromoted ? undefined : after;
  const promoted = regularAfter
    ? []
    : await queryMatches(database, search, {
        isPromoted: true,
        radiusKm: search.radiusKm,
        after,
        limit,
      });
  for (let widthKm = 1; ; widthKm *= 4) {
    const radiusKm = Math.min(search.radiusKm, (regularAfter?.distanceKm ?? 0) + widthKm);
    const regular = await queryMatches(database, search, {
      isPromoted: false,
      radiusKm,
      after: regularAfter,
      limit: limit - promoted.length,
    });
    const matches = [...promoted, ...regular];
    if (matches.length === limit || radiusKm === search.radiusKm) return matches;
  }
}

export async function countMatches(
  database: Database,
  search: Search,
  limit: number,
): Promise<number> {
  const matches = database
    .select({ userId: searchRows.userId })
    .from(searchRows)
    .where(matchesSearch(search, search.radiusKm))
    .limit(limit)
    .as('matches');
  const [row] = await database.select({ matchCount: count() }).from(matches);
  return row?.matchCount ?? 0;
}

export async function hasMatchBeyond(
  database: Database,
  search: Search,
  innerRadiusKm: number,
): Promise<boolean> {
  const rows = await database
    .select({ userId: searchRows.userId })
    .from(searchRows)
    .where(
      and(
        matchesSearch(search, search.radiusKm),
        gt(getRankDistanceKm(search.origin), innerRadiusKm),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
