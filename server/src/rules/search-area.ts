import { sql, type SQL } from 'drizzle-orm';
import { limits } from '../limits.js';
import { coverRing, type Ring } from './cell-key.js';
import { EARTH_RADIUS_KM, RADIANS_PER_E2, type Cell } from './distance.js';

// These conditions apply to a table with the columns of `createPositionColumns`. They hold only numbers
// that the server computed, and are plain text because Drizzle renders column objects slowly.

/** With an exponent, MySQL reads a DOUBLE; a plain literal would be a slower DECIMAL. */
function formatDouble(value: number): string {
  return value.toExponential();
}

function formatRankDistance({ latitudeE2, longitudeE2 }: Cell): string {
  const halfRadians = formatDouble(RADIANS_PER_E2 / 2);
  const originCosine = formatDouble(Math.cos(latitudeE2 * RADIANS_PER_E2));
  const haversine = `pow(sin((latitude_e_2 - (${latitudeE2})) * ${halfRadians}), 2)
    + ${originCosine} * cos(latitude_e_2 * ${formatDouble(RADIANS_PER_E2)})
    * pow(sin((longitude_e_2 - (${longitudeE2})) * ${halfRadians}), 2)`;
  return `greatest(if(is_city_only, ${limits.cityOnlyMinDistanceKm}, 1),
    ceil(${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1, ${haversine})))))`;
}

/** A row's rank distance: `calculateDistanceKm`, but at least 5 km for City only. */
export function getRankDistanceKm(origin: Cell): SQL {
  return sql.raw(formatRankDistance(origin));
}

/** The rank distance lies in the ring. This condition uses no index. */
export function hasRankInRing({ origin, innerKm, outerKm }: Ring): SQL {
  return sql.raw(`${formatRankDistance(origin)} between ${innerKm + 1} and ${outerKm}`);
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
  const isInRanges = `is_city_only in (${holdsCityOnly ? '0, 1' : '0'}) and (${ranges.join(' or ') || 'false'})`;
  return sql`(${sql.raw(isInRanges)} and ${hasRankInRing(ring)})`;
}

export function isWithinRadius(origin: Cell, radiusKm: number): SQL {
  return isWithinRing({ origin, innerKm: 0, outerKm: radiusKm });
}
