import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
