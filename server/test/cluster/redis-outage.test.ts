import { expect, test } from 'vitest';
import { connectSocket, SERVICE_UNAVAILABLE_CLOSE_CODE } from '../support/socket-client.js';
import { startCluster } from './support.js';

test('a server without Redis answers 503', async () => {
  const { first } = await startCluster();
  first.redisProxy.disconnect();
  const response = await first.api.get('/me');
  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
  await first.server.api.get('/health').expect(503);
});

test('while one server is without Redis, the other serves its members', async () => {
  const { first, second } = await startCluster();
  first.redisProxy.disconnect();
  await second.server.createClient(first.member).get('/me').expect(200);
});

test('a member who missed an event is made to reconnect, and finds the message', async () => {
  const { first, second } = await startCluster();
  first.redisProxy.disconnect();
  const { message } = await second.client.sendText(first.member.id);
  first.redisProxy.restore();
  expect(await first.client.closed).toBe(SERVICE_UNAVAILABLE_CLOSE_CODE);
  const { body } = await first.api.get(`/conversations/${message.conversationId}/messages`);
  expect(body.items).toEqual([message]);
});

test("an event that the sender's server could not publish makes its recipient reconnect", async () => {
  const { first, second } = await startCluster();
  first.redisProxy.disconnectOnMatch(/message\.new/);
  await first.client.sendText(second.member.id);
  await first.server.api.get('/health').expect(503);
  first.redisProxy.restore();
  expect(await second.client.closed).toBe(SERVICE_UNAVAILABLE_CLOSE_CODE);
});

test('after Redis restarts, both servers deliver again with the same tokens', async () => {
  const { first, second, killRedis, restartRedis } = await startCluster();
  await killRedis();
  // The servers reconnect one at a time, since a recovery closes the sockets of both servers.
  second.redisProxy.disconnect();
  await restartRedis();
  await first.client.closed;
  const earlyClient = await connectSocket(first.server, first.member);
  second.redisProxy.restore();
  await Promise.all([earlyClient.closed, second.client.closed]);

  const sender = await connectSocket(first.server, first.member);
  const recipient = await connectSocket(second.server, second.member);
  await sender.sendText(second.member.id, 'Back again');
  expect((await recipient.waitForEvent('message.new')).message.body).toBe('Back again');
});
