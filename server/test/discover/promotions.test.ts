import { expect, test } from 'vitest';
import { limits } from '../../src/limits.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { createMembers } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  EXPLORE_LISBON,
  getPage,
  getPositionNorth,
  listIds,
  listTiles,
  promoteMember,
} from './support.js';

const server = setUpTestServer();

test('a boosted member 41 km away is first in a dense grid', async () => {
  const requester = await server.createMember();
  await createMembers(server, 2 * limits.gridPageSize);
  const boosted = await server.createMember(getPositionNorth(36));
  await promoteMember(server, boosted.id, 'boost');

  const { members } = await getPage(requester);

  expect(members[0]).toMatchObject({ id: boosted.id, promotion: 'boost', distanceKm: 41 });
});

test('a boosted member who does not match the filters is absent', async () => {
  const requester = await server.createMember();
  const boosted = await server.createMember({ lookingFor: ['chat'] });
  await promoteMember(server, boosted.id, 'boost');

  expect(await listIds(requester, { filters: { lookingFor: ['dates'] } })).toEqual([]);
});

test('a boosted member beyond the radius is absent', async () => {
  const requester = await server.createMember();
  const boosted = await server.createMember(getPositionNorth(10));
  await promoteMember(server, boosted.id, 'boost');

  expect(await listIds(requester, { radiusKm: 10 })).toEqual([]);
});

test.each([
  ['boost', {}, 'boost'],
  ['boost', EXPLORE_LISBON, null],
  ['spotlight', {}, null],
  ['spotlight', EXPLORE_LISBON, 'spotlight'],
] as const)('a %s in search %j gives the badge %s', async (kind, request, promotion) => {
  const requester = await server.createMember();
  const promoted = await server.createMember();
  await promoteMember(server, promoted.id, kind);

  expect(await listTiles(requester, request)).toMatchObject([{ promotion }]);
});

test('a Boost gives no badge from the instant it ends', async () => {
  const requester = await server.createMember();
  const boosted = await server.createMember();
  await promoteMember(server, boosted.id, 'boost', limits.boostMinutes);

  expect(await listTiles(requester)).toMatchObject([{ promotion: null }]);
});

test('more boosted members than a page holds all precede the others', async () => {
  const requester = await server.createMember();
  const regular = await server.createMember();
  const boostedMembers = await createMembers(server, limits.gridPageSize + 5, getPositionNorth(10));
  for (const { id } of boostedMembers) await promoteMember(server, id, 'boost');

  expect(await listIds(requester)).toEqual([
    ...boostedMembers.map(({ id }) => id).sort(),
    regular.id,
  ]);
});

test('a member whose Boost ends between pages appears once', async () => {
  const requester = await server.createMember();
  await createMembers(server, limits.gridPageSize + 1);
  const boosted = await server.createMember(getPositionNorth(10));
  await promoteMember(server, boosted.id, 'boost', limits.boostMinutes - 1);

  const tiles = await listTiles(requester, {}, async () => server.clock.advance(2 * MINUTE_MS));

  expect(tiles.filter((tile) => tile.id === boosted.id)).toHaveLength(1);
});

test('a member whose Boost starts between pages appears once', async () => {
  const requester = await server.createMember();
  await createMembers(server, limits.gridPageSize + 1);
  const boosted = await server.createMember(getPositionNorth(10));

  const tiles = await listTiles(requester, {}, async () => {
    server.clock.advance(MINUTE_MS);
    await promoteMember(server, boosted.id, 'boost');
  });

  expect(tiles.filter((tile) => tile.id === boosted.id)).toHaveLength(1);
});
