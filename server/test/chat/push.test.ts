import { expect, test } from 'vitest';
import { notifyMembers } from '../../src/rules/notifications.js';
import { DAY_MS } from '../../src/utils/time.js';
import { createMemberWithDevice } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { sendText } from './support.js';

const server = setUpTestServer();

async function listNotifiedTokens(member, kind = 'message') {
  await notifyMembers(server.context, [member.id], { kind });
  return server.context.pushSender.log.map(({ pushToken }) => pushToken);
}

test('a push holds generic text and an opaque id, and no name or message', async () => {
  const sender = await server.createMember({ displayName: 'Rafael' });
  const recipient = await createMemberWithDevice(server);
  const { conversationId } = await sendText(server, sender, recipient, 'The kiosk at 6?');
  const data = { kind: 'message', targetId: conversationId };
  expect(server.context.pushSender.log).toEqual([
    {
      pushToken: 'token-1',
      notification: { title: 'Lapel', body: 'You have a new message.', data },
    },
  ]);
});

test.each([
  ['message', 'messages'],
  ['gift', 'gifts'],
  ['viewer', 'viewers'],
  ['feed', 'feed'],
])('a %s push follows the %s switch', async (kind, setting) => {
  const member = await createMemberWithDevice(server);
  await member.api.patch('/me/notifications').send({ [setting]: false });
  expect(await listNotifiedTokens(member, kind)).toEqual([]);
  await member.api.patch('/me/notifications').send({ [setting]: true });
  expect(await listNotifiedTokens(member, kind)).toEqual(['token-1']);
});

test("a new token replaces the session's previous one", async () => {
  const member = await createMemberWithDevice(server);
  await member.api.post('/devices').send({ pushToken: 'token-2', platform: 'ios' });
  expect(await listNotifiedTokens(member)).toEqual(['token-2']);
});

test('a token that another account registers no longer gets pushes for the first', async () => {
  const firstMember = await createMemberWithDevice(server);
  await createMemberWithDevice(server);
  expect(await listNotifiedTokens(firstMember)).toEqual([]);
});

test('a signed-out device gets no push', async () => {
  const member = await createMemberWithDevice(server);
  await server.api.post('/auth/sign-out').send({ refreshToken: member.refreshToken });
  expect(await listNotifiedTokens(member)).toEqual([]);
});

test('a device whose session expired gets no push', async () => {
  const member = await createMemberWithDevice(server);
  server.clock.advance(60 * DAY_MS);
  expect(await listNotifiedTokens(member)).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('unreachable'))],
  ['never answers', () => new Promise<void>(() => {})],
])('a message is sent when the push service %s', async (_name, send) => {
  server.context.pushSender.send = send;
  const message = await sendText(
    server,
    await server.createMember(),
    await createMemberWithDevice(server),
  );
  expect(message.sequence).toBe(1);
});

test('a token with other than ASCII characters is refused', async () => {
  const { api } = await server.createMember();
  const response = await api.post('/devices').send({ pushToken: 'tökén', platform: 'ios' });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'pushToken']);
});
