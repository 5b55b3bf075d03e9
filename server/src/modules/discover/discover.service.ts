import { z } from 'zod';
import type { Context } from '../../context.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { decodeCursor, encodeCursor } from '../../http/cursor.js';
import { limits } from '../../limits.js';
import type { Cell } from '../../rules/distance.js';
import { requirePremium } from '../../rules/entitlement.js';
import { createMemberSummary } from '../../rules/member-summary.js';
import type { Session } from '../../rules/sessions.js';
import { getElement } from '../../utils/arrays.js';
import { requireCity } from '../cities/cities.service.js';
import { findPremiumFilter } from './discover.filters.js';
import { countMatches, type Search } from './discover.queries.js';
import type { MatchCount, SearchPage, SearchRequest } from './discover.schemas.js';
import { findMatches } from './ring-search.js';

const COUNT_LIMIT = limits.matchCountCap + 1;

const modes = {
  nearby: { promotion: 'boost', maxRadiusKm: Math.max(...limits.radiusStepsKm) },
  explore: { promotion: 'spotlight', maxRadiusKm: limits.exploreMaxRadiusKm },
} as const;

const searchCursorSchema = z.object({
  searchTime: z.coerce.date(),
  listedCount: z.int(),
  isPromoted: z.boolean(),
  distanceKm: z.int(),
  lastActiveAt: z.coerce.date(),
  id: z.string(),
});

function getOrigin(session: Session, { mode, cityId }: SearchRequest): Cell {
  if (mode === 'nearby') {
    if (!session.origin) throw new ApiError('position_required', 'the member has no location');
    return session.origin;
  }
  if (cityId === undefined) throw createParameterError('cityId', 'required in mode explore');
  return requireCity(cityId).center;
}

function createSearch(session: Session, request: SearchRequest, searchTime: Date): Search {
  const { mode, radiusKm, filters } = request;
  const { maxRadiusKm } = modes[mode];
  if (radiusKm > maxRadiusKm) {
    throw createParameterError('radiusKm', `must not exceed ${maxRadiusKm} in mode ${mode}`);
  }
  const premiumFilter = findPremiumFilter(filters);
  if (premiumFilter) requirePremium(session, `filters.${premiumFilter}`);
  const origin = getOrigin(session, request);
  return { requesterId: session.memberId, mode, origin, radiusKm, filters, searchTime };
}

function capCount(count: number): MatchCount {
  return { count: Math.min(count, limits.matchCountCap), isCapped: count > limits.matchCountCap };
}

async function findWiderSearch(
  { database }: Context,
  search: Search,
  listedCount: number,
): Promise<SearchPage['widerSearch']> {
  let innerKm = search.radiusKm;
  for (const radiusKm of limits.radiusStepsKm) {
    if (radiusKm <= innerKm || radiusKm > modes[search.mode].maxRadiusKm) continue;
    const addedCount = await countMatches(database, { ...search, radiusKm }, innerKm, COUNT_LIMIT);
    if (addedCount > 0) return { radiusKm, ...capCount(listedCount + addedCount) };
    innerKm = radiusKm;
  }
  return null;
}

export async function searchMembers(
  context: Context,
  session: Session,
  request: SearchRequest,
): Promise<SearchPage> {
  const cursor = request.cursor
    ? decodeCursor(context.keys, searchCursorSchema, request.cursor)
    : undefined;
  const now = context.clock.now();
  const search = createSearch(session, request, cursor?.searchTime ?? now);
  const matches = await findMatches(context.database, search, cursor, limits.gridPageSize + 1);
  const pageMatches = matches.slice(0, limits.gridPageSize);
  const isLastPage = matches.length === pageMatches.length;

  const members = pageMatches.map((match) =>
    Object.assign(createMemberSummary(match, search.origin, now), {
      promotion: match.isPromoted ? modes[search.mode].promotion : null,
    }),
  );
  const listedCount = (cursor?.listedCount ?? 0) + members.length;
  if (isLastPage) {
    return {
      members,
      nextCursor: null,
      widerSearch: await findWiderSearch(context, search, listedCount),
    };
  }
  const { isPromoted, distanceKm, lastActiveAt, id } = getElement(matches, limits.gridPageSize - 1);
  const position = {
    searchTime: search.searchTime,
    listedCount,
    isPromoted,
    distanceKm,
    lastActiveAt,
    id,
  };
  return { members, nextCursor: encodeCursor(context.keys, position), widerSearch: null };
}

export async function countMembers(
  context: Context,
  session: Session,
  request: SearchRequest,
): Promise<MatchCount> {
  const search = createSearch(session, request, context.clock.now());
  return capCount(await countMatches(context.database, search, 0, COUNT_LIMIT));
}
