import { memberParamsSchema } from '../../http/common.schemas.js';
import { defineRoute } from '../../http/route.js';
import { memberProfileSchema } from './members.schemas.js';
import { getMemberProfile } from './members.service.js';

export const membersRoutes = [
  defineRoute({
    method: 'get',
    path: '/members/{memberId}',
    summary: "Get a member's profile, without recording a view",
    access: 'member',
    params: memberParamsSchema,
    response: memberProfileSchema,
    handle: ({ context, session, params }) => getMemberProfile(context, session, params.memberId),
  }),
];
