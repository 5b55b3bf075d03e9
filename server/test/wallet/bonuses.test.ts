import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { catalog } from '../../src/catalog.js';
import { photos } from '../../src/database/schema/photos.js';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const DAILY_AWARD = { reason: 'daily', points: 10 };
const PROFILE_AWARD = { reason: 'profileComplete', points: 50 };

async function claimAwards(member, timeZone = 'Europe/Lisbon') {
  const { api } = await server.signIn(member);
  return (await api.post('/wallet/bonuses').send({ timeZone }).expect(200)).body.awards;
}

async function createCompleteMember({ photo = {}, ...options } = {}) {
  const tags = catalog.tags.slice(0, 3);
  const member = await server.createMember({ bio: 'Hello', tags, ...options });
  await server.context.database.insert(photos).values({
    id: randomUUID(),
    userId: member.id,
    purpose: 'profile',
    state: 'pending',
    thumbhash: '',
    width: 1,
    height: 1,
    createdAt: server.clock.now(),
    ...photo,
  });
  return member;
}

test('parallel claims award each bonus once', async () => {
  const member = await createCompleteMember();
  const results = await Promise.all(Array.from({ length: 20 }, () => claimAwards(member)));
  expect(results.flat()).toEqual([DAILY_AWARD, PROFILE_AWARD]);
  expect((await member.api.get('/wallet')).body.balance).toBe(60);
});

test.each([
  [3 * HOUR_MS - 1, []],
  [3 * HOUR_MS, [DAILY_AWARD]],
])('the daily bonus renews at local midnight (%i ms after 21:00)', async (durationMs, expected) => {
  const member = await server.createMember();
  await claimAwards(member, 'Asia/Tokyo');
  server.clock.advance(durationMs);
  expect(await claimAwards(member, 'Asia/Tokyo')).toEqual(expected);
});

test('changing time zone never yields two bonuses for one date', async () => {
  const member = await server.createMember();
  await claimAwards(member, 'Pacific/Auckland');
  server.clock.advance(DAY_MS);
  expect(await claimAwards(member, 'America/Los_Angeles')).toEqual([]);
});

test('moving west does not collect an earlier date', async () => {
  const member = await server.createMember();
  await claimAwards(member, 'Pacific/Auckland');
  expect(await claimAwards(member, 'America/Los_Angeles')).toEqual([]);
});

test.each([
  ['no bio', { bio: '' }],
  ['two tags', { tags: catalog.tags.slice(0, 2) }],
  ['only a hidden photo', { photo: { state: 'hidden' } }],
  ['only a chat photo', { photo: { purpose: 'chat' } }],
])('a profile with %s earns no profile bonus', async (_description, options) => {
  expect(await claimAwards(await createCompleteMember(options))).toEqual([DAILY_AWARD]);
});

test('completing the profile a second time earns nothing', async () => {
  const member = await createCompleteMember();
  await claimAwards(member);
  await member.api.patch('/me/profile').send({ bio: '' });
  await member.api.patch('/me/profile').send({ bio: 'Back again' });
  expect(await claimAwards(member)).toEqual([]);
});

test('the wallet reports the progress toward each bonus', async () => {
  const member = await createCompleteMember({ tags: catalog.tags.slice(0, 2) });
  await claimAwards(member);
  expect((await member.api.get('/wallet?timeZone=Europe/Lisbon')).body).toEqual({
    balance: 10,
    isDailyBonusClaimed: true,
    isProfileBonusClaimed: false,
    profileProgress: { hasPhoto: true, hasBio: true, tagCount: 2 },
  });
});

test('reading the wallet credits nothing', async () => {
  const member = await createCompleteMember();
  expect((await member.api.get('/wallet')).body.balance).toBe(0);
});
