import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEFAULT_PAGE_SIZE } from '../../src/http/paging.js';
import { sendText } from '../chat/support.js';
import { updateUser } from '../support/members.js';
import { createPhoto } from '../support/photos.js';
import { setUpTestServer, START_TIME, type TestMember } from '../support/test-server.js';

const server = setUpTestServer();
let blocker: TestMember;
let blocked: TestMember;

beforeEach(async () => {
  blocker = await server.createMember();
  blocked = await server.createMember({ displayName: 'Rui' });
  await blocker.api.put(`/blocks/${blocked.id}`).expect(204);
});

async function getComparableResponse(requester: TestMember, path: string) {
  const { status, text, headers } = await requester.api.get(path);
  return { status, text, headers: { ...headers, date: undefined } };
}

async function listBlockedMembers(requester: TestMember) {
  return (await requester.api.get('/blocks')).body.items;
}

describe.each([
  ['the blocked member', () => ({ requester: blocked, target: blocker })],
  ['the blocker', () => ({ requester: blocker, target: blocked })],
])('for %s', (_description, getPair) => {
  test("the other's profile answers exactly as an unknown id does", async () => {
    const { requester, target } = getPair();
    const expected = await getComparableResponse(requester, `/members/${randomUUID()}`);
    expect(await getComparableResponse(requester, `/members/${target.id}`)).toEqual(expected);
  });

  test("the other's photo answers exactly as an unknown id does", async () => {
    const { requester, target } = getPair();
    const photo = await createPhoto(server.context, target.id);
    const expected = await getComparableResponse(requester, `/photos/${randomUUID()}`);
    expect(await getComparableResponse(requester, `/photos/${photo.id}`)).toEqual(expected);
  });

  test("unblocking restores the other's profile", async () => {
    const { requester, target } = getPair();
    await blocker.api.delete(`/blocks/${blocked.id}`).expect(204);
    expect((await requester.api.get(`/members/${target.id}`)).status).toBe(200);
  });
});

test('the blocked list holds a name and the time of the block, and nothing else', async () => {
  expect(await listBlockedMembers(blocker)).toEqual([
    { id: blocked.id, displayName: 'Rui', blockedAt: START_TIME.toISOString() },
  ]);
});

test('a member cannot list who blocked him', async () => {
  expect(await listBlockedMembers(blocked)).toEqual([]);
});

test('a member cannot remove the block against him', async () => {
  await blocked.api.delete(`/blocks/${blocker.id}`).expect(204);
  expect((await blocked.api.get(`/members/${blocker.id}`)).status).toBe(404);
});

function createUnavailableMessage(recipient: TestMember, member: TestMember) {
  const event = { type: 'member.unavailable', memberId: member.id };
  return { type: 'deliver', memberIds: [recipient.id], event };
}

test('without a conversation, a block is published to the blocker alone', () => {
  expect(server.busMessages).toEqual([createUnavailableMessage(blocker, blocked)]);
});

test('a block of a chat partner is published to both members', async () => {
  const partner = await server.createMember();
  await sendText(server, partner, blocker, 'Hello');
  await blocker.api.put(`/blocks/${partner.id}`);
  expect(server.busMessages.slice(-2)).toEqual([
    createUnavailableMessage(blocker, partner),
    createUnavailableMessage(partner, blocker),
  ]);
});

test('a repeated block publishes nothing more', async () => {
  await blocker.api.put(`/blocks/${blocked.id}`).expect(204);
  expect(server.busMessages).toHaveLength(1);
});

test('a block in return outlasts the first block', async () => {
  await blocked.api.put(`/blocks/${blocker.id}`).expect(204);
  await blocker.api.delete(`/blocks/${blocked.id}`);
  expect((await blocker.api.get(`/members/${blocked.id}`)).status).toBe(404);
});

test('a member who blocks in return is listed without his name', async () => {
  await blocked.api.put(`/blocks/${blocker.id}`);
  expect(await listBlockedMembers(blocker)).toMatchObject([{ id: blocked.id, displayName: null }]);
});

test.each(['suspended', 'deleted'] as const)(
  'a %s member is listed without his name',
  async (status) => {
    await updateUser(server, blocked, { status });
    expect(await listBlockedMembers(blocker)).toMatchObject([
      { id: blocked.id, displayName: null },
    ]);
  },
);

test('blocking an unknown id answers as any block does', async () => {
  expect((await blocker.api.put(`/blocks/${randomUUID()}`)).status).toBe(204);
});

test('a member cannot block himself', async () => {
  const response = await blocker.api.put(`/blocks/${blocker.id}`);
  expect([response.status, response.body.details.parameter]).toEqual([400, 'memberId']);
});

test('the oldest block is on the last page', async () => {
  for (let index = 0; index < DEFAULT_PAGE_SIZE; index += 1) {
    server.clock.advance(1000);
    await blocker.api.put(`/blocks/${(await server.createMember()).id}`);
  }
  const cursor = (await blocker.api.get('/blocks')).body.nextCursor;
  expect((await blocker.api.get('/blocks').query({ cursor })).body).toMatchObject({
    items: [{ id: blocked.id }],
    nextCursor: null,
  });
});
