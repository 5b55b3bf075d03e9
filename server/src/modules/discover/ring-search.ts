import type { Database } from '../../database/connection.js';
import type { Ring } from '../../rules/cell-key.js';
import { selectMatches, type Match, type Search, type SortKey } from './discover.queries.js';

const FIRST_RING_KM = 2;
const MAX_AREA_GROWTH = 25;
/** Makes a ring large enough to fill the page although the density varies. */
const AREA_MARGIN = 1.5;

function getRemainingRing(search: Search, after: SortKey | undefined): Ring {
  return { origin: search.origin, innerKm: (after?.distanceKm ?? 1) - 1, outerKm: search.radiusKm };
}

/** Reads ring after ring outward, each sized by the density of matches so far, until the page is full. */
async function findRegularMatches(
  database: Database,
  search: Search,
  after: SortKey | undefined,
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
  after: SortKey | undefined,
  limit: number,
): Promise<Match[]> {
  if (after && !after.isPromoted) return findRegularMatches(database, search, after, limit);
  const ring = getRemainingRing(search, after);
  const [promotedMatches, regularMatches] = await Promise.all([
    selectMatches(database, search, { isPromoted: true, ring, after, limit }),
    findRegularMatches(database, search, undefined, limit),
  ]);
  return [...promotedMatches, ...regularMatches].slice(0, limit);
}
