import { defineRoute } from '../../http/route.js';
import { meSchema } from '../me/me.schemas.js';
import { getMe } from '../me/me.service.js';
import { setupCompletionSchema } from './setup.schemas.js';
import { completeSetup } from './setup.service.js';

export const setupRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/setup',
    summary: 'Finish profile setup with the "Who sees you" choices',
    access: 'account',
    body: setupCompletionSchema,
    response: meSchema,
    async handle({ context, session, body }) {
      await completeSetup(context, session.memberId, body);
      return getMe(context, session.memberId);
    },
  }),
];
