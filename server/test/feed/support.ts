import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { feedPosts } from '../../src/database/schema/feed.js';
import { searchRows } from '../../src/database/schema/search.js';
import type { TestMember, TestServer } from '../support/test-server.js';

export function postStatus(member: TestMember, text: string, id = randomUUID()) {
  return member.api.post('/feed/posts').send({ id, text });
}

export async function getPosts(reader: TestMember, query = {}) {
  return (await reader.api.get('/feed').query(query).expect(200)).body.posts;
}

export async function getTexts(reader: TestMember, query = {}): Promise<string[]> {
  return (await getPosts(reader, query)).map(({ text }) => text);
}

/** Inserts statuses directly, past the daily limit, and returns their ids. */
export async function insertStatuses(server: TestServer, author: { id: string }, count: number) {
  const posts = Array.from({ length: count }, () => ({
    id: randomUUID(),
    userId: author.id,
    kind: 'status' as const,
    text: 'Hello',
    createdAt: server.clock.now(),
  }));
  await server.context.database.insert(feedPosts).values(posts);
  return posts.map(({ id }) => id);
}

/** Copies the member's search row, to crowd his area with members who have no posts. */
export async function insertNeighbors(server: TestServer, member: { id: string }, count: number) {
  const { database } = server.context;
  const [row] = await database.select().from(searchRows).where(eq(searchRows.userId, member.id));
  const rows = Array.from({ length: count }, () => ({ ...row, userId: randomUUID() }));
  await database.insert(searchRows).values(rows);
}
