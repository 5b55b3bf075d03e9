import { expect, test } from 'vitest';
import { LISBON } from '../../dev/create-member.js';
import { requireCity } from '../../src/modules/cities/cities.service.js';
import { createMembers } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  EXPLORE_LISBON,
  getPage,
  getPositionNorth,
  listIds,
  listTiles,
  postSearch,
} from './support.js';

const server = setUpTestServer();

test('members are ordered by whole kilometer, then by latest activity', async () => {
  const requester = await server.createMember();
  const far = await server.createMember(getPositionNorth(10));
  const nearInactive = await server.createMember({ inactiveMinutes: 90 });
  const nearActive = await server.createMember({ longitude: -9.14, inactiveMinutes: 10 });

  expect(await listIds(requester)).toEqual([nearActive.id, nearInactive.id, far.id]);
});

test('a member across the antimeridian is 3 km away', async () => {
  const requester = await server.createMember({ latitude: 0, longitude: 179.99 });
  await server.createMember({ latitude: 0, longitude: -179.99 });

  expect(await listTiles(requester, { radiusKm: 5 })).toMatchObject([{ distanceKm: 3 }]);
});

test("a City only member ranks at 5 km although his city's center is nearer", async () => {
  const requester = await server.createMember();
  const cityOnly = await server.createMember({ mode: 'city' });
  const at4Km = await server.createMember(getPositionNorth(3));
  const at6Km = await server.createMember(getPositionNorth(5));

  expect(await listIds(requester)).toEqual([at4Km.id, cityOnly.id, at6Km.id]);
});

test('a radius under 5 km holds no City only member', async () => {
  const requester = await server.createMember();
  await server.createMember({ mode: 'city' });

  expect(await listIds(requester, { radiusKm: 2 })).toEqual([]);
});

test('a member who has been inactive for 30 days is left out', async () => {
  const requester = await server.createMember();
  await server.createMember({ inactiveMinutes: 30 * 24 * 60 });
  const recent = await server.createMember({ inactiveMinutes: 30 * 24 * 60 - 1 });

  expect(await listIds(requester)).toEqual([recent.id]);
});

test('a member with location Off can still browse', async () => {
  const requester = await server.createMember({ mode: 'off' });
  const other = await server.createMember();

  expect(await listIds(requester)).toEqual([other.id]);
});

test("Explore measures from the city's center", async () => {
  const requester = await server.createMember({ latitude: 52.52, longitude: 13.41 });
  const { center } = requireCity(LISBON.cityId);
  await server.createMember({
    latitude: (center.latitudeE2 + 10) / 100,
    longitude: center.longitudeE2 / 100,
  });

  expect(await listTiles(requester, EXPLORE_LISBON)).toMatchObject([{ distanceKm: 12 }]);
});

test('an empty result offers the smallest radius with matches, and does not widen', async () => {
  const requester = await server.createMember();
  await server.createMember(getPositionNorth(150));
  await server.createMember(getPositionNorth(200));
  await server.createMember(getPositionNorth(400));

  expect(await getPage(requester)).toEqual({
    members: [],
    nextCursor: null,
    widerSearch: { radiusKm: 250, count: 2, isCapped: false },
  });
});

test('a finished list offers the smallest radius that adds a match', async () => {
  const requester = await server.createMember();
  await server.createMember();
  await server.createMember(getPositionNorth(60));

  const { widerSearch } = await getPage(requester, { radiusKm: 10 });

  expect(widerSearch).toMatchObject({ radiusKm: 100, count: 2 });
});

test('the wider search applies the filters', async () => {
  const requester = await server.createMember();
  await server.createMember({ ...getPositionNorth(60), lookingFor: ['chat'] });

  const { widerSearch } = await getPage(requester, { filters: { lookingFor: ['dates'] } });

  expect(widerSearch).toBeNull();
});

test('Explore offers no radius over 50 km', async () => {
  const requester = await server.createMember();
  await server.createMember(getPositionNorth(60));

  expect((await getPage(requester, EXPLORE_LISBON)).widerSearch).toBeNull();
});

test('the count is that of the matching members', async () => {
  const requester = await server.createMember();
  await server.createMember({ lookingFor: ['dates'] });
  await server.createMember({ lookingFor: ['chat'] });

  const response = await postSearch(
    requester,
    { filters: { lookingFor: ['dates'] } },
    '/discover/count',
  );

  expect(response.body).toEqual({ count: 1, isCapped: false });
});

test('the count stops at 500', async () => {
  const requester = await server.createMember();
  await createMembers(server, 501);

  const response = await postSearch(requester, {}, '/discover/count');

  expect(response.body).toEqual({ count: 500, isCapped: true });
});

test('a full last page has no cursor', async () => {
  const requester = await server.createMember();
  await createMembers(server, 60);

  const page = await getPage(requester);

  expect([page.members.length, page.nextCursor]).toEqual([60, null]);
});

test('on 29 February, a member born on 1 March is still the younger age', async () => {
  server.clock.advance(Date.parse('2032-02-29T12:00:00Z') - server.clock.now().getTime());
  const requester = await server.createMember();
  const aged30 = await server.createMember({ birthDate: '2002-02-28' });
  await server.createMember({ birthDate: '2002-03-01' });

  expect(await listIds(requester, { filters: { minAge: 30, maxAge: 30 } })).toEqual([aged30.id]);
});
