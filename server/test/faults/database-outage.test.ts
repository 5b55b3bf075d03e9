import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { messages } from '../../src/database/schema/chat.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { getBalance } from '../../src/rules/ledger.js';
import { createDeployment } from '../support/deployment.js';
import {
  connectSocket,
  openSocket,
  SERVICE_UNAVAILABLE_CLOSE_CODE,
} from '../support/socket-client.js';
import { startTcpProxy } from '../support/tcp-proxy.js';

/** Exceeds the size of the connection pool. */
const REQUEST_COUNT = 50;

async function startServerBehindDatabaseProxy() {
  const deployment = await createDeployment();
  const { database, settings } = deployment.context;
  const proxy = await startTcpProxy(settings.DATABASE_URL, 3306);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  const member = await deployment.createMember({ points: 100 });
  return { deployment, database, proxy, server, member, api: server.createClient(member) };
}

test('every request gets a 503 with Retry-After, and none a 401', async () => {
  const { proxy, server, member, api } = await startServerBehindDatabaseProxy();
  proxy.disconnect();
  const responses = await Promise.all([
    server.api.get('/health'),
    server.api.post('/auth/refresh').send({ refreshToken: member.refreshToken }),
    server.api.post('/auth/verify').send({ email: member.email, code: '123456' }),
    ...Array.from({ length: REQUEST_COUNT }, () => api.get('/me')),
  ]);
  const answers = responses.map(
    ({ status, headers }) => `${status}, retry after ${headers['retry-after']}`,
  );
  expect(new Set(answers)).toEqual(new Set(['503, retry after 5']));
});

test('sockets close as unavailable, not as unauthorized', async () => {
  const { proxy, server, member } = await startServerBehindDatabaseProxy();
  const existingClient = await connectSocket(server, member);
  proxy.disconnect();
  existingClient.send({ type: 'ping' });
  const newClient = await openSocket(server);
  newClient.send({ type: 'auth', accessToken: member.accessToken });
  expect([await existingClient.closed, await newClient.closed]).toEqual([
    SERVICE_UNAVAILABLE_CLOSE_CODE,
    SERVICE_UNAVAILABLE_CLOSE_CODE,
  ]);
});

test('the server recovers by itself, and the same tokens still work', async () => {
  const { proxy, server, member, api } = await startServerBehindDatabaseProxy();
  proxy.disconnect();
  await Promise.all(Array.from({ length: REQUEST_COUNT }, () => api.get('/me').expect(503)));
  proxy.restore();
  expect((await api.get('/me')).body.id).toBe(member.id);
  await server.api.post('/auth/refresh').send({ refreshToken: member.refreshToken }).expect(200);
});

test.each([/begin$/, /insert into `point_entries`/, /commit$/])(
  'a gift that loses the database at %s leaves nothing, and its retry charges once',
  async (statementPattern) => {
    const { deployment, database, proxy, member, api } = await startServerBehindDatabaseProxy();
    const [gift] = await listGifts(database);
    const recipient = await deployment.createMember();
    const order = { idempotencyKey: randomUUID(), giftId: gift.id, recipientId: recipient.id };
    const readState = async () => [
      await database.$count(messages),
      await getBalance(database, member.id),
    ];

    proxy.disconnectOnMatch(statementPattern);
    await api.post('/gifts/sends').send(order).expect(503);
    expect(await readState()).toEqual([0, 100]);

    proxy.restore();
    await api.post('/gifts/sends').send(order).expect(200);
    expect(await readState()).toEqual([1, 100 - gift.pointCost]);
  },
);
