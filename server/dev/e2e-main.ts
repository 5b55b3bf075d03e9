import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { closeContext } from '../src/create-context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { defineRoute } from '../src/http/route.js';
import { createLogger } from '../src/logger.js';
import { claimBonuses } from '../src/modules/wallet/bonuses.service.js';
import { startServer } from '../src/server.js';
import { createDevApp } from './create-dev-app.js';
import { createDevContext } from './create-dev-context.js';
import { createMember, memberOptionsSchema } from './create-member.js';
import { clearDatabase, dropDatabases } from './database.js';
import { addPortraits } from './seed/portraits.js';
import { seedDatabase } from './seed/seed.js';
import { getDatabaseUrl, getTestSettings } from './settings.js';
import { suppressBonuses } from './suppress-bonuses.js';

// The server of one Playwright worker: the dev app on its own database, with routes for fixtures.
// It sends its port to the parent process, and removes its data when the parent disconnects.

const databaseName = `lapel_e2e_${randomBytes(4).toString('hex')}`;
const settings = getTestSettings({
  DATABASE_URL: getDatabaseUrl(databaseName),
  MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'lapel-media-')),
  PORT: '0',
});
await migrateDatabase(settings.DATABASE_URL);
const context = createDevContext(settings, { logger: createLogger('warn') });

const fixtureRoutes = [
  defineRoute({
    method: 'post',
    path: '/dev/reset',
    summary: 'Empty the database',
    access: 'public',
    handle: () => clearDatabase(context.database),
  }),
  defineRoute({
    method: 'post',
    path: '/dev/seed',
    summary: 'Add the demo data',
    access: 'public',
    response: z.unknown(),
    async handle() {
      const members = await seedDatabase(context);
      for (const { id } of [members.free, members.premium, members.moderator])
        await claimBonuses(context, id, 'UTC');
      return members;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/dev/members',
    summary: 'Create a member who has finished setup',
    access: 'public',
    body: memberOptionsSchema.extend({
      photoCount: z.int().default(1),
      hasClaimedBonuses: z.boolean().default(true),
    }),
    response: z.unknown(),
    async handle({ body }) {
      const member = await createMember(context, body);
      if (body.photoCount > 0) await addPortraits(context, member.id, body.photoCount);
      if (body.hasClaimedBonuses) await suppressBonuses(context, member.id);
      return member;
    },
  }),
];

const server = await startServer(
  context,
  createDevApp(context, { webDirectory: process.argv[2], extraRoutes: fixtureRoutes }),
);
process.send?.(server.port);

await once(process, 'disconnect');
await server.stop();
await closeContext(context);
await dropDatabases(databaseName);
await rm(settings.MEDIA_DIRECTORY, { recursive: true });
