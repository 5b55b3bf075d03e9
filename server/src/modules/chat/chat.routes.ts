import { z } from 'zod';
import { memberParamsSchema } from '../../http/common.schemas.js';
import { defineRoute } from '../../http/route.js';
import { memberSummarySchema } from '../../rules/member-summary.js';
import {
  conversationDetailSchema,
  conversationPageSchema,
  conversationParamsSchema,
  conversationQuerySchema,
  conversationSchema,
  messagePageSchema,
  messageQuerySchema,
} from './chat.schemas.js';
import {
  clearConversation,
  countUnreadMessages,
  getConversation,
  getConversationDetail,
  listConversations,
} from './conversations.service.js';
import { listMessages } from './messages.service.js';
import { listOnlineFavorites } from './online-favorites.service.js';

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List conversations, latest message first',
    access: 'member',
    query: conversationQuerySchema,
    response: conversationPageSchema,
    handle: ({ context, session, query }) => listConversations(context, session, query),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}',
    summary: 'Get one conversation',
    access: 'member',
    params: conversationParamsSchema,
    response: conversationSchema,
    handle: ({ context, session, params }) =>
      getConversation(context, session, params.conversationId),
  }),
  defineRoute({
    method: 'delete',
    path: '/conversations/{conversationId}',
    summary: 'Delete the history for the requester only',
    access: 'member',
    params: conversationParamsSchema,
    handle: ({ context, session, params }) =>
      clearConversation(context, session.memberId, params.conversationId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}/messages',
    summary: 'List the newest messages, or those before or after a message',
    access: 'member',
    params: conversationParamsSchema,
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, session, params, query }) =>
      listMessages(context.database, session.memberId, params.conversationId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/members/{memberId}/conversation',
    summary: 'Get the conversation with a member, or the terms for starting one',
    access: 'member',
    params: memberParamsSchema,
    response: conversationDetailSchema,
    handle: ({ context, session, params }) =>
      getConversationDetail(context, session, params.memberId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/unread-messages',
    summary: 'Count unread messages',
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
    handle: async ({ context, session }) => ({
      unreadCount: await countUnreadMessages(context, session.memberId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/online-favorites',
    summary: 'List the favorites who are online',
    access: 'member',
    response: z.object({ items: z.array(memberSummarySchema) }),
    handle: async ({ context, session }) => ({
      items: await listOnlineFavorites(context, session),
    }),
  }),
];
