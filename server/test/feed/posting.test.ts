import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { dumpDatabase } from '../support/database-dump.js';
import { setUpTestServer } from '../support/test-server.js';
import { getTexts, insertStatuses, postStatus } from './support.js';

const server = setUpTestServer();

test.each(['😀'.repeat(200), '<script>alert(1)</script>', "' OR 1=1 --", 'مرحبا\n健太'])(
  'status text is stored as typed (case %#)',
  async (text) => {
    const author = await server.createMember();
    await postStatus(author, text);
    expect(await getTexts(author)).toEqual([text]);
  },
);

test.each(['', ' \n\u200b ', 'a'.repeat(201)])(
  'an empty or overlong status is refused by name (case %#)',
  async (text) => {
    const response = await postStatus(await server.createMember(), text);
    expect([response.status, response.body.details.parameter]).toEqual([400, 'text']);
  },
);

test('a status with a slur is refused', async () => {
  const response = await postStatus(await server.createMember(), 'what a retard');
  expect(response.body.code).toBe('text_not_allowed');
});

test('parallel requests with one id create one post', async () => {
  const author = await server.createMember();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => postStatus(author, 'Hello', id).expect(204)));
  expect(await getTexts(author)).toEqual(['Hello']);
});

test("the id of another member's post is refused", async () => {
  const [id] = await insertStatuses(server, await server.createMember(), 1);
  const response = await postStatus(await server.createMember(), 'Replaced', id);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'id']);
});

test('of 15 parallel statuses, 10 are accepted', async () => {
  const author = await server.createMember();
  await Promise.all(Array.from({ length: 15 }, () => postStatus(author, 'Hello')));
  expect(await getTexts(author)).toHaveLength(10);
});

test('the refusal of an eleventh status names the limit and the retry time', async () => {
  const author = await server.createMember();
  await insertStatuses(server, author, 10);
  server.clock.advance(23 * HOUR_MS);
  const response = await postStatus(await server.signIn(author), 'Hello');
  expect(response.body).toMatchObject({
    code: 'post_limit_reached',
    details: { limit: 10, retryAfterSeconds: 3600 },
  });
});

test('the limit lifts after 24 hours', async () => {
  const author = await server.createMember();
  await insertStatuses(server, author, 10);
  server.clock.advance(DAY_MS);
  expect((await postStatus(await server.signIn(author), 'Hello')).status).toBe(204);
});

test('a repeated request is acknowledged at the limit', async () => {
  const author = await server.createMember();
  const [id] = await insertStatuses(server, author, 10);
  expect((await postStatus(author, 'Hello', id)).status).toBe(204);
});

test('a deleted status still counts toward the limit', async () => {
  const author = await server.createMember();
  const [id] = await insertStatuses(server, author, 10);
  await author.api.delete(`/feed/posts/${id}`);
  expect((await postStatus(author, 'Hello')).body.code).toBe('post_limit_reached');
});

test('deleting a status erases its text', async () => {
  const author = await server.createMember();
  const id = randomUUID();
  await postStatus(author, 'Spare ticket', id);
  await author.api.delete(`/feed/posts/${id}`).expect(204);
  expect(await dumpDatabase(server.context.database)).not.toContain('Spare ticket');
});

test('a repeated request does not restore a deleted status', async () => {
  const author = await server.createMember();
  const [id] = await insertStatuses(server, author, 1);
  await author.api.delete(`/feed/posts/${id}`);
  await postStatus(author, 'Hello', id);
  expect(await getTexts(await server.createMember())).toEqual([]);
});

test("a member cannot delete another member's post", async () => {
  const author = await server.createMember();
  const [id] = await insertStatuses(server, author, 1);
  await (await server.createMember()).api.delete(`/feed/posts/${id}`);
  expect(await getTexts(author)).toEqual(['Hello']);
});
