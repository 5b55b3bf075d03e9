import { and, between, inArray, or, sql, type SQL } from 'drizzle-orm';
import { searchRows } from '../database/schema/search.js';
import { limits } from '../limits.js';
import { EARTH_RADIUS_KM, RADIANS_PER_E2, type Cell } from './distance.js';

const MAX_LONGITUDE_E2 = 18_000;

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

function isWithinLongitudes(origin: Cell, angularRadius: number): SQL | undefined {
  const sine = Math.sin(angularRadius) / Math.cos(origin.latitudeE2 * RADIANS_PER_E2);
  const containsPole = sine >= 1;
  if (containsPole) return undefined;
  const offsetE2 = Math.floor(Math.asin(sine) / RADIANS_PER_E2);
  const west = origin.longitudeE2 - offsetE2;
  const east = origin.longitudeE2 + offsetE2;
  const ranges = [-2 * MAX_LONGITUDE_E2, 0, 2 * MAX_LONGITUDE_E2]
    .filter((shift) => west + shift <= MAX_LONGITUDE_E2 && east + shift >= -MAX_LONGITUDE_E2)
    .map((shift) => between(searchRows.longitudeE2, west + shift, east + shift));
  return or(...ranges);
}

/** SQL condition on `search_rows`: the rank distance from `origin` is at most `radiusKm`. */
export function isWithinRadius(origin: Cell, radiusKm: number): SQL {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const offsetE2 = Math.floor(angularRadius / RADIANS_PER_E2);
  const latitudes = Array.from(
    { length: 2 * offsetE2 + 1 },
    (_, index) => origin.latitudeE2 - offsetE2 + index,
  );
  const isWithinBox = and(
    inArray(
      searchRows.isCityOnly,
      radiusKm < limits.cityOnlyMinDistanceKm ? [false] : [false, true],
    ),
    inArray(searchRows.latitudeE2, latitudes),
    isWithinLongitudes(origin, angularRadius),
  );
  return sql`(${isWithinBox} and ${getRankDistanceKm(origin)} <= ${radiusKm})`;
}
