import { defineRoute } from '../../http/route.js';
import { inviteStatusSchema } from './invites.schemas.js';
import { getInviteStatus } from './invites.service.js';

export const invitesRoutes = [
  defineRoute({
    method: 'get',
    path: '/invites',
    summary: "Get the member's invite code and how often it was used",
    access: 'member',
    response: inviteStatusSchema,
    handle: ({ context, session }) => getInviteStatus(context, session.memberId),
  }),
];
