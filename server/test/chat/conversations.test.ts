import { describe, expect, test } from 'vitest';
import { MAX_ONLINE_FAVORITE_COUNT } from '../../src/modules/chat/online-favorites.service.js';
import { addFavorite, blockMember, createMembers, updateUser } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { listBodies, sendText } from './support.js';

const server = setUpTestServer();

async function listMemberIds(member, query = {}) {
  const response = await member.api.get('/conversations').query(query);
  return response.body.items.map(({ memberId }) => memberId);
}

async function createConversation() {
  const [sender, recipient] = await createMembers(server, 2);
  const { conversationId } = await sendText(server, sender, recipient);
  return { sender, recipient, conversationId };
}

describe('the list', () => {
  test('shows the other member, the last message and the unread count', async () => {
    const { sender, recipient } = await createConversation();
    await sendText(server, sender, recipient, 'Coffee?');
    expect((await recipient.api.get('/conversations')).body.items).toMatchObject([
      { member: { id: sender.id }, lastMessage: { body: 'Coffee?' }, unreadCount: 2 },
    ]);
  });

  test('puts the latest message first', async () => {
    const [member, first, second] = await createMembers(server, 3);
    for (const sender of [first, second, first]) {
      server.clock.advance(1000);
      await sendText(server, sender, member);
    }
    expect(await listMemberIds(member)).toEqual([first.id, second.id]);
  });

  test('pages without gaps or repeats when times are equal', async () => {
    const [member, ...senders] = await createMembers(server, 26);
    for (const sender of senders) await sendText(server, sender, member);
    const { nextCursor } = (await member.api.get('/conversations')).body;
    const memberIds = [
      ...(await listMemberIds(member)),
      ...(await listMemberIds(member, { cursor: nextCursor })),
    ];
    expect(memberIds.sort()).toEqual(senders.map(({ id }) => id).sort());
  });

  test('filters by unread', async () => {
    const { sender, recipient } = await createConversation();
    await sendText(server, recipient, await server.createMember());
    expect(await listMemberIds(recipient, { filter: 'unread' })).toEqual([sender.id]);
  });

  test('filters by favorites', async () => {
    const { sender, recipient } = await createConversation();
    await sendText(server, recipient, await server.createMember());
    await addFavorite(recipient, sender);
    expect(await listMemberIds(recipient, { filter: 'favorites' })).toEqual([sender.id]);
  });
});

describe('access', () => {
  test.each([
    ['get', ''],
    ['get', '/messages'],
    ['delete', ''],
  ])('a third member gets 404 for %s /conversations/{id}%s', async (method, suffix) => {
    const { conversationId } = await createConversation();
    const { api } = await server.createMember();
    expect((await api[method](`/conversations/${conversationId}${suffix}`)).status).toBe(404);
  });

  test('a block hides the conversation from both members', async () => {
    const { sender, recipient, conversationId } = await createConversation();
    await blockMember(sender, recipient);
    for (const member of [sender, recipient]) {
      expect(await listMemberIds(member)).toEqual([]);
      await member.api.get(`/conversations/${conversationId}/messages`).expect(404);
    }
    await recipient.api.get(`/members/${sender.id}/conversation`).expect(404);
  });

  test('a block removes its messages from the unread count', async () => {
    const { sender, recipient } = await createConversation();
    await sendText(server, await server.createMember(), recipient);
    await blockMember(sender, recipient);
    expect((await recipient.api.get('/me/unread-messages')).body).toEqual({ unreadCount: 1 });
  });

  test('unblocking restores the conversation', async () => {
    const { sender, recipient, conversationId } = await createConversation();
    await blockMember(recipient, sender);
    await recipient.api.delete(`/blocks/${sender.id}`).expect(204);
    expect(await listBodies(recipient, conversationId)).toEqual(['Hello']);
  });

  test('a suspension hides the conversation', async () => {
    const { sender, recipient } = await createConversation();
    await updateUser(server, sender, { status: 'suspended' });
    expect(await listMemberIds(recipient)).toEqual([]);
  });

  test("a deleted member's text stays, without his profile", async () => {
    const { sender, recipient } = await createConversation();
    await updateUser(server, sender, { status: 'deleted' });
    expect((await recipient.api.get(`/members/${sender.id}/conversation`)).body).toMatchObject({
      member: null,
      conversation: { member: null, lastMessage: { body: 'Hello' } },
    });
  });
});

describe('deleting a conversation', () => {
  test('removes its row, history and unread count for the requester', async () => {
    const { recipient, conversationId } = await createConversation();
    await recipient.api.delete(`/conversations/${conversationId}`).expect(204);
    expect(await listMemberIds(recipient)).toEqual([]);
    expect(await listBodies(recipient, conversationId)).toEqual([]);
    expect((await recipient.api.get('/me/unread-messages')).body.unreadCount).toBe(0);
  });

  test('changes nothing for the other member', async () => {
    const { sender, recipient, conversationId } = await createConversation();
    const expected = (await sender.api.get('/conversations')).body;
    await recipient.api.delete(`/conversations/${conversationId}`);
    expect((await sender.api.get('/conversations')).body).toEqual(expected);
  });

  test('a later message brings it back without the old ones', async () => {
    const { sender, recipient, conversationId } = await createConversation();
    await recipient.api.delete(`/conversations/${conversationId}`);
    await sendText(server, sender, recipient, 'Still there?');
    expect(await listMemberIds(recipient)).toEqual([sender.id]);
    expect(await listBodies(recipient, conversationId)).toEqual(['Still there?']);
  });
});

describe('online favorites', () => {
  test('leave out a favorite who is inactive', async () => {
    const [member, online] = await createMembers(server, 2);
    await addFavorite(member, online);
    await addFavorite(member, await server.createMember({ inactiveMinutes: 6 }));
    expect((await member.api.get('/me/online-favorites')).body.items).toMatchObject([
      { id: online.id },
    ]);
  });

  test("leave out another member's favorite", async () => {
    const [member, other, online] = await createMembers(server, 3);
    await addFavorite(other, online);
    expect((await member.api.get('/me/online-favorites')).body.items).toEqual([]);
  });

  test('do not count those who blocked him toward their limit', async () => {
    const [member, visibleFavorite] = [await server.createMember(), await server.createMember()];
    await member.api.put(`/favorites/${visibleFavorite.id}`).expect(204);
    server.clock.advance(1000);
    for (let count = 0; count < MAX_ONLINE_FAVORITE_COUNT; count += 1) {
      const blocker = await server.createMember();
      await member.api.put(`/favorites/${blocker.id}`).expect(204);
      await blocker.api.put(`/blocks/${member.id}`).expect(204);
    }
    const { body } = await member.api.get('/me/online-favorites');
    expect(body.items).toMatchObject([{ id: visibleFavorite.id }]);
  });
});
