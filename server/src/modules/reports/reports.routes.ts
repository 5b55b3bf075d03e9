import { pageQuerySchema } from '../../http/paging.js';
import { defineRoute } from '../../http/route.js';
import { listRecentConversations } from './recent-conversations.service.js';
import { recentConversationPageSchema, reportRequestSchema } from './reports.schemas.js';
import { createReport } from './reports.service.js';

export const reportsRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report a member, photo, post, conversation or message, and keep a copy as evidence',
    access: 'member',
    body: reportRequestSchema,
    handle: ({ context, session, body }) => createReport(context, session.memberId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/conversations',
    summary: 'List conversations to report, hidden ones included, without naming anyone',
    access: 'member',
    query: pageQuerySchema,
    response: recentConversationPageSchema,
    handle: ({ context, session, query }) =>
      listRecentConversations(context, session.memberId, query.cursor),
  }),
];
