import { expect, test } from 'vitest';
import { createMembers } from '../support/members.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { listBodies, sendText } from './support.js';

const server = setUpTestServer();

const createRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function createHistory(messageCount: number) {
  const [sender, recipient] = await createMembers(server, 2);
  const messages = [];
  while (messages.length < messageCount) messages.push(await sendText(server, sender, recipient));
  async function getPage(query = {}) {
    const path = `/conversations/${messages[0].conversationId}/messages`;
    const { body } = await recipient.api.get(path).query(query).expect(200);
    return { sequences: body.items.map(({ sequence }) => sequence), hasMore: body.hasMore };
  }
  return { messages, getPage };
}

test('the first page holds the newest 50 messages, oldest first', async () => {
  const { getPage } = await createHistory(55);
  expect(await getPage()).toEqual({ sequences: createRange(6, 55), hasMore: true });
});

test('before gives the older messages', async () => {
  const { messages, getPage } = await createHistory(8);
  expect(await getPage({ before: messages[5].id })).toEqual({
    sequences: createRange(1, 5),
    hasMore: false,
  });
});

test('after gives the next 50 messages and says that more follow', async () => {
  const { messages, getPage } = await createHistory(55);
  expect(await getPage({ after: messages[1].id })).toEqual({
    sequences: createRange(3, 52),
    hasMore: true,
  });
});

test('catch-up misses nothing when both write while one is offline', async () => {
  const [online, offline] = await createMembers(server, 2);
  const { id, conversationId } = await sendText(server, online, offline, 'Seen');
  await sendText(server, online, offline, 'Missed');
  await (await connectSocket(server, offline)).sendText(online.id, 'Queued');
  expect(await listBodies(offline, conversationId, { after: id })).toEqual(['Missed', 'Queued']);
});

test('after refuses a message of another conversation', async () => {
  const [member, first, second] = await createMembers(server, 3);
  const { conversationId } = await sendText(server, first, member);
  const { id } = await sendText(server, first, second);
  const response = await member.api.get(`/conversations/${conversationId}/messages?after=${id}`);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'after']);
});
