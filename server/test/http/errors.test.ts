import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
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
  const response = await server.api.get('/unknown');
  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

test('every route outside /auth, /health and /legal requires a token', async () => {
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

test('the health check answers when the database does', async () => {
  expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
});
