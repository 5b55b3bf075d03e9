import { z } from 'zod';
import { idSchema, memberParamsSchema } from '../../http/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/paging.js';
import { defineRoute } from '../../http/route.js';
import { listActions } from './action-log.service.js';
import { decidePhoto, decideReport } from './decisions.service.js';
import {
  loggedActionSchema,
  noticeSchema,
  photoDecisionSchema,
  queuedPhotoSchema,
  queuedReportSchema,
  reportDecisionSchema,
  suspensionSchema,
} from './moderation.schemas.js';
import { acknowledgeNotice, listNotices } from './notices.service.js';
import { countQueuedPhotos, listQueuedPhotos } from './photo-queue.service.js';
import { countQueuedReports, listQueuedReports } from './report-queue.service.js';
import { liftSuspension, listSuspensions } from './suspensions.service.js';

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/moderation/counts',
    summary: 'Count the queued reports and photos',
    access: 'moderator',
    response: z.object({ reportCount: z.int(), photoCount: z.int() }),
    handle: async ({ context, session }) => ({
      reportCount: await countQueuedReports(context.database, session.memberId),
      photoCount: await countQueuedPhotos(context.database),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/reports',
    summary: 'List open reports with their evidence: underage first, then oldest',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(queuedReportSchema),
    handle: ({ context, session, query }) =>
      listQueuedReports(context, session.memberId, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/reports/{reportId}/decision',
    summary: 'Close a report with one action',
    access: 'moderator',
    params: z.object({ reportId: idSchema }),
    body: reportDecisionSchema,
    handle: ({ context, session, params, body }) =>
      decideReport(context, session.memberId, params.reportId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/photos',
    summary: 'List pending profile photos, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(queuedPhotoSchema),
    handle: ({ context, query }) => listQueuedPhotos(context, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/photos/{photoId}/decision',
    summary: 'Approve or hide a pending photo',
    access: 'moderator',
    params: z.object({ photoId: idSchema }),
    body: photoDecisionSchema,
    handle: ({ context, session, params, body }) =>
      decidePhoto(context, session.memberId, params.photoId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/suspensions',
    summary: 'List suspensions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(suspensionSchema),
    handle: ({ context, query }) => listSuspensions(context, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/moderation/suspensions/{memberId}',
    summary: 'Lift a suspension',
    access: 'moderator',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      liftSuspension(context, session.memberId, params.memberId),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/actions',
    summary: "List the action log, or one member's history, newest first",
    access: 'moderator',
    query: pageQuerySchema.extend({ memberId: idSchema.optional() }),
    response: createPageSchema(loggedActionSchema),
    handle: ({ context, query }) => listActions(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notices',
    summary: "List the member's unacknowledged warnings and hidden photos",
    access: 'account',
    response: z.array(noticeSchema),
    handle: ({ context, session }) => listNotices(context, session.memberId),
  }),
  defineRoute({
    method: 'post',
    path: '/notices/{noticeId}/acknowledgement',
    summary: 'Acknowledge a notice',
    access: 'account',
    params: z.object({ noticeId: z.coerce.number().int().positive() }),
    handle: ({ context, session, params }) =>
      acknowledgeNotice(context, session.memberId, params.noticeId),
  }),
];
