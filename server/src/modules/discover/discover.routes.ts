import { defineRoute } from '../../http/route.js';
import { matchCountSchema, searchPageSchema, searchRequestSchema } from './discover.schemas.js';
import { countMembers, searchMembers } from './discover.service.js';

// Both are POST requests, which keeps the filters out of URLs and proxy logs.
export const discoverRoutes = [
  defineRoute({
    method: 'post',
    path: '/discover/search',
    summary: 'Get a page of the Nearby or Explore grid',
    access: 'member',
    body: searchRequestSchema,
    response: searchPageSchema,
    handle: ({ context, session, body }) => searchMembers(context, session, body),
  }),
  defineRoute({
    method: 'post',
    path: '/discover/count',
    summary: 'Count the members that a search matches',
    access: 'member',
    body: searchRequestSchema,
    response: matchCountSchema,
    handle: ({ context, session, body }) => countMembers(context, session, body),
  }),
];
