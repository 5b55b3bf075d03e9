import { beforeEach, expect, test } from 'vitest';
import { subscriptions } from '../../src/database/schema/billing.js';
import { DEFAULT_PAGE_SIZE } from '../../src/http/paging.js';
import { recordView } from '../../src/modules/viewers/record-view.service.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import { addFavorite, createMembers } from '../support/members.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { addViewer, addViewers, getFullList, getNames } from './support.js';

const server = setUpTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember({ isPremium: true });
});

async function listNames(filter = 'all') {
  return getNames((await getFullList(server, member, { filter })).viewers);
}

test('viewers are listed newest first', async () => {
  await addViewers(server, member, 4);
  expect(await listNames()).toEqual(['Viewer 1', 'Viewer 2', 'Viewer 3', 'Viewer 4']);
});

test('a returning viewer has one row, at his latest view', async () => {
  const [, returningViewer] = await addViewers(server, member, 2);
  server.clock.advance(DAY_MS);
  await recordView(server.context, returningViewer.id, member.id);
  expect((await getFullList(server, member)).viewers).toMatchObject([
    { member: { displayName: 'Viewer 2' }, visitCount: 2, viewedAt: server.clock.now().toJSON() },
    { member: { displayName: 'Viewer 1' }, visitCount: 1 },
  ]);
});

test('pages list each viewer once when all views share one instant', async () => {
  const viewers = await createMembers(server, DEFAULT_PAGE_SIZE + 5);
  for (const viewer of viewers) await recordView(server.context, viewer.id, member.id);

  const firstPage = await getFullList(server, member);
  const lastPage = await getFullList(server, member, { cursor: firstPage.nextCursor });
  const listedIds = [...firstPage.viewers, ...lastPage.viewers].map((row) => row.member.id);
  expect(listedIds.toSorted()).toEqual(viewers.map(({ id }) => id).toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

test('the online filter keeps viewers who were active in the last 5 minutes', async () => {
  await addViewer(server, member, { displayName: 'Online', inactiveMinutes: 4 });
  await addViewer(server, member, { displayName: 'Away', inactiveMinutes: 6 });
  expect(await listNames('online')).toEqual(['Online']);
});

test('the favorites filter keeps viewers whom the member saved, not those who saved him', async () => {
  const [savingViewer, savedViewer] = await addViewers(server, member, 2);
  await addFavorite(member, savedViewer);
  await addFavorite(await server.signIn(savingViewer), member);
  expect(await listNames('favorites')).toEqual(['Viewer 2']);
});

test('the repeat filter keeps viewers with more than one visit', async () => {
  const [, returningViewer] = await addViewers(server, member, 2);
  server.clock.advance(DAY_MS);
  await recordView(server.context, returningViewer.id, member.id);
  expect(await listNames('repeat')).toEqual(['Viewer 2']);
});

test('a visit older than 30 days does not make a repeat visitor', async () => {
  const viewer = await addViewer(server, member);
  server.clock.advance(29 * DAY_MS);
  await recordView(server.context, viewer.id, member.id);
  server.clock.advance(DAY_MS);
  const currentPeriodEnd = addDuration(server.clock.now(), DAY_MS);
  await server.context.database.update(subscriptions).set({ currentPeriodEnd });

  expect((await getFullList(server, member)).viewers).toMatchObject([{ visitCount: 1 }]);
  expect(await listNames('repeat')).toEqual([]);
});

test('a cursor that the server did not issue is refused by name', async () => {
  const response = await member.api.get('/viewers/all').query({ cursor: 'abc' });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'cursor']);
});
