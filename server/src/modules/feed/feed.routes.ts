import { defineRoute } from '../../http/route.js';
import {
  feedPageSchema,
  feedQuerySchema,
  feedUpdatesQuerySchema,
  feedUpdatesSchema,
  newStatusSchema,
  postParamsSchema,
} from './feed.schemas.js';
import { getFeedPage, hasNewPosts } from './feed.service.js';
import { createStatusPost, deletePost } from './posts.service.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed',
    summary: "List the member's own posts and those within a radius, newest first",
    access: 'member',
    query: feedQuerySchema,
    response: feedPageSchema,
    handle: ({ context, session, query }) => getFeedPage(context, session, query),
  }),
  defineRoute({
    method: 'get',
    path: '/feed/updates',
    summary: 'Check whether other members have posted since the feed was loaded',
    access: 'member',
    query: feedUpdatesQuerySchema,
    response: feedUpdatesSchema,
    handle: async ({ context, session, query }) => ({
      hasNewPosts: await hasNewPosts(context, session, query),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/feed/posts',
    summary: 'Post a status',
    access: 'member',
    body: newStatusSchema,
    handle: ({ context, session, body }) => createStatusPost(context, session.memberId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/feed/posts/{postId}',
    summary: "Delete one of the member's own posts",
    access: 'member',
    params: postParamsSchema,
    handle: ({ context, session, params }) => deletePost(context, session.memberId, params.postId),
  }),
];
