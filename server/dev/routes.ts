import { z } from 'zod';
import { createParameterError } from '../src/http/api-error.js';
import { defineRoute, type Route } from '../src/http/route.js';
import { tokensSchema } from '../src/modules/auth/auth.schemas.js';
import { findAccountId } from '../src/modules/auth/auth.service.js';
import { createSession } from '../src/modules/auth/session.service.js';
import { devActions } from './actions/actions.js';
import type { DevContext } from './dev-context.js';
import { testLogins } from './test-logins.js';

/** The routes behind the dev panel. Only the dev entry mounts them. */
export function createDevRoutes(context: DevContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/panel',
      summary: 'List the test logins, the actions and the last sign-in code',
      access: 'public',
      query: z.object({ email: z.string().optional() }),
      response: z.unknown(),
      handle: ({ query }) => ({
        logins: Object.values(testLogins),
        actions: devActions.map(({ name, label }) => ({ name, label })),
        lastCode: context.mailer.getLastCode(query.email),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/sign-in',
      summary: 'Sign in without a code',
      access: 'public',
      body: z.object({ email: z.string() }),
      response: tokensSchema,
      async handle({ body }) {
        const memberId = await findAccountId(context.database, body.email);
        if (!memberId) throw createParameterError('email', 'no account has this address');
        return createSession(context, context.database, memberId);
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/actions/{name}',
      summary: 'Run a dev panel action for the signed-in member',
      access: 'account',
      params: z.object({ name: z.string() }),
      async handle({ session, params }) {
        const action = devActions.find(({ name }) => name === params.name);
        if (!action) throw createParameterError('name', 'unknown action');
        await action.run(context, session);
      },
    }),
  ];
}
