import { memberParamsSchema } from '../../http/common.schemas.js';
import { pageQuerySchema } from '../../http/paging.js';
import { defineRoute } from '../../http/route.js';
import { blockedMembersPageSchema } from './blocks.schemas.js';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.service.js';

export const blocksRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List the members whom the requester blocked, the most recent first',
    access: 'member',
    query: pageQuerySchema,
    response: blockedMembersPageSchema,
    handle: ({ context, session, query }) =>
      listBlockedMembers(context, session.memberId, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/{memberId}',
    summary: 'Block a member, which hides each of the two from the other',
    access: 'member',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      blockMember(context, session.memberId, params.memberId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/{memberId}',
    summary: 'Unblock a member',
    access: 'member',
    params: memberParamsSchema,
    handle: ({ context, session, params }) =>
      unblockMember(context, session.memberId, params.memberId),
  }),
];
