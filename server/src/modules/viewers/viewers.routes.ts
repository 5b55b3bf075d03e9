import { z } from 'zod';
import { idSchema, memberParamsSchema } from '../../http/common.schemas.js';
import { defineRoute } from '../../http/route.js';
import { timeZoneInputSchema } from '../../utils/time-zone.js';
import { recordView } from './record-view.service.js';
import { unlockViewers } from './unlock.service.js';
import {
  viewerListQuerySchema,
  viewerOverviewSchema,
  viewerPageSchema,
} from './viewers.schemas.js';
import { getViewerOverview, listViewers, markViewersSeen } from './viewers.service.js';

export const viewersRoutes = [
  defineRoute({
    method: 'post',
    path: '/members/{memberId}/views',
    summary: "Record that the member's profile screen was shown",
    access: 'member',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      recordView(context, session.memberId, params.memberId),
  }),
  defineRoute({
    method: 'get',
    path: '/viewers',
    summary: 'Get the viewer counts, the chart, the free rows and the state of the lock',
    access: 'member',
    query: timeZoneInputSchema,
    response: viewerOverviewSchema,
    handle: ({ context, session, query }) => getViewerOverview(context, session, query.timeZone),
  }),
  defineRoute({
    method: 'get',
    path: '/viewers/all',
    summary: 'List all viewers, newest first; requires a subscription or an unlock',
    access: 'member',
    query: viewerListQuerySchema,
    response: viewerPageSchema,
    handle: ({ context, session, query }) => listViewers(context, session, query),
  }),
  defineRoute({
    method: 'post',
    path: '/viewers/seen',
    summary: 'Mark all current viewers as seen',
    access: 'member',
    handle: ({ context, session }) => markViewersSeen(context, session.memberId),
  }),
  defineRoute({
    method: 'post',
    path: '/viewers/unlock',
    summary: 'Spend points to open the full list for 24 hours',
    access: 'member',
    body: z.object({ idempotencyKey: idSchema }),
    handle: ({ context, session, body }) =>
      unlockViewers(context, session.memberId, body.idempotencyKey),
  }),
];
