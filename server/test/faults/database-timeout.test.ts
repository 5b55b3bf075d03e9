import { createConnection } from 'mysql2/promise';
import { expect, onTestFinished, test } from 'vitest';
import { getTestDatabaseUrl, setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('a query that gets no answer ends as a 503, and the next request succeeds', async () => {
  const member = await server.createMember();
  const connection = await createConnection(getTestDatabaseUrl());
  onTestFinished(() => connection.end());

  await connection.query('LOCK TABLES sessions WRITE');
  expect((await member.api.get('/me')).status).toBe(503);

  await connection.query('UNLOCK TABLES');
  expect((await member.api.get('/me')).status).toBe(200);
});
