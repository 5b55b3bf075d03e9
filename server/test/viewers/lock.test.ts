import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { MemberOptions } from '../../dev/create-member.js';
import { subscriptions } from '../../src/database/schema/billing.js';
import { DEFAULT_PAGE_SIZE } from '../../src/http/paging.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import { blockMember, getPoints } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { addViewers, getFullList, getNames, getOverview, unlockList } from './support.js';

const server = setUpTestServer();

async function createViewedMember(options: MemberOptions = { points: 120 }, viewerCount = 5) {
  const member = await server.createMember(options);
  return { member, viewers: await addViewers(server, member, viewerCount) };
}

test('a free member gets the 3 most recent viewers and the total', async () => {
  const { member } = await createViewedMember();
  const overview = await getOverview(server, member);
  expect(getNames(overview.freeViewers)).toEqual(['Viewer 1', 'Viewer 2', 'Viewer 3']);
  expect(overview).toMatchObject({ access: 'locked', viewerCount: 5 });
});

test("a free member's overview holds nothing of the fourth or fifth viewer", async () => {
  const { member, viewers } = await createViewedMember();
  const overviewText = JSON.stringify(await getOverview(server, member));
  const viewTimes = ['12:00:01', '12:00:02'];
  for (const value of [viewers[3].id, viewers[4].id, 'Viewer 4', 'Viewer 5', ...viewTimes]) {
    expect(overviewText).not.toContain(value);
  }
});

test.each(['all', 'online', 'favorites', 'repeat'])(
  'a free member is refused the list with filter %s',
  async (filter) => {
    const { member } = await createViewedMember();
    const response = await member.api.get('/viewers/all').query({ filter });
    expect([response.status, response.body.code]).toEqual([403, 'premium_required']);
  },
);

test('a cursor from an unlocked list is refused once the list has locked', async () => {
  const { member } = await createViewedMember({ points: 50 }, DEFAULT_PAGE_SIZE + 1);
  await unlockList(member);
  const { nextCursor } = await getFullList(server, member);
  server.clock.advance(DAY_MS);
  const { api } = await server.signIn(member);
  const response = await api.get('/viewers/all').query({ cursor: nextCursor });
  expect(response.body.code).toBe('premium_required');
});

test('blocking the three free rows reveals no one', async () => {
  const { member, viewers } = await createViewedMember();
  for (const viewer of viewers.slice(0, 3)) await blockMember(member, viewer);
  expect(await getOverview(server, member)).toMatchObject({ freeViewers: [], viewerCount: 2 });
});

test('an unlock costs 50 points', async () => {
  const { member } = await createViewedMember();
  await unlockList(member).expect(204);
  expect(await getPoints(server, member)).toBe(70);
});

test('an unlock lists every viewer', async () => {
  const { member } = await createViewedMember();
  await unlockList(member).expect(204);
  expect((await getFullList(server, member)).viewers).toHaveLength(5);
});

test.each([
  [DAY_MS - 1, 'unlocked'],
  [DAY_MS, 'locked'],
])('%i ms after an unlock the list is %s', async (durationMs, expected) => {
  const { member } = await createViewedMember();
  await unlockList(member);
  server.clock.advance(durationMs);
  expect((await getOverview(server, member)).access).toBe(expected);
});

test('20 parallel unlocks with different idempotency keys charge once', async () => {
  const { member } = await createViewedMember({ points: 1000 });
  await Promise.all(Array.from({ length: 20 }, () => unlockList(member).expect(204)));
  expect(await getPoints(server, member)).toBe(950);
});

test('repeating an old idempotency key neither charges nor opens the list', async () => {
  const { member } = await createViewedMember();
  const idempotencyKey = randomUUID();
  await unlockList(member, idempotencyKey);
  server.clock.advance(DAY_MS);
  await unlockList(await server.signIn(member), idempotencyKey).expect(204);
  expect(await getPoints(server, member)).toBe(70);
  expect((await getOverview(server, member)).access).toBe('locked');
});

test('an unlock beyond the balance names both amounts and leaves the list locked', async () => {
  const { member } = await createViewedMember({ points: 49 });
  const response = await unlockList(member).expect(402);
  expect(response.body.details).toEqual({ balance: 49, cost: 50 });
  expect((await getOverview(server, member)).access).toBe('locked');
});

test('nobody is charged when every viewer is already shown', async () => {
  const { member } = await createViewedMember({ points: 120 }, 3);
  expect((await unlockList(member)).body.code).toBe('nothing_to_unlock');
  expect(await getPoints(server, member)).toBe(120);
});

test('nobody is charged when the only locked viewer is blocked', async () => {
  const { member, viewers } = await createViewedMember({ points: 120 }, 4);
  await blockMember(member, viewers[3]);
  expect((await unlockList(member)).body.code).toBe('nothing_to_unlock');
});

test('a premium member is not charged for an unlock', async () => {
  const { member } = await createViewedMember({ points: 120, isPremium: true });
  await unlockList(member).expect(204);
  expect(await getPoints(server, member)).toBe(120);
});

test("a premium member's list is open until his period ends", async () => {
  const { member } = await createViewedMember({ isPremium: true });
  const currentPeriodEnd = addDuration(server.clock.now(), DAY_MS);
  await server.context.database.update(subscriptions).set({ currentPeriodEnd });
  expect(await getOverview(server, member)).toMatchObject({
    access: 'premium',
    openUntil: currentPeriodEnd.toJSON(),
  });
  server.clock.advance(DAY_MS);
  expect((await getOverview(server, member)).access).toBe('locked');
});
