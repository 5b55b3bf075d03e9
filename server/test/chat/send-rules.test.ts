import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { conversations, messages } from '../../src/database/schema/chat.js';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { addFavorite, blockMember, createMembers, updateUser } from '../support/members.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectMember, sendText } from './support.js';

const server = setUpTestServer();

describe('an unavailable recipient', () => {
  test.each([
    ['blocked the sender', (sender, recipient) => blockMember(recipient, sender)],
    ['is blocked by the sender', (sender, recipient) => blockMember(sender, recipient)],
    [
      'is suspended',
      (_sender, recipient) => updateUser(server, recipient, { status: 'suspended' }),
    ],
    ['is deleted', (_sender, recipient) => updateUser(server, recipient, { status: 'deleted' })],
  ])('who %s gives the same refusal as an unknown one', async (_name, makeUnavailable) => {
    const sender = await connectMember(server);
    const recipient = await server.createMember();
    const { conversationId } = await sendText(server, sender, recipient);
    await makeUnavailable(sender, recipient);

    const answer = await sender.client.sendMessage({ conversationId, body: 'Hello' });

    expect(answer.error.code).toBe('member_unavailable');
    expect(answer.error).toEqual((await sender.client.sendText(randomUUID())).error);
    expect(await server.context.database.$count(messages)).toBe(1);
  });

  test('is also any conversation of other members', async () => {
    const [first, second] = await createMembers(server, 2);
    const { conversationId } = await sendText(server, first, second);
    const { client } = await connectMember(server);
    const answer = await client.sendMessage({ conversationId, body: 'Hello' });
    expect(answer.error.code).toBe('member_unavailable');
  });
});

describe('messageFrom premiumOrFavorites', () => {
  const createRecipient = () => server.createMember({ messageFrom: 'premiumOrFavorites' });

  test('refuses a free member', async () => {
    const { client } = await connectMember(server);
    const answer = await client.sendText((await createRecipient()).id);
    expect(answer).toMatchObject({ state: 'failed', error: { code: 'messages_restricted' } });
  });

  test('admits a Premium member', async () => {
    const { client } = await connectMember(server, { isPremium: true });
    expect((await client.sendText((await createRecipient()).id)).state).toBe('sent');
  });

  test('admits a member whom the recipient saved', async () => {
    const sender = await connectMember(server);
    const recipient = await createRecipient();
    await addFavorite(recipient, sender);
    expect((await sender.client.sendText(recipient.id)).state).toBe('sent');
  });

  test('does not admit a member for saving the recipient', async () => {
    const sender = await connectMember(server);
    const recipient = await createRecipient();
    await addFavorite(sender, recipient);
    expect((await sender.client.sendText(recipient.id)).state).toBe('failed');
  });

  test('applies to replies', async () => {
    const sender = await connectMember(server);
    const recipient = await createRecipient();
    await sendText(server, recipient, sender);
    expect((await sender.client.sendText(recipient.id)).state).toBe('failed');
  });

  test('is reported to its owner when it would stop a reply', async () => {
    const owner = await createRecipient();
    const response = await owner.api.get(
      `/members/${(await server.createMember()).id}/conversation`,
    );
    expect(response.body.canReceiveReply).toBe(false);
  });
});

describe('the daily limit', () => {
  async function startConversations(sender, conversationCount: number) {
    const recipients = await createMembers(server, conversationCount);
    for (const recipient of recipients) await sendText(server, sender, recipient);
    return recipients;
  }

  test('25 parallel first messages start exactly 20 conversations', async () => {
    const sender = await server.createMember();
    const clients = await Promise.all(
      Array.from({ length: 5 }, () => connectSocket(server, sender)),
    );
    const recipients = await createMembers(server, 25);

    const answers = await Promise.all(
      recipients.map(({ id }, index) => clients[index % clients.length].sendText(id)),
    );

    const errorCodes = answers.flatMap(({ error }) => error?.code ?? []);
    expect(errorCodes).toEqual(Array(5).fill('conversation_limit_reached'));
    expect(await server.context.database.$count(conversations)).toBe(20);
  });

  test('the refusal names the limit and the time until the next start', async () => {
    const sender = await server.createMember();
    await startConversations(sender, 20);
    server.clock.advance(23 * HOUR_MS);
    const client = await connectSocket(server, await server.signIn(sender));
    const answer = await client.sendText((await server.createMember()).id);
    expect(answer.error.details).toEqual({ limit: 20, retryAfterSeconds: 3600 });
  });

  test('a start stops counting after 24 hours', async () => {
    const sender = await server.createMember();
    await startConversations(sender, 20);
    server.clock.advance(DAY_MS);
    const client = await connectSocket(server, await server.signIn(sender));
    expect((await client.sendText((await server.createMember()).id)).state).toBe('sent');
  });

  test('a reply is sent at the limit', async () => {
    const member = await connectMember(server);
    await startConversations(member, 20);
    const starter = await server.createMember();
    await sendText(server, starter, member);
    expect((await member.client.sendText(starter.id)).state).toBe('sent');
  });

  test('a Premium member has none', async () => {
    const sender = await connectMember(server, { isPremium: true });
    await startConversations(sender, 20);
    expect((await sender.client.sendText((await server.createMember()).id)).state).toBe('sent');
  });

  test('the remaining starts are reported before a first message', async () => {
    const [sender, recipient] = await createMembers(server, 2);
    await startConversations(sender, 3);
    const response = await sender.api.get(`/members/${recipient.id}/conversation`);
    expect(response.body).toMatchObject({ conversation: null, remainingStartCount: 17 });
  });
});
