import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { profileViews } from '../../src/database/schema/views.js';
import { recordView } from '../../src/modules/viewers/record-view.service.js';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { blockMember, createMemberWithDevice } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { addViewer, addViewers, getOverview } from './support.js';

const server = setUpTestServer();

const countViews = () => server.context.database.$count(profileViews);
const postView = (viewer, member) => viewer.api.post(`/members/${member.id}/views`);
const createPair = (viewerOptions?) =>
  Promise.all([server.createMember(viewerOptions), server.createMember()]);

test('20 parallel opens record one view', async () => {
  const [viewer, member] = await createPair();
  await Promise.all(Array.from({ length: 20 }, () => postView(viewer, member).expect(204)));
  expect(await countViews()).toBe(1);
});

test('two members who open each other at once both record a view', async () => {
  const [first, second] = await createPair();
  await Promise.all([postView(first, second).expect(204), postView(second, first).expect(204)]);
  expect(await countViews()).toBe(2);
});

test.each([
  [DAY_MS - 1, 1],
  [DAY_MS, 2],
])('a second open after %i ms gives one row with %i visits', async (durationMs, visitCount) => {
  const member = await server.createMember();
  const viewer = await addViewer(server, member);
  server.clock.advance(durationMs);
  await recordView(server.context, viewer.id, member.id);
  expect((await getOverview(server, member)).freeViewers).toMatchObject([{ visitCount }]);
});

test('an ignored open does not restart the 24 hours', async () => {
  const member = await server.createMember();
  const viewer = await addViewer(server, member);
  for (const durationMs of [23 * HOUR_MS, HOUR_MS]) {
    server.clock.advance(durationMs);
    await recordView(server.context, viewer.id, member.id);
  }
  expect(await countViews()).toBe(2);
});

test('a viewer with showInViewers off leaves no record and sends no event', async () => {
  const [viewer, member] = await createPair({ showInViewers: false });
  await postView(viewer, member).expect(204);
  expect([await countViews(), server.busMessages]).toEqual([0, []]);
});

test('opening his own profile records nothing', async () => {
  const member = await server.createMember();
  await postView(member, member).expect(204);
  expect(await countViews()).toBe(0);
});

test('a blocking member and an unknown one get the same refusal', async () => {
  const [viewer, member] = await createPair();
  await blockMember(member, viewer);
  const blockedResponse = await postView(viewer, member).expect(404);
  const unknownResponse = await postView(viewer, { id: randomUUID() }).expect(404);
  expect(blockedResponse.body).toEqual(unknownResponse.body);
});

test('a recorded view sends one event, which names no one', async () => {
  const [viewer, member] = await createPair();
  await postView(viewer, member);
  await postView(viewer, member);
  expect(server.busMessages).toEqual([
    { type: 'deliver', memberIds: [member.id], event: { type: 'viewer.new' } },
  ]);
});

test('the push about a view names no one', async () => {
  await addViewer(server, await createMemberWithDevice(server));
  expect(server.context.pushSender.log.map(({ notification }) => notification)).toEqual([
    { title: 'Lapel', body: 'You have new activity.', data: { kind: 'viewer' } },
  ]);
});

test('views send at most one push an hour', async () => {
  const member = await createMemberWithDevice(server);
  await addViewers(server, member, 3);
  server.clock.advance(HOUR_MS);
  await addViewers(server, member, 2);
  expect(server.context.pushSender.log).toHaveLength(2);
});
