import { expect, test } from 'vitest';
import { blockMember } from '../support/members.js';
import { connectSocket } from '../support/socket-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectMember, sendText } from './support.js';

const server = setUpTestServer();

/** The sender has sent three messages to the connected recipient. */
async function createConversation() {
  const sender = await connectMember(server);
  const recipient = await connectMember(server);
  const { conversationId } = await sendText(server, sender, recipient);
  await sendText(server, sender, recipient);
  await sendText(server, sender, recipient);
  return {
    sender,
    recipient,
    async sendReceipt(type: string, sequence: number, client = recipient.client) {
      client.send({ type, conversationId, sequence });
      await client.flush();
      await sender.client.flush();
    },
    getConversation: async ({ api }) => (await api.get(`/conversations/${conversationId}`)).body,
  };
}

test.each(['delivered', 'read'])('the sender is told that messages were %s', async (state) => {
  const { sender, sendReceipt } = await createConversation();
  await sendReceipt(`message.${state}`, 2);
  expect(sender.client.listEvents('message.state')).toMatchObject([{ state, sequence: 2 }]);
});

test("the sender's conversation holds the delivered and read sequences", async () => {
  const { sender, sendReceipt, getConversation } = await createConversation();
  await sendReceipt('message.delivered', 3);
  await sendReceipt('message.read', 1);
  expect(await getConversation(sender)).toMatchObject({ deliveredSequence: 3, readSequence: 1 });
});

test('messages that waited are delivered when the recipient connects', async () => {
  const sender = await connectMember(server);
  const recipient = await server.createMember();
  await sendText(server, sender, recipient);
  await connectSocket(server, recipient);
  expect(await sender.client.waitForEvent('message.state')).toMatchObject({
    state: 'delivered',
    sequence: 1,
  });
});

test('only later messages of the other member stay unread', async () => {
  const { sender, recipient, sendReceipt, getConversation } = await createConversation();
  await sendText(server, recipient, sender);
  await sendReceipt('message.read', 2);
  expect((await getConversation(recipient)).unreadCount).toBe(1);
});

test('an older receipt does not make messages unread again', async () => {
  const { recipient, sendReceipt, getConversation } = await createConversation();
  await sendReceipt('message.read', 3);
  await sendReceipt('message.read', 1);
  expect((await getConversation(recipient)).unreadCount).toBe(0);
});

test("the reader's other devices are told", async () => {
  const { recipient, sendReceipt } = await createConversation();
  const otherDevice = await connectSocket(server, recipient);
  await sendReceipt('message.read', 3);
  expect(await otherDevice.waitForEvent('message.state')).toMatchObject({ state: 'read' });
});

test('a receipt for a message that does not exist is ignored', async () => {
  const { sender, sendReceipt, getConversation } = await createConversation();
  await sendReceipt('message.read', 4);
  expect((await getConversation(sender)).readSequence).toBe(0);
});

test('a receipt from a third member is ignored', async () => {
  const { sender, sendReceipt } = await createConversation();
  await sendReceipt('message.read', 3, (await connectMember(server)).client);
  expect(sender.client.listEvents('message.state')).toEqual([]);
});

test('a read receipt does not cross a block', async () => {
  const { sender, recipient, sendReceipt } = await createConversation();
  await blockMember(recipient, sender);
  await sendReceipt('message.read', 3);
  expect(sender.client.listEvents('message.state')).toEqual([]);
});

test('connecting sends no delivery receipt across a block', async () => {
  const { sender, recipient } = await createConversation();
  await blockMember(recipient, sender);
  await connectSocket(server, recipient);
  await sender.client.flush();
  expect(sender.client.listEvents('message.state')).toEqual([]);
});
