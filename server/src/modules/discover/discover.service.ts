import { z } from 'zod';
import type { Context } from '../../context.js';
import { ApiError, createParameterError } from '../../http/api-error.js';
import { decodeCursor, encodeCursor } from '../../http/cursor.js';
import { limits } from '../../limits.js';
import type { Cell } from '../../rules/distance.js';
import { requirePremium } from '../../rules/entitlement.js';
import { getMemberSummaries } from '../../rules/member-summary.js';
import type { Session } from '../../rules/sessions.js';
import { requireCity } from '../cities/cities.service.js';
import { findPremiumFilter } from './discover.filters.js';
import { countMatches, findMatches, hasMatchBeyond, type Search } from './discover.queries.js';
import type { MatchCount, SearchPage, SearchRequest } from './discover.schemas.js';

const modes = {
  nearby: { promotion: 'boost', maxRadiusKm: Math.max(...limits.radiusStepsKm) },
  explore: { promotion: 'spotlight', maxRadiusKm: limits.exploreMaxRadiusKm },
} as const;

const searchCursorSchema = z.object({
  searchTime: z.coerce.date(),
  isPromoted: z.boolean(),
  distanceKm: z.int(),
  lastActiveAt: z.coerce.date(),
  userId: z.string(),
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

async function getMatchCount(context: Context, search: Search): Promise<MatchCount> {
  const count = await countMatches(context.database, search, limits.matchCountCap + 1);
  return { count: Math.min(count, limits.matchCountCap), isCapped: count > limits.matchCountCap };
}

async function findWiderSearch(
  context: Context,
  search: Search,
): Promise<SearchPage['widerSearch']> {
  let innerRadiusKm = search.radiusKm;
  for (const radiusKm of limits.radiusStepsKm) {
    if (radiusKm <= innerRadiusKm || radiusKm > modes[search.mode].maxRadiusKm) continue;
    const widerSearch = { ...search, radiusKm };
    if (await hasMatchBeyond(context.database, widerSearch, innerRadiusKm)) {
      return { radiusKm, ...(await getMatchCount(context, widerSearch)) };
    }
    innerRadiusKm = radiusKm;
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
  const search = createSearch(session, request, cursor?.searchTime ?? context.clock.now());
  const matches = await findMatches(context.database, search, cursor, limits.gridPageSize + 1);
  const pageMatches = matches.slice(0, limits.gridPageSize);
  const isLastPage = matches.length === pageMatches.length;

  const summaries = await getMemberSummaries(
    context,
    { memberId: session.memberId, origin: search.origin },
    pageMatches.map((match) => match.userId),
  );
  const members = pageMatches.flatMap(({ userId, isPromoted }) => {
    const summary = summaries.get(userId);
    return summary
      ? { ...summary, promotion: isPromoted ? modes[search.mode].promotion : null }
      : [];
  });
  if (isLastPage) {
    return { members, nextCursor: null, widerSearch: await findWiderSearch(context, search) };
  }
  const position = { searchTime: search.searchTime, ...pageMatches.at(-1) };
  return { members, nextCursor: encodeCursor(context.keys, position), widerSearch: null };
}

export function countMembers(
  context: Context,
  session: Session,
  request: SearchRequest,
): Promise<MatchCount> {
  return getMatchCount(context, createSearch(session, request, context.clock.now()));
}
