import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { conversations, messages } from '../../src/database/schema/chat.js';
import { blockMember } from '../support/members.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectMember, listBodies, sendText } from './support.js';

const server = setUpTestServer();

test('a message reaches every device of both members', async () => {
  const sender = await connectMember(server);
  const recipient = await connectMember(server);
  const otherDevices = [
    await connectSocket(server, sender),
    await connectSocket(server, recipient),
  ];

  const { message } = await sender.client.sendText(recipient.id, 'Hello');

  for (const client of [recipient.client, ...otherDevices]) {
    expect((await client.waitForEvent('message.new')).message).toEqual(message);
  }
});

test('a third member receives no event', async () => {
  const sender = await connectMember(server);
  const thirdMember = await connectMember(server);
  await sender.client.sendText((await server.createMember()).id);
  await thirdMember.client.flush();
  expect(thirdMember.client.listEvents('message.new')).toEqual([]);
});

test('a reply can name the conversation', async () => {
  const recipient = await connectMember(server);
  const { conversationId } = await sendText(server, await server.createMember(), recipient);
  const { message } = await recipient.client.sendMessage({ conversationId, body: 'Hi' });
  expect(message).toMatchObject({ conversationId, sequence: 2, senderId: recipient.id });
});

test('a resend after a dropped acknowledgement gives one message', async () => {
  const sender = await connectMember(server);
  const recipient = await connectMember(server);
  const fields = { clientId: randomUUID(), recipientId: recipient.id, kind: 'text', body: 'Hello' };
  sender.client.socket.pause();
  sender.client.send({ type: 'message.send', ...fields });
  const { message } = await recipient.client.waitForEvent('message.new');
  sender.client.socket.terminate();

  const answer = await (await connectSocket(server, sender)).sendMessage(fields);

  await recipient.client.flush();
  expect(answer).toEqual({ type: 'message.state', state: 'sent', message });
  expect(recipient.client.listEvents('message.new')).toHaveLength(1);
  expect(await server.context.database.$count(messages)).toBe(1);
});

test('one clientId sent on two sockets at once gives one message', async () => {
  const sender = await connectMember(server);
  const secondClient = await connectSocket(server, sender);
  const recipient = await server.createMember();
  const fields = { clientId: randomUUID(), recipientId: recipient.id, body: 'Hello' };
  const answers = await Promise.all([
    sender.client.sendMessage(fields),
    secondClient.sendMessage(fields),
  ]);
  expect(answers[0].message.id).toBe(answers[1].message.id);
});

test('a known clientId is acknowledged after a block', async () => {
  const sender = await connectMember(server);
  const recipient = await server.createMember();
  const { clientId, conversationId } = await sendText(server, sender, recipient);
  await blockMember(recipient, sender);
  const answer = await sender.client.sendMessage({ clientId, conversationId, body: 'Hello' });
  expect(answer.state).toBe('sent');
});

test("another member's clientId does not suppress a message", async () => {
  const recipient = await connectMember(server);
  const { clientId, conversationId } = await sendText(
    server,
    await server.createMember(),
    recipient,
  );
  const { message } = await recipient.client.sendMessage({ clientId, conversationId, body: 'Hi' });
  expect(message.body).toBe('Hi');
});

test('messages sent without waiting keep their order', async () => {
  const sender = await connectMember(server);
  const recipient = await server.createMember();
  const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
  const [{ message }] = await Promise.all(
    bodies.map((body) => sender.client.sendText(recipient.id, body)),
  );
  expect(await listBodies(recipient, message.conversationId)).toEqual(bodies);
});

test('two members who write first at once share one conversation', async () => {
  const first = await connectMember(server);
  const second = await connectMember(server);
  const answers = await Promise.all([
    first.client.sendText(second.id),
    second.client.sendText(first.id),
  ]);
  expect(answers.map(({ message }) => message.sequence).sort()).toEqual([1, 2]);
  expect(await server.context.database.$count(conversations)).toBe(1);
});

test.each([
  ['2,000 emoji', '😀'.repeat(2000)],
  ['markup and quotes', `<b>"Hi"</b>'; DROP TABLE messages; -- \\`],
  ['several scripts and lines', 'مرحبا\n健太 👨‍👨‍👦'],
])('a body of %s is stored intact', async (_name, body) => {
  const sender = await connectMember(server);
  const { message } = await sender.client.sendText((await server.createMember()).id, body);
  expect(message.body).toBe(body);
});

test.each([
  ['2,001 characters', { body: 'a'.repeat(2001) }, 'body'],
  ['only whitespace', { body: ' \n\u200b' }, 'body'],
  ['kind gift', { kind: 'gift', body: 'Hello' }, 'kind'],
  ['no recipient', { recipientId: undefined, body: 'Hello' }, 'conversationId'],
])('a message with %s fails and leaves the socket open', async (_name, fields, parameter) => {
  const sender = await connectMember(server);
  const recipient = await server.createMember();
  const answer = await sender.client.sendMessage({ recipientId: recipient.id, ...fields });
  expect(answer.error).toMatchObject({ code: 'invalid_request', details: { parameter } });
  expect((await sender.client.sendText(recipient.id)).state).toBe('sent');
});

test('a member cannot write to himself', async () => {
  const sender = await connectMember(server);
  expect((await sender.client.sendText(sender.id)).error.code).toBe('invalid_request');
});

test('the log holds no message text or token', async () => {
  const sender = await connectMember(server);
  await sender.client.sendText((await server.createMember()).id, 'Meet me at the kiosk');
  expect(server.logLines.join()).not.toContain('kiosk');
  expect(server.logLines.join()).not.toContain(sender.accessToken);
});
