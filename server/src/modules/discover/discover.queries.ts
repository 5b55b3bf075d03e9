import { sql, type SQL } from 'drizzle-orm';
import { selectRows, type Database } from '../../database/connection.js';
import { limits } from '../../limits.js';
import type { Ring } from '../../rules/cell-key.js';
import type { Cell } from '../../rules/distance.js';
import type { SummaryRow } from '../../rules/member-summary.js';
import { getRankDistanceKm, hasRankInRing, isWithinRing } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';
import { addDuration, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { matchesFilters } from './discover.filters.js';
import type { Filters, SearchRequest } from './discover.schemas.js';

// The grid's queries are SQL text: Drizzle's query builder took a quarter of the request's CPU time.

export interface Search {
  requesterId: string;
  mode: SearchRequest['mode'];
  origin: Cell;
  radiusKm: number;
  filters: Filters;
  /** The time of the first page. Filters and promotions are evaluated at it on every page. */
  searchTime: Date;
}

/** A member's position in grid order. */
export interface SortKey {
  isPromoted: boolean;
  distanceKm: number;
  lastActiveAt: Date;
  id: string;
}

export type Match = SortKey & SummaryRow;

interface MatchRange {
  isPromoted: boolean;
  ring: Ring;
  after: SortKey | undefined;
  limit: number;
}

const promotionsByMode = {
  nearby: { column: 'boost_ends_at', index: 'search_rows_boost', minutes: limits.boostMinutes },
  explore: {
    column: 'spotlight_ends_at',
    index: 'search_rows_spotlight',
    minutes: limits.spotlightMinutes,
  },
};

/** A promotion that ends later than one full duration from `searchTime` began after it. */
function isPromoted({ mode, searchTime }: Search): SQL {
  const { column, minutes } = promotionsByMode[mode];
  const latestEnd = addDuration(searchTime, minutes * MINUTE_MS);
  return sql`(${sql.raw(column)} > ${searchTime} and ${sql.raw(column)} <= ${latestEnd})`;
}

/** The part of the search that depends on neither the position nor the requester. */
export function matchesCriteria({ filters, mode, searchTime }: Search): SQL {
  const activeAfter = addDuration(searchTime, -limits.inactiveDays * DAY_MS);
  return sql`${matchesFilters(filters, searchTime) ?? true}
    and search_rows.last_active_at > ${activeAfter} and (${mode === 'nearby'} or show_in_explore)`;
}

/** MySQL tests the conditions in this order, so a row that fails a filter costs little. */
function matchesSearch(search: Search, area: SQL): SQL {
  return sql`${matchesCriteria(search)} and ${area} and search_rows.user_id <> ${search.requesterId}
    and ${isUnblocked(search.requesterId, sql`search_rows.user_id`)}`;
}

/** For rows that are at least as far as `after`: the row follows it in grid order. */
function followsKey(search: Search, after: SortKey): SQL {
  return sql`(search_rows.last_active_at < ${after.lastActiveAt}
    or (search_rows.last_active_at = ${after.lastActiveAt} and search_rows.user_id > ${after.id})
    or ${getRankDistanceKm(search.origin)} > ${after.distanceKm})`;
}

/** MySQL sorts the search rows first, and joins only as many as `limit` needs. */
export async function selectMatches(
  database: Database,
  search: Search,
  range: MatchRange,
): Promise<Match[]> {
  const index = range.isPromoted ? promotionsByMode[search.mode].index : 'PRIMARY';
  const area = range.isPromoted
    ? sql`${isPromoted(search)} and ${hasRankInRing(range.ring)}`
    : sql`${isPromoted(search)} is not true and ${isWithinRing(range.ring)}`;
  const rows = await selectRows<Omit<Match, 'lastActiveAt'> & { lastActiveAt: string }>(
    database,
    sql`
    select search_rows.user_id as id, ${getRankDistanceKm(search.origin)} as distanceKm,
      search_rows.last_active_at as lastActiveAt, search_rows.birth_date as birthDate,
      latitude_e_2 as latitudeE2, longitude_e_2 as longitudeE2,
      display_name as displayName, main_photo_id as photoId, main_photo_thumbhash as thumbhash,
      if(is_city_only, (select city_name from location_settings l where l.user_id = search_rows.user_id), null) as cityName,
      favorite_id as favoriteId
    from search_rows force index (${sql.raw(index)})
    straight_join profiles on profiles.user_id = search_rows.user_id
    left join favorites on favorites.user_id = ${search.requesterId} and favorite_id = search_rows.user_id
    where ${matchesSearch(search, area)} and ${range.after ? followsKey(search, range.after) : true}
    order by distanceKm, search_rows.last_active_at desc, search_rows.user_id
    limit ${range.limit}`,
  );
  return rows.map((row) => ({
    id: row.id,
    isPromoted: range.isPromoted,
    distanceKm: row.distanceKm,
    lastActiveAt: new Date(`${row.lastActiveAt.replace(' ', 'T')}Z`),
    birthDate: row.birthDate,
    latitudeE2: row.latitudeE2,
    longitudeE2: row.longitudeE2,
    displayName: row.displayName,
    photoId: row.photoId,
    thumbhash: row.thumbhash,
    mode: row.cityName === null ? 'approximate' : 'city',
    cityName: row.cityName,
    favoriteId: row.favoriteId,
  }));
}

/** Counts the matches beyond `innerKm`, and stops at `limit`. */
export async function countMatches(
  database: Database,
  search: Search,
  innerKm: number,
  limit: number,
): Promise<number> {
  const area = isWithinRing({ origin: search.origin, innerKm, outerKm: search.radiusKm });
  const [row] = await selectRows<{ matchCount: number }>(
    database,
    sql`
    select count(*) as matchCount from (
      select 1 from search_rows force index (PRIMARY) where ${matchesSearch(search, area)} limit ${limit}
    ) as matches`,
  );
  return row?.matchCount ?? 0;
}
