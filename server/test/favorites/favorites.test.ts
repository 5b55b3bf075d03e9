import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { DEFAULT_PAGE_SIZE } from '../../src/http/paging.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();
let member: TestMember;
let favorite: TestMember;

beforeEach(async () => {
  member = await server.createMember();
  favorite = await server.createMember();
  await member.api.put(`/favorites/${favorite.id}`).expect(204);
});

async function listFavoriteIds(requester = member) {
  return (await requester.api.get('/favorites')).body.items.map(({ id }) => id);
}

test('favorites are listed with the most recent first', async () => {
  const later = await server.createMember();
  server.clock.advance(1000);
  await member.api.put(`/favorites/${later.id}`);
  expect(await listFavoriteIds()).toEqual([later.id, favorite.id]);
});

test("a favorite's profile is marked", async () => {
  expect((await member.api.get(`/members/${favorite.id}`)).body.isFavorite).toBe(true);
});

test('saving twice keeps one favorite', async () => {
  await member.api.put(`/favorites/${favorite.id}`).expect(204);
  expect(await listFavoriteIds()).toEqual([favorite.id]);
});

test('removal is idempotent', async () => {
  await member.api.delete(`/favorites/${favorite.id}`).expect(204);
  await member.api.delete(`/favorites/${favorite.id}`).expect(204);
  expect(await listFavoriteIds()).toEqual([]);
});

test('the favorited member learns nothing', async () => {
  expect(server.busMessages).toEqual([]);
  expect(await listFavoriteIds(favorite)).toEqual([]);
  expect((await favorite.api.get(`/members/${member.id}`)).body.isFavorite).toBe(false);
});

test('a member cannot save himself', async () => {
  const response = await member.api.put(`/favorites/${member.id}`);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'memberId']);
});

test('a favorite who blocks is not listed', async () => {
  await favorite.api.put(`/blocks/${member.id}`);
  expect(await listFavoriteIds()).toEqual([]);
});

test('saving a blocking member answers as an unknown id does', async () => {
  await favorite.api.put(`/blocks/${member.id}`);
  const expected = await member.api.put(`/favorites/${randomUUID()}`).expect(404);
  expect((await member.api.put(`/favorites/${favorite.id}`)).body).toEqual(expected.body);
});

test('paging lists each favorite once when their times are equal', async () => {
  const expectedIds = [favorite.id];
  while (expectedIds.length <= DEFAULT_PAGE_SIZE) {
    const { id } = await server.createMember();
    await member.api.put(`/favorites/${id}`);
    expectedIds.push(id);
  }
  const firstPage = (await member.api.get('/favorites')).body;
  const lastPage = (await member.api.get('/favorites').query({ cursor: firstPage.nextCursor }))
    .body;
  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.toSorted()).toEqual(expectedIds.toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

test('a tampered cursor names the parameter', async () => {
  const response = await member.api.get('/favorites?cursor=tampered');
  expect([response.status, response.body.details.parameter]).toEqual([400, 'cursor']);
});
