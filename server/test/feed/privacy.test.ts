import { beforeEach, describe, expect, test } from 'vitest';
import { feedPosts } from '../../src/database/schema/feed.js';
import { CROWDED_AREA_POST_COUNT } from '../../src/modules/feed/feed.queries.js';
import { positions } from '../location/support.js';
import { dumpDatabase } from '../support/database-dump.js';
import { blockMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { getPosts, getTexts, insertStatuses, postStatus } from './support.js';

const server = setUpTestServer();

describe.each([
  ['a quiet area', 1],
  ['a crowded area', CROWDED_AREA_POST_COUNT],
])('searching %s', (_, deletedPostCount) => {
  // Deleted posts crowd an area without being listed.
  beforeEach(async () => {
    for (const position of [{}, positions.porto]) {
      await insertStatuses(server, await server.createMember(position), deletedPostCount);
    }
    await server.context.database.update(feedPosts).set({ isDeleted: true });
  });

  async function createPostedAuthor(options = {}) {
    const author = await server.createMember(options);
    await postStatus(author, 'Hello');
    return author;
  }

  test("switching location off removes the author's posts from other feeds", async () => {
    const author = await createPostedAuthor();
    await author.api.put('/me/location').send({ mode: 'off' }).expect(200);
    expect(await getPosts(await server.createMember())).toEqual([]);
  });

  test('a post moves with its author', async () => {
    const author = await createPostedAuthor();
    await author.api.put('/me/position').send(positions.porto).expect(200);
    expect({
      lisbon: await getTexts(await server.createMember()),
      porto: await getTexts(await server.createMember(positions.porto)),
    }).toEqual({ lisbon: [], porto: ['Hello'] });
  });

  test('after a switch to City only, a post shows the city and no distance', async () => {
    const author = await createPostedAuthor();
    await author.api.put('/me/location').send({ mode: 'city' }).expect(200);
    const [post] = await getPosts(await server.createMember());
    expect(post.author).toMatchObject({ cityName: 'Lisbon', distanceKm: null });
  });

  test('a City only post is outside a radius under 5 km', async () => {
    await createPostedAuthor({ mode: 'city' });
    expect(await getPosts(await server.createMember(), { radiusKm: 2 })).toEqual([]);
  });

  test("a reader does not see a blocked author's posts", async () => {
    const [author, reader] = [await createPostedAuthor(), await server.createMember()];
    await blockMember(reader, author);
    expect(await getPosts(reader)).toEqual([]);
  });

  test("a blocked reader does not see the author's posts", async () => {
    const [author, reader] = [await createPostedAuthor(), await server.createMember()];
    await blockMember(author, reader);
    expect(await getPosts(reader)).toEqual([]);
  });
});

test('an author with location off still sees his own posts', async () => {
  const author = await server.createMember({ mode: 'off' });
  await postStatus(author, 'Hello');
  expect(await getTexts(author)).toEqual(['Hello']);
});

test('no table keeps the cell from which an author posted', async () => {
  const author = await server.createMember({ latitude: 38.77, longitude: -9.19 });
  await postStatus(author, 'Hello');
  await author.api.put('/me/position').send(positions.porto).expect(200);
  expect(await dumpDatabase(server.context.database)).not.toMatch(/:(3877|-919)[,}]/);
});

test('a page carries no coordinates', async () => {
  await postStatus(await server.createMember(), 'Hello');
  const response = await (await server.createMember()).api.get('/feed');
  expect(response.text).not.toMatch(/latitude|longitude|cell/i);
});
