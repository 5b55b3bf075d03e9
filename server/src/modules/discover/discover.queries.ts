import { and, asc, count, desc, eq, gt, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { searchRows } from '../../database/schema/search.js';
import { limits } from '../../limits.js';
import type { Ring } from '../../rules/cell-key.js';
import type { Cell } from '../../rules/distance.js';
import { getRankDistanceKm, hasRankInRing, isWithinRing } from '../../rules/search-area.js';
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

const FIRST_RING_KM = 2;
const MAX_AREA_GROWTH = 25;
/** Makes a ring large enough to fill the page although the density varies. */
const AREA_MARGIN = 1.5;

const promotionsByMode = {
  nearby: {
    endsAt: searchRows.boostEndsAt,
    index: 'search_rows_boost',
    minutes: limits.boostMinutes,
  },
  explore: {
    endsAt: searchRows.spotlightEndsAt,
    index: 'search_rows_spotlight',
    minutes: limits.spotlightMinutes,
  },
};

/** A promotion that ends later than one full duration from `searchTime` began after it. */
function isPromoted({ mode, searchTime }: Search): SQL {
  const { endsAt, minutes } = promotionsByMode[mode];
  const latestEnd = addDuration(searchTime, minutes * MINUTE_MS);
  return sql`(${gt(endsAt, searchTime)} and ${lte(endsAt, latestEnd)})`;
}

/** The part of the search that depends on neither the position nor the requester. */
export function matchesCriteria(search: Search): SQL | undefined {
  return and(
    matchesFilters(search.filters, search.searchTime),
    gt(searchRows.lastActiveAt, addDuration(search.searchTime, -limits.inactiveDays * DAY_MS)),
    search.mode === 'explore' ? eq(searchRows.showInExplore, true) : undefined,
  );
}

/** MySQL tests the conditions in this order, so a row that fails a filter costs little. */
function matchesSearch(search: Search, area: SQL | undefined): SQL | undefined {
  return and(
    matchesCriteria(search),
    area,
    ne(searchRows.userId, search.requesterId),
    isUnblocked(search.requesterId, searchRows.userId),
  );
}

/** For rows that are at least as far as `after`: the row follows it in grid order. */
function followsMatch(search: Search, after: Match): SQL | undefined {
  return or(
    lt(searchRows.lastActiveAt, after.lastActiveAt),
    and(eq(searchRows.lastActiveAt, after.lastActiveAt), gt(searchRows.userId, after.userId)),
    gt(getRankDistanceKm(search.origin), after.distanceKm),
  );
}

async function selectMatches(
  database: Database,
  search: Search,
  page: { isPromoted: boolean; ring: Ring; after: Match | undefined; limit: number },
): Promise<Match[]> {
  const distanceKm = getRankDistanceKm(search.origin).as('distance_km');
  const area = page.isPromoted
    ? and(isPromoted(search), hasRankInRing(page.ring))
    : and(sql`${isPromoted(search)} is not true`, isWithinRing(page.ring));
  const rows = await database
    .select({ distanceKm, lastActiveAt: searchRows.lastActiveAt, userId: searchRows.userId })
    .from(searchRows, {
      forceIndex: page.isPromoted ? promotionsByMode[search.mode].index : 'PRIMARY',
    })
    .where(matchesSearch(search, and(page.after && followsMatch(search, page.after), area)))
    .orderBy(distanceKm, desc(searchRows.lastActiveAt), asc(searchRows.userId))
    .limit(page.limit);
  return rows.map((row) => ({ ...row, isPromoted: page.isPromoted }));
}

function getRemainingRing(search: Search, after: Match | undefined): Ring {
  return { origin: search.origin, innerKm: (after?.distanceKm ?? 1) - 1, outerKm: search.radiusKm };
}

/** Reads ring after ring outward, each sized by the density of matches so far, until the page is full. */
async function findRegularMatches(
  database: Database,
  search: Search,
  after: Match | undefined,
  limit: number,
): Promise<Match[]> {
  const { origin, innerKm: startKm } = getRemainingRing(search, after);
  const matches: Match[] = [];
  let innerKm = startKm;
  let nextKm = Math.max(FIRST_RING_KM, startKm + 1);
  while (matches.length < limit && innerKm < search.radiusKm) {
    const outerKm = Math.min(nextKm, search.radiusKm);
    const page = {
      isPromoted: false,
      ring: { origin, innerKm, outerKm },
      after,
      limit: limit - matches.length,
    };
    matches.push(...(await selectMatches(database, search, page)));
    const areaGrowth = Math.min(MAX_AREA_GROWTH, (AREA_MARGIN * limit) / matches.length);
    nextKm = Math.ceil(Math.sqrt(startKm ** 2 + (outerKm ** 2 - startKm ** 2) * areaGrowth));
    innerKm = outerKm;
  }
  return matches;
}

/** Up to `limit` matches that follow `after`: the promoted ones of the whole radius, then the others. */
export async function findMatches(
  database: Database,
  search: Search,
  after: Match | undefined,
  limit: number,
): Promise<Match[]> {
  if (after && !after.isPromoted) return findRegularMatches(database, search, after, limit);
  const ring = getRemainingRing(search, after);
  const promoted = await selectMatches(database, search, { isPromoted: true, ring, after, limit });
  return [
    ...promoted,
    ...(await findRegularMatches(database, search, undefined, limit - promoted.length)),
  ];
}

/** Counts the matches beyond `innerKm`, and stops at `limit`. */
export async function countMatches(
  database: Database,
  search: Search,
  innerKm: number,
  limit: number,
): Promise<number> {
  const ring = { origin: search.origin, innerKm, outerKm: search.radiusKm };
  const matches = database
    .select({ isCityOnly: searchRows.isCityOnly })
    .from(searchRows, { forceIndex: 'PRIMARY' })
    .where(matchesSearch(search, isWithinRing(ring)))
    .limit(limit)
    .as('matches');
  const [row] = await database.select({ matchCount: count() }).from(matches);
  return row?.matchCount ?? 0;
}
