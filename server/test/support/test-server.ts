import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterEach, beforeAll, beforeEach } from 'vitest';
import { createDevContext } from '../../dev/create-dev-context.js';
import { createMember, type MemberOptions } from '../../dev/create-member.js';
import { clearDatabase } from '../../dev/database.js';
import { getDatabaseUrl, getTestSettings } from '../../dev/settings.js';
import type { BusMessage } from '../../src/adapters/event-bus.js';
import { closeContext } from '../../src/create-context.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createApp } from '../../src/http/app.js';
import { createLogger } from '../../src/logger.js';
import { createSession } from '../../src/modules/auth/session.service.js';
import { routes } from '../../src/routes.js';
import { startServer } from '../../src/server.js';

export const START_TIME = new Date('2030-06-15T12:00:00Z');

export function getTestDatabaseUrl() {
  return getDatabaseUrl(`${process.env.TEST_DATABASE_PREFIX}${process.env.VITEST_POOL_ID}`);
}

function createTestClock() {
  let time = START_TIME.getTime();
  return { now: () => new Date(time), advance: (durationMs: number) => void (time += durationMs) };
}

async function startTestServer() {
  const clock = createTestClock();
  const logLines: string[] = [];
  const busMessages: BusMessage[] = [];
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'lapel-media-'));
  const settings = getTestSettings({
    DATABASE_URL: getTestDatabaseUrl(),
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  });
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const context = createDevContext(settings, { clock, logger });
  context.eventBus.subscribe((message) => busMessages.push(message));
  await clearDatabase(context.database);
  const server = await startServer(context, createApp(context, routes));
  const url = `http://127.0.0.1:${server.port}`;

  /** Opens a new session. Use it again after advancing the clock past the token's 15 minutes. */
  async function signIn(member: { id: string; email: string }) {
    const tokens = await createSession(context, context.database, member.id);
    const api = supertest.agent(url).auth(tokens.accessToken, { type: 'bearer' });
    return { ...member, ...tokens, api };
  }

  return {
    url,
    context,
    clock,
    logLines,
    busMessages,
    /** A client without a token. */
    api: supertest.agent(url),
    signIn,
    createMember: async (options?: MemberOptions) => signIn(await createMember(context, options)),
    async stop() {
      await server.stop();
      await closeContext(context);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['signIn']>>;

/** Gives each test of the calling file a fresh server on an empty, real database. */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(() => migrateDatabase(getTestDatabaseUrl()));
  beforeEach(async () => void Object.assign(server, await startTestServer()));
  afterEach(() => server.stop());
  return server;
}
