import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../src/database/transaction.js';
import { insertPosts } from '../../src/rules/feed-rows.js';
import type { TestMember, TestServer } from '../support/test-server.js';

export function postStatus(member: TestMember, text: string, id = randomUUID()) {
  return member.api.post('/feed/posts').send({ id, text });
}

/** Returns the post's id. */
export async function createStatus(author: TestMember, text: string) {
  const id = randomUUID();
  await postStatus(author, text, id).expect(204);
  return id;
}

export async function getPosts(reader: TestMember, query = {}) {
  return (await reader.api.get('/feed').query(query).expect(200)).body.posts;
}

export async function getTexts(reader: TestMember, query = {}): Promise<string[]> {
  return (await getPosts(reader, query)).map(({ text }) => text);
}

/** Inserts statuses directly, past the daily limit, and returns their ids. */
export async function insertStatuses(
  server: TestServer,
  author: { id: string },
  postCount: number,
) {
  const posts = Array.from({ length: postCount }, () => ({
    id: randomUUID(),
    userId: author.id,
    kind: 'status' as const,
    text: 'Hello',
    createdAt: server.clock.now(),
  }));
  await runTransaction(server.context.database, (transaction) => insertPosts(transaction, posts));
  return posts.map(({ id }) => id);
}
