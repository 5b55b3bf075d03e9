import { expect, test } from 'vitest';
import { DEFAULT_PAGE_SIZE } from '../../src/http/paging.js';
import { sendText } from '../chat/support.js';
import { blockMember, createMembers } from '../support/members.js';
import { setUpTestServer, START_TIME } from '../support/test-server.js';
import { createReportMembers, listQueue, sendReport } from './support.js';

const server = setUpTestServer();

async function listConversations(member, query = {}) {
  return (await member.api.get('/reports/conversations').query(query).expect(200)).body;
}

test("a row holds only the date and the member's own last message", async () => {
  const { reporter, target } = await createReportMembers(server);
  const { conversationId } = await sendText(server, reporter, target, 'Please stop');
  await sendText(server, target, reporter, 'Make me');

  expect((await listConversations(reporter)).items).toEqual([
    {
      conversationId,
      lastMessageAt: START_TIME.toISOString(),
      ownLastMessage: { kind: 'text', body: 'Please stop' },
    },
  ]);
});

test('a block does not change the list', async () => {
  const { reporter, target } = await createReportMembers(server);
  await sendText(server, target, reporter);
  const listBeforeBlock = await listConversations(reporter);
  await blockMember(target, reporter);
  expect(await listConversations(reporter)).toEqual(listBeforeBlock);
});

test('a member who has blocked the reporter can be reported from the list', async () => {
  const { reporter, target, moderator } = await createReportMembers(server);
  await sendText(server, target, reporter, 'I know where you work');
  await blockMember(target, reporter);

  const [{ conversationId }] = (await listConversations(reporter)).items;
  await sendReport(reporter, { kind: 'conversation', conversationId }).expect(204);

  expect(await listQueue(moderator)).toMatchObject([
    { member: { id: target.id }, evidence: { messages: [{ text: 'I know where you work' }] } },
  ]);
});

test('a deleted conversation is listed without its message', async () => {
  const { reporter, target } = await createReportMembers(server);
  const { conversationId } = await sendText(server, reporter, target);
  await reporter.api.delete(`/conversations/${conversationId}`).expect(204);
  expect((await listConversations(reporter)).items).toMatchObject([{ ownLastMessage: null }]);
});

test('paging lists each conversation once', async () => {
  const [member, ...others] = await createMembers(server, DEFAULT_PAGE_SIZE + 3);
  for (const other of others) await sendText(server, other, member);

  const firstPage = await listConversations(member);
  const secondPage = await listConversations(member, { cursor: firstPage.nextCursor });
  const ids = [...firstPage.items, ...secondPage.items].map((item) => item.conversationId);
  expect([ids.length, new Set(ids).size]).toEqual([others.length, others.length]);
});
