import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { createDevContext } from '../../dev/create-dev-context.js';
import { createMember, type MemberOptions } from '../../dev/create-member.js';
import { clearDatabase } from '../../dev/database.js';
import { getTestSettings } from '../../dev/settings.js';
import { closeContext } from '../../src/create-context.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createSession } from '../../src/modules/auth/session.service.js';
import { startSmtpServer } from './smtp-server.js';
import { startTcpProxy } from './tcp-proxy.js';
import { getTestDatabaseUrl } from './test-server.js';

const HEALTH_TIMEOUT_MS = 45_000;

/** Starts a child process that is killed when the test ends, and waits for its `readyPattern`. */
export async function startProcess(
  command: string,
  parameters: string[],
  readyPattern: RegExp,
  environment: NodeJS.ProcessEnv = {},
) {
  const child = spawn(command, parameters, {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  onTestFinished(() => kill());

  const readyLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => readyPattern.test(line) && resolve(line));
    void exit.then(([exitCode]) => reject(new Error(`${command} exited with code ${exitCode}`)));
  });
  return { readyLine, kill };
}

/** An empty database, a media directory and an SMTP server for processes of the production entry. */
export async function createDeployment() {
  const smtpServer = await startSmtpServer();
  const smtpProxy = await startTcpProxy(smtpServer.url);
  const environment = {
    DATABASE_URL: getTestDatabaseUrl(),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'lapel-media-')),
    SMTP_URL: smtpProxy.url,
    MAIL_FROM: 'no-reply@lapel.example',
    TOKEN_SECRET: 'a-secret-for-the-tests-with-processes',
    PORT: '0',
  };
  await migrateDatabase(environment.DATABASE_URL);
  const context = createDevContext(getTestSettings(environment));
  await clearDatabase(context.database);
  onTestFinished(async () => {
    await closeContext(context);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return {
    /** The test's own access to the database, which no fault touches. */
    context,
    smtpProxy,
    mails: smtpServer.mails,
    async createMember(options?: MemberOptions) {
      const member = await createMember(context, options);
      return { ...member, ...(await createSession(context, context.database, member.id)) };
    },
    async startServer(overrides: NodeJS.ProcessEnv = {}) {
      const { readyLine, kill } = await startProcess(
        process.execPath,
        ['--import', 'tsx', 'src/main.ts'],
        /server listening/,
        { ...environment, ...overrides },
      );
      const url = `http://127.0.0.1:${JSON.parse(readyLine).port}`;
      const api = supertest.agent(url);
      // The health check fails until the server has connected to Redis.
      await vi.waitUntil(async () => (await api.get('/health')).ok, HEALTH_TIMEOUT_MS);
      return {
        url,
        kill,
        api,

        createClient: (member: { accessToken: string }) =>
          supertest.agent(url).auth(member.accessToken, { type: 'bearer' }),
      };
    },
  };
}
