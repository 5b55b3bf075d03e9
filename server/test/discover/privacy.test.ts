import { expect, test } from 'vitest';
import { blockMember, createMembers } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  EXPLORE_LISBON,
  getPage,
  getPositionNorth,
  listIds,
  listTiles,
  postSearch,
  promoteMember,
} from './support.js';

const server = setUpTestServer();

test('a tile holds no coordinates, birth date or email', async () => {
  const requester = await server.createMember();
  const other = await server.createMember({
    ...getPositionNorth(2),
    birthDate: '1999-03-04',
    inactiveMinutes: 137,
  });

  expect(await listTiles(requester)).toEqual([
    {
      id: other.id,
      displayName: 'Bruno',
      age: 31,
      photo: null,
      isOnline: false,
      inactiveMinutes: 120,
      distanceKm: 3,
      cityName: null,
      isFavorite: false,
      promotion: null,
    },
  ]);
});

test('the tile of a City only member has his city and no distance', async () => {
  const requester = await server.createMember();
  await server.createMember({ mode: 'city' });

  expect(await listTiles(requester)).toMatchObject([{ distanceKm: null, cityName: 'Lisbon' }]);
});

test('a cursor does not reveal its sort key', async () => {
  const requester = await server.createMember();
  await createMembers(server, 61);

  const { members, nextCursor } = await getPage(requester);

  expect(Buffer.from(String(nextCursor), 'base64url').includes(members[59].id)).toBe(false);
});

test.each([{}, EXPLORE_LISBON])(
  'a member with location Off is absent from search %j',
  async (request) => {
    const requester = await server.createMember();
    const other = await server.createMember({ mode: 'off' });
    await promoteMember(server, other.id, 'boost');

    expect(await listIds(requester, request)).toEqual([]);
  },
);

test('a member who turns off showInExplore is absent from Explore only', async () => {
  const requester = await server.createMember();
  const other = await server.createMember();

  await other.api.patch('/me/privacy').send({ showInExplore: false }).expect(200);

  expect(await listIds(requester, EXPLORE_LISBON)).toEqual([]);
  expect(await listIds(requester)).toEqual([other.id]);
});

test('a block removes each member from the grid of the other', async () => {
  const [blocker, blocked] = [await server.createMember(), await server.createMember()];
  await promoteMember(server, blocker.id, 'boost');

  await blockMember(blocker, blocked);

  expect([await listIds(blocker), await listIds(blocked)]).toEqual([[], []]);
});

test('the count leaves out a member who blocked the requester', async () => {
  const [blocker, blocked] = [await server.createMember(), await server.createMember()];
  await blockMember(blocker, blocked);

  expect((await postSearch(blocked, {}, '/discover/count')).body.count).toBe(0);
});

test('the wider search leaves out a member who blocked the requester', async () => {
  const blocker = await server.createMember(getPositionNorth(60));
  const blocked = await server.createMember();
  await blockMember(blocker, blocked);

  expect((await getPage(blocked)).widerSearch).toBeNull();
});

test('moving within a cell changes nothing in the grid of another member', async () => {
  const requester = await server.createMember();
  const other = await server.createMember();
  await other.api.put('/me/position').send({ latitude: 38.7551, longitude: -9.1549 }).expect(200);
  const pageBefore = await getPage(requester);

  await other.api.put('/me/position').send({ latitude: 38.7649, longitude: -9.1451 }).expect(200);

  expect(await getPage(requester)).toEqual(pageBefore);
});

test('a position sent in City only does not change his rank', async () => {
  const requester = await server.createMember();
  const cityOnly = await server.createMember({ mode: 'city' });
  const at12Km = await server.createMember(getPositionNorth(10));

  await cityOnly.api.put('/me/position').send({ latitude: 39, longitude: -9.15 }).expect(200);

  expect(await listIds(requester)).toEqual([cityOnly.id, at12Km.id]);
});
