import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { parseDatabaseUrl, parseSettings } from '../../src/settings.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('malformed JSON gets a 400 that names the body', async () => {
  const response = await server.api.post('/auth/code').type('json').send('{"email":');
  expect([response.status, response.body.details]).toEqual([400, { parameter: 'body' }]);
});

test('a body over 64 kB gets a 413 that names the limit', async () => {
  const response = await server.api.post('/auth/code').send({ email: 'a'.repeat(70_000) });
  expect([response.status, response.body.details]).toEqual([413, { limit: 65_536 }]);
});

test('an unknown path gets a JSON 404', async () => {
  expect((await server.api.get('/unknown')).body.code).toBe('not_found');
});

test('only /auth, /health and /legal answer without a token', async () => {
  const protectedRoutes = routes.filter(({ path }) => !/^\/(auth|health|legal)\b/.test(path));
  for (const { method, path } of protectedRoutes) {
    expect((await server.api[method](path)).status, `${method} ${path}`).toBe(401);
  }
});

test('a logged database error omits its parameters', async () => {
  const query = server.context.database.execute(sql`select ${'private@example.com'} from missing`);
  await query.catch((error) => server.context.logger.error({ error }, 'query failed'));
  expect(server.logLines.at(-1)).toContain('ER_NO_SUCH_TABLE');
  expect(server.logLines.at(-1)).not.toContain('private@example.com');
});

test('production settings have no default secret', () => {
  expect(() => parseSettings({})).toThrow('TOKEN_SECRET');
});

test('the health check answers when the database does', async () => {
  expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
});

test.each([
  ['127.0.0.1', 'true'],
  ['database.example.com', null],
])('MySQL public key retrieval for host %s is %s', (host, expected) => {
  const url = parseDatabaseUrl({ DATABASE_URL: `mysql://lapel:password@${host}/lapel` });
  expect(new URL(url).searchParams.get('allowPublicKeyRetrieval')).toBe(expected);
});
