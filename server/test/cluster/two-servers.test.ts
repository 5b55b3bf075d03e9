import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { uploadPhoto } from '../support/photos.js';
import { UNAUTHORIZED_CLOSE_CODE } from '../support/socket-client.js';
import { startCluster } from './support.js';

test('messages reach a member on the other server once and in order', async () => {
  const { first, second } = await startCluster();
  const bodies = Array.from({ length: 20 }, (_, index) => `Olá ${index} 👋`);
  await Promise.all(bodies.map((body) => first.client.sendText(second.member.id, body)));
  await second.client.waitUntil(({ message }) => message?.body === bodies.at(-1));
  expect(second.client.listEvents('message.new').map(({ message }) => message.body)).toEqual(
    bodies,
  );
});

test('delivered and read receipts reach the sender on the other server', async () => {
  const { first, second } = await startCluster();
  await first.client.sendText(second.member.id);
  const { conversationId, sequence } = (await second.client.waitForEvent('message.new')).message;
  second.client.send({ type: 'message.delivered', conversationId, sequence });
  second.client.send({ type: 'message.read', conversationId, sequence });
  await first.client.waitUntil(({ state }) => state === 'read');
  expect(first.client.listEvents('message.state').map(({ state }) => state)).toEqual([
    'sent',
    'delivered',
    'read',
  ]);
});

test('a gift is announced on the other server', async () => {
  const { deployment, first, second } = await startCluster();
  const [gift] = await listGifts(deployment.context.database);
  const order = { idempotencyKey: randomUUID(), giftId: gift.id, recipientId: second.member.id };
  const { message } = (await first.api.post('/gifts/sends').send(order)).body;
  expect((await second.client.waitForEvent('gift.received')).conversationId).toBe(
    message.conversationId,
  );
});

test('a block is announced on the other server', async () => {
  const { first, second } = await startCluster();
  await second.client.sendText(first.member.id);
  await first.api.put(`/blocks/${second.member.id}`).expect(204);
  expect((await second.client.waitForEvent('member.unavailable')).memberId).toBe(first.member.id);
});

test('a block stops the next send on the other server', async () => {
  const { first, second } = await startCluster();
  await second.client.sendText(first.member.id);
  await first.api.put(`/blocks/${second.member.id}`).expect(204);
  expect((await second.client.sendText(first.member.id)).error.code).toBe('member_unavailable');
});

test('a suspension closes the socket on the other server', async () => {
  const { deployment, first, second } = await startCluster();
  const moderatorApi = first.server.createClient(
    await deployment.createMember({ role: 'moderator' }),
  );
  const report = {
    id: randomUUID(),
    subject: { kind: 'member', memberId: second.member.id },
    reason: 'abuse',
  };
  await first.api.post('/reports').send(report).expect(204);
  await moderatorApi
    .post(`/moderation/reports/${report.id}/decision`)
    .send({ kind: 'suspend', reason: 'abuse' })
    .expect(204);
  expect(await second.client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  await second.api.get('/me').expect(401);
});

test('a photo uploaded to one server is served by the other', async () => {
  const { first, second } = await startCluster();
  const { body } = await uploadPhoto(first);
  const response = await second.server
    .createClient(first.member)
    .get(`/photos/${body.id}`)
    .query({ size: 'tile' });
  expect([response.status, response.type]).toEqual([200, 'image/webp']);
});

const requestCode = ({ server }) =>
  server.api.post('/auth/code').send({ email: 'new@example.com' });

test('both servers count toward one request limit', async () => {
  const { deployment, first, second } = await startCluster();
  // Only failed mails can reach the limit per IP address with a single email address.
  deployment.smtpProxy.disconnect();
  for (let index = 0; index < limits.signInCodesPerIpPerHour; index += 1) {
    await requestCode(first).expect(503);
  }
  expect((await requestCode(second)).body).toMatchObject({
    code: 'rate_limited',
    details: { limit: limits.signInCodesPerIpPerHour },
  });
});

test('a failed mail counts toward the address limit on neither server', async () => {
  const { deployment, first, second } = await startCluster();
  deployment.smtpProxy.disconnect();
  for (let index = 0; index < limits.signInCodesPerAddressPerHour; index += 1) {
    await requestCode(first).expect(503);
  }
  deployment.smtpProxy.restore();
  await requestCode(second).expect(204);
});
