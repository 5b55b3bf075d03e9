import { expect, test } from 'vitest';
import { feedPosts } from '../../src/database/schema/feed.js';
import { purgeExpiredPostsJob } from '../../src/modules/feed/feed.jobs.js';
import { CROWDED_AREA_POST_COUNT } from '../../src/modules/feed/feed.queries.js';
import { DAY_MS } from '../../src/utils/time.js';
import { positions } from '../location/support.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { getPosts, getTexts, insertStatuses, postStatus } from './support.js';

const server = setUpTestServer();
const TWELVE_KM_NORTH = { latitude: 38.83 };

async function listAllPostIds(reader: TestMember): Promise<string[]> {
  const ids = [];
  let cursor;
  do {
    const { body } = await reader.api.get('/feed').query({ cursor }).expect(200);
    ids.push(...body.posts.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

async function checkForNewPosts(reader: TestMember, since: string, radiusKm = 50) {
  return (await reader.api.get('/feed/updates').query({ since, radiusKm })).body.hasNewPosts;
}

test("own and others' posts are listed together, newest first", async () => {
  const [reader, author] = [await server.createMember(), await server.createMember()];
  for (const [member, text] of [
    [author, 'first'],
    [reader, 'second'],
    [author, 'third'],
  ] as const) {
    await postStatus(member, text);
    server.clock.advance(1000);
  }
  expect(await getTexts(reader)).toEqual(['third', 'second', 'first']);
});

test.each([
  [10, []],
  [25, ['Hello']],
])('a radius of %i km lists %j from an author 12 km away', async (radiusKm, expectedTexts) => {
  await postStatus(await server.createMember(TWELVE_KM_NORTH), 'Hello');
  expect(await getTexts(await server.createMember(), { radiusKm })).toEqual(expectedTexts);
});

test("a post carries its author's rounded distance", async () => {
  await postStatus(await server.createMember(TWELVE_KM_NORTH), 'Hello');
  const [post] = await getPosts(await server.createMember());
  expect(post.author.distanceKm).toBe(12);
});

test('paging lists each post once when all share one creation time', async () => {
  const [reader, author] = [await server.createMember(), await server.createMember()];
  const ids = [
    ...(await insertStatuses(server, author, 35)),
    ...(await insertStatuses(server, reader, 25)),
  ];
  expect(await listAllPostIds(reader)).toEqual(ids.toSorted().toReversed());
});

test.each([25, CROWDED_AREA_POST_COUNT])(
  '%i posts are each listed once behind newer, distant ones',
  async (postCount) => {
    const ids = await insertStatuses(server, await server.createMember(), postCount);
    server.clock.advance(1000);
    await insertStatuses(server, await server.createMember(positions.berlin), 100);
    expect(await listAllPostIds(await server.createMember())).toEqual(ids.toSorted().toReversed());
  },
);

test('a post leaves the feed after 7 days', async () => {
  await postStatus(await server.createMember(), 'Hello');
  server.clock.advance(7 * DAY_MS);
  expect(await getPosts(await server.createMember())).toEqual([]);
});

test('the purge job erases only expired posts', async () => {
  await postStatus(await server.createMember(), 'expired');
  server.clock.advance(7 * DAY_MS);
  await postStatus(await server.createMember(), 'current');
  await purgeExpiredPostsJob.run(server.context);
  expect(await server.context.database.select().from(feedPosts)).toMatchObject([
    { text: 'current' },
  ]);
});

test.each([
  ['radiusKm', { radiusKm: 3 }],
  ['radiusKm', { radiusKm: 'far' }],
  ['cursor', { cursor: 'forged' }],
])('an invalid %s is refused by name (case %#)', async (parameter, query) => {
  const response = await (await server.createMember()).api.get('/feed').query(query);
  expect([response.status, response.body.details.parameter]).toEqual([400, parameter]);
});

test.each([
  [25, true],
  [10, false],
])('a later post 12 km away is new within %i km: %s', async (radiusKm, expected) => {
  const reader = await server.createMember();
  const { loadedAt } = (await reader.api.get('/feed')).body;
  server.clock.advance(1000);
  await postStatus(await server.createMember(TWELVE_KM_NORTH), 'Hello');
  expect(await checkForNewPosts(reader, loadedAt, radiusKm)).toBe(expected);
});

test('a loaded post is not new', async () => {
  const reader = await server.createMember();
  await postStatus(await server.createMember(), 'loaded');
  const { loadedAt } = (await reader.api.get('/feed')).body;
  server.clock.advance(1000);
  expect(await checkForNewPosts(reader, loadedAt)).toBe(false);
});

test("the reader's own post is not new", async () => {
  const reader = await server.createMember();
  const { loadedAt } = (await reader.api.get('/feed')).body;
  server.clock.advance(1000);
  await postStatus(reader, 'own');
  expect(await checkForNewPosts(reader, loadedAt)).toBe(false);
});
