import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/utils/time.js';
import { positions } from '../location/support.js';
import { blockMember, createMemberWithDevice } from '../support/members.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { postStatus } from './support.js';

const server = setUpTestServer();

async function postAndAnnounce(author: TestMember) {
  await postStatus(author, 'Hello').expect(204);
  await server.context.taskQueue.drain();
}

function listNotifiedMemberIds(): string[] {
  return server.busMessages.flatMap((message) =>
    message.type === 'deliver' && message.event.type === 'feed.new' ? message.memberIds : [],
  );
}

async function createOfflineReader(isFeedPushEnabled: boolean) {
  const reader = await createMemberWithDevice(server);
  await reader.api.patch('/me/notifications').send({ feed: isFeedPushEnabled });
  server.clock.advance(HOUR_MS);
}

test('a nearby reader receives an event that names no one', async () => {
  const socket = await connectSocket(server, await server.createMember());
  await postAndAnnounce(await server.createMember());
  expect(await socket.waitForEvent('feed.new')).toEqual({ type: 'feed.new' });
});

test('a distant member receives no event', async () => {
  await server.createMember(positions.porto);
  await postAndAnnounce(await server.createMember());
  expect(listNotifiedMemberIds()).toEqual([]);
});

test('a blocked member receives no event', async () => {
  const [author, reader] = [await server.createMember(), await server.createMember()];
  await blockMember(author, reader);
  await postAndAnnounce(author);
  expect(listNotifiedMemberIds()).toEqual([]);
});

test('a post made with location off is not announced', async () => {
  await server.createMember();
  await postAndAnnounce(await server.createMember({ mode: 'off' }));
  expect(listNotifiedMemberIds()).toEqual([]);
});

test('an offline reader who opted in gets one generic push for two posts', async () => {
  await createOfflineReader(true);
  const author = await server.createMember();
  await postAndAnnounce(author);
  await postAndAnnounce(author);
  expect(server.context.pushSender.log.map(({ notification }) => notification)).toEqual([
    { title: 'Lapel', body: 'There is a new update.', data: { kind: 'feed' } },
  ]);
});

test('an offline reader who did not opt in gets no push', async () => {
  await createOfflineReader(false);
  await postAndAnnounce(await server.createMember());
  expect(server.context.pushSender.log).toEqual([]);
});
