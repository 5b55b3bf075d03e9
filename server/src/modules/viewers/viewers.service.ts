import { gt, gte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { profileViews } from '../../database/schema/views.js';
import { ApiError } from '../../http/api-error.js';
import { createPage } from '../../http/paging.js';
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

const CHART_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** Drops the views of members whom the requester may not see. */
async function loadViewers(
  context: Context,
  requester: Requester,
  now: Date,
  views: LatestView[],
): Promise<Viewer[]> {
  const viewerIds = views.map((view) => view.id);
  const [summaries, visitCounts] = await Promise.all([
    getMemberSummaries(context, requester, viewerIds),
    countVisits(context.database, { memberId: requester.memberId, now }, viewerIds),
  ]);
  return views.flatMap(({ id: viewerId, createdAt: viewedAt }) => {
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

  const [viewerCount, days, freeViewers, state] = await Promise.all([
    countViewers(database, scope),
    countViewsByDay(database, scope, localDays),
    findFreeViews(database, scope).then((views) => loadViewers(context, requester, now, views)),
    getListState(database, scope),
  ]);
  const countSinceSeen =
    state.seenAt && (await countViewers(database, scope, gt(profileViews.viewedAt, state.seenAt)));
  const newCount = countSinceSeen ?? viewerCount;
  return { ...state, viewerCount, newCount, days, freeViewers, serverTime: now };
}

export async function listViewers(
  context: Context,
  requester: Requester,
  query: ViewerListQuery,
): Promise<ViewerPage> {
  const scope = { memberId: requester.memberId, now: context.clock.now() };
  const { access } = await getListState(context.database, scope);
  if (access === 'locked') {
    throw new ApiError('premium_required', 'the full list requires a subscription or an unlock');
  }

  const views = await findListedViews(context.database, context.keys, scope, query);
  const { pageRows, nextCursor } = createPage(context.keys, views);
  return { viewers: await loadViewers(context, requester, scope.now, pageRows), nextCursor };
}

export function markViewersSeen({ database, clock }: Context, memberId: string): Promise<void> {
  return updateListState(database, memberId, { seenAt: clock.now() });
}

export function countViewersSince(context: Context, memberId: string, since: Date) {
  const scope = { memberId, now: context.clock.now() };
  return countViewers(context.database, scope, gte(profileViews.viewedAt, since));
}
