import { gt, gte } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { profileViews } from '../../database/schema/views.js';
import { ApiError } from '../../http/api-error.js';
import { decodeCursor, encodeCursor } from '../../http/cursor.js';
import { getMemberSummaries, type Requester } from '../../rules/member-summary.js';
import { getLocalDay } from '../../utils/time-zone.js';
import { getListState, updateListState } from './viewer-list-state.js';
import {
  countViewers,
  countViewsByDay,
  countVisits,
  findFreeViews,
  findListedViews,
  type LatestView,
} from './viewers.queries.js';
import type { Viewer, ViewerListQuery, ViewerOverview, ViewerPage } from './viewers.schemas.js';

const PAGE_SIZE = 30;
const CHART_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

const positionSchema = z.object({ viewerId: z.uuid(), viewedAt: z.coerce.date() });

/** Drops the views of members whom the requester may not see. */
async function loadViewers(
  context: Context,
  requester: Requester,
  now: Date,
  views: LatestView[],
): Promise<Viewer[]> {
  const viewerIds = views.map((view) => view.viewerId);
  const [summaries, visitCounts] = await Promise.all([
    getMemberSummaries(context, requester, viewerIds),
    countVisits(context.database, { memberId: requester.memberId, now }, viewerIds),
  ]);
  return views.flatMap(({ viewerId, viewedAt }) => {
    const member = summaries.get(viewerId);
    const visitCount = visitCounts.get(viewerId);
    return member && visitCount ? [{ member, viewedAt, visitCount }] : [];
  });
}

export async function getViewerOverview(
  context: Context,
  requester: Requester,
  timeZone: string,
): Promise<ViewerOverview> {
  const { database } = context;
  const now = context.clock.now();
  const scope = { memberId: requester.memberId, now };
  const localDays = CHART_DAY_OFFSETS.map((dayOffset) => getLocalDay(now, timeZone, dayOffset));

  const [state, freeViews] = await Promise.all([
    getListState(database, scope),
    findFreeViews(database, scope),
  ]);
  const [viewerCount, countSinceSeen, days, freeViewers] = await Promise.all([
    countViewers(database, scope),
    state.seenAt && countViewers(database, scope, gt(profileViews.viewedAt, state.seenAt)),
    countViewsByDay(database, scope, localDays),
    loadViewers(context, requester, now, freeViews),
  ]);
  const newCount = countSinceSeen ?? viewerCount;
  return { ...state, viewerCount, newCount, days, freeViewers, serverTime: now };
}

export async function listViewers(
  context: Context,
  requester: Requester,
  { filter, cursor }: ViewerListQuery,
): Promise<ViewerPage> {
  const scope = { memberId: requester.memberId, now: context.clock.now() };
  const { access } = await getListState(context.database, scope);
  if (access === 'locked') {
    throw new ApiError('premium_required', 'the full list requires a subscription or an unlock');
  }

  const after = cursor ? decodeCursor(context.keys, positionSchema, cursor) : undefined;
  const views = await findListedViews(context.database, scope, {
    filter,
    after,
    rowCount: PAGE_SIZE + 1,
  });
  const pageViews = views.slice(0, PAGE_SIZE);
  const lastView = views.length > PAGE_SIZE ? pageViews.at(-1) : undefined;
  return {
    viewers: await loadViewers(context, requester, scope.now, pageViews),
    nextCursor: lastView ? encodeCursor(context.keys, lastView) : null,
  };
}

export function markViewersSeen({ database, clock }: Context, memberId: string): Promise<void> {
  return updateListState(database, memberId, { seenAt: clock.now() });
}

export function countViewersSince(context: Context, memberId: string, since: Date) {
  const scope = { memberId, now: context.clock.now() };
  return countViewers(context.database, scope, gte(profileViews.viewedAt, since));
}
