import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { promotions } from '../../src/database/schema/points.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { getPoints } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { addViewers } from '../viewers/support.js';

const server = setUpTestServer();

function startPromotion(member, kind: string, idempotencyKey = randomUUID()) {
  return member.api.post('/promotions').send({ kind, idempotencyKey });
}

async function getActivePromotions(member) {
  const { api } = await server.signIn(member);
  return (await api.get('/promotions').expect(200)).body.active;
}

test.each([
  ['boost', 900, '2030-06-15T12:30:00.000Z'],
  ['spotlight', 700, '2030-06-16T12:00:00.000Z'],
])('a %s leaves %i of 1,000 points and ends at %s', async (kind, balance, endsAt) => {
  const member = await server.createMember({ points: 1000 });
  await startPromotion(member, kind).expect(204);
  expect(await getPoints(server, member)).toBe(balance);
  expect(await getActivePromotions(member)).toMatchObject([{ kind, endsAt }]);
});

test('a Boost with 40 points is refused and changes nothing', async () => {
  const member = await server.createMember({ points: 40 });
  const response = await startPromotion(member, 'boost').expect(402);
  expect(response.body.details).toEqual({ balance: 40, cost: 100 });
  expect([await getPoints(server, member), await getActivePromotions(member)]).toEqual([40, []]);
});

test('parallel Boosts with different idempotency keys start one and charge once', async () => {
  const member = await server.createMember({ points: 1000 });
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => startPromotion(member, 'boost')),
  );
  expect(responses.filter(({ body }) => body.code === 'promotion_active')).toHaveLength(9);
  expect(await server.context.database.$count(promotions)).toBe(1);
  expect(await getPoints(server, member)).toBe(900);
});

test('a retried Boost succeeds and charges once', async () => {
  const member = await server.createMember({ points: 100 });
  const idempotencyKey = randomUUID();
  await startPromotion(member, 'boost', idempotencyKey).expect(204);
  await startPromotion(member, 'boost', idempotencyKey).expect(204);
  expect(await getPoints(server, member)).toBe(0);
});

test('a Boost and a Spotlight may run together', async () => {
  const member = await server.createMember({ points: 400 });
  await startPromotion(member, 'spotlight');
  await startPromotion(member, 'boost');
  expect(await getActivePromotions(member)).toMatchObject([
    { kind: 'boost' },
    { kind: 'spotlight' },
  ]);
});

test('another Boost may start at the instant the first ends', async () => {
  const member = await server.createMember({ points: 200 });
  await startPromotion(member, 'boost');
  server.clock.advance(30 * MINUTE_MS);
  await startPromotion(await server.signIn(member), 'boost').expect(204);
  expect(await getActivePromotions(member)).toMatchObject([
    { startsAt: server.clock.now().toJSON() },
  ]);
});

test.each([
  ['boost', { mode: 'off' }, 'promotion_location_off'],
  ['spotlight', { mode: 'off' }, 'promotion_location_off'],
  ['spotlight', { showInExplore: false }, 'promotion_explore_off'],
])('a %s with %j is refused before any debit', async (kind, options, expectedCode) => {
  const member = await server.createMember({ points: 1000, ...options });
  expect((await startPromotion(member, kind)).body.code).toBe(expectedCode);
  expect(await getPoints(server, member)).toBe(1000);
});

test('a Boost needs neither a cell nor showInExplore', async () => {
  const member = await server.createMember({ points: 100, mode: 'city', showInExplore: false });
  await startPromotion(member, 'boost');
  expect(await getActivePromotions(member)).toHaveLength(1);
});

test('a promotion counts the viewers since it began', async () => {
  const member = await server.createMember({ points: 100 });
  await addViewers(server, member, 3);
  server.clock.advance(MINUTE_MS);
  await startPromotion(member, 'boost');
  await addViewers(server, member, 2);
  expect(await getActivePromotions(member)).toMatchObject([{ viewerCount: 2 }]);
});
