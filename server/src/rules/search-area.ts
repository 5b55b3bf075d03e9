import { inArray, sql, type SQL } from 'drizzle-orm';
import { searchRows } from '../database/schema/search.js';
import { limits } from '../limits.js';
import { coverRing, type Ring } from './cell-key.js';
import { EARTH_RADIUS_KM, RADIANS_PER_E2, type Cell } from './distance.js';

/** SQL: a search row's rank distance. It is `calculateDistanceKm`, but at least 5 km for City only. */
export function getRankDistanceKm(origin: Cell): SQL<number> {
  // The exponent makes MySQL read a DOUBLE; a plain literal would be a slower DECIMAL.
  const toDouble = (value: number) => sql.raw(value.toExponential());
  const halfRadians = toDouble(RADIANS_PER_E2 / 2);
  const haversine = sql`pow(sin((${searchRows.latitudeE2} - ${origin.latitudeE2}) * ${halfRadians}), 2)
    + ${toDouble(Math.cos(origin.latitudeE2 * RADIANS_PER_E2))} * cos(${searchRows.latitudeE2} * ${toDouble(RADIANS_PER_E2)})
    * pow(sin((${searchRows.longitudeE2} - ${origin.longitudeE2}) * ${halfRadians}), 2)`;
  return sql<number>`greatest(if(${searchRows.isCityOnly}, ${limits.cityOnlyMinDistanceKm}, 1),
    ceil(${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1, ${haversine})))))`;
}

/** SQL condition on `search_rows`: the rank distance lies in the ring. It uses no index. */
export function hasRankInRing({ origin, innerKm, outerKm }: Ring): SQL {
  return sql`${getRankDistanceKm(origin)} between ${innerKm + 1} and ${outerKm}`;
}

/** `hasRankInRing`, with the primary key ranges that hold the ring's rows. */
export function isWithinRing(ring: Ring): SQL {
  const minKm = limits.cityOnlyMinDistanceKm;
  const holdsCityOnly = ring.outerKm >= minKm;
  // City only members rank in this ring even if their center is nearer than its inner edge.
  const innerKm = holdsCityOnly && ring.innerKm < minKm ? 0 : ring.innerKm;
  const ranges = coverRing({ ...ring, innerKm }).map(
    ({ firstKey, lastKey }) => `cell_key between ${firstKey} and ${lastKey}`,
  );
  return sql`(${inArray(searchRows.isCityOnly, holdsCityOnly ? [false, true] : [false])}
    and (${sql.raw(ranges.join(' or ') || 'false')}) and ${hasRankInRing(ring)})`;
}

export function isWithinRadius(origin: Cell, radiusKm: number): SQL {
  return isWithinRing({ origin, innerKm: 0, outerKm: radiusKm });
}
