import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { conversations } from '../../src/database/schema/chat.js';
import { giftSends } from '../../src/database/schema/gifts.js';
import { limits } from '../../src/limits.js';
import { connectMember, sendText } from '../chat/support.js';
import {
  blockMember,
  createMembers,
  createMemberWithDevice,
  getPoints,
} from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const TEDDY_BEAR_ID = '7f10e59a-347d-40ce-ad93-815a9fd8e796';

async function createPair(recipientOptions = {}) {
  return [
    await server.createMember({ points: 200 }),
    await connectMember(server, recipientOptions),
  ];
}

function sendGift(sender, recipient, fields = {}) {
  const order = { idempotencyKey: randomUUID(), giftId: TEDDY_BEAR_ID, recipientId: recipient.id };
  return sender.api.post('/gifts/sends').send({ ...order, ...fields });
}

async function expectRefusalWithoutCharge(sender, response, code) {
  expect(response.body.code).toBe(code);
  expect(await getPoints(server, sender)).toBe(200);
  expect(await server.context.database.$count(giftSends)).toBe(0);
}

test('the migrations ship nine gifts, listed cheapest first', async () => {
  const member = await server.createMember();
  const { items } = (await member.api.get('/gifts')).body;
  expect(items.map(({ pointCost }) => pointCost)).toEqual([
    20, 30, 50, 60, 100, 150, 200, 300, 500,
  ]);
});

test('a 100-point gift takes a balance of 200 to 100', async () => {
  const [sender, recipient] = await createPair();
  expect((await sendGift(sender, recipient)).body.balance).toBe(100);
  expect(await getPoints(server, sender)).toBe(100);
});

test('the recipient finds the gift and its note in the conversation', async () => {
  const [sender, recipient] = await createPair();
  await sendGift(sender, recipient, { note: '  Até já 🧸 ' });
  const { conversationId } = await recipient.client.waitForEvent('gift.received');
  const { items } = (await recipient.api.get(`/conversations/${conversationId}/messages`)).body;
  expect(items).toMatchObject([
    { kind: 'gift', gift: { name: 'Teddy bear', icon: 'teddyBear', note: 'Até já 🧸' } },
  ]);
});

test('the recipient gets a push that names neither the sender nor the gift', async () => {
  const sender = await server.createMember({ points: 200 });
  await sendGift(sender, await createMemberWithDevice(server));
  const [{ notification }] = server.context.pushSender.log;
  expect(notification.data.kind).toBe('gift');
  expect(`${notification.title} ${notification.body}`).not.toMatch(/bruno|teddy|gift/i);
});

test('a gift retried in parallel is charged and delivered once', async () => {
  const [sender, recipient] = await createPair();
  const idempotencyKey = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => sendGift(sender, recipient, { idempotencyKey })),
  );
  await recipient.client.flush();
  expect(responses.map(({ body }) => body.balance)).toEqual(Array(5).fill(100));
  expect(recipient.client.listEvents('gift.received')).toHaveLength(1);
});

test('a retry after a block still reports the gift that was paid for', async () => {
  const [sender, recipient] = await createPair();
  const idempotencyKey = randomUUID();
  const { body } = await sendGift(sender, recipient, { idempotencyKey });
  await blockMember(recipient, sender);
  expect((await sendGift(sender, recipient, { idempotencyKey })).body).toEqual(body);
});

test('parallel gifts never overdraw the balance', async () => {
  const [sender, recipient] = await createPair();
  const responses = await Promise.all(Array.from({ length: 5 }, () => sendGift(sender, recipient)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 402, 402, 402]);
  expect(await getPoints(server, sender)).toBe(0);
});

test('an unaffordable gift starts no conversation', async () => {
  const [sender, recipient] = [
    await server.createMember({ points: 99 }),
    await server.createMember(),
  ];
  expect((await sendGift(sender, recipient)).body.details).toEqual({ balance: 99, cost: 100 });
  expect(await server.context.database.$count(conversations)).toBe(0);
});

test('a gift refused by a block costs nothing', async () => {
  const [sender, recipient] = await createPair();
  await blockMember(recipient, sender);
  await expectRefusalWithoutCharge(sender, await sendGift(sender, recipient), 'member_unavailable');
});

test('a gift refused by messageFrom costs nothing', async () => {
  const [sender, recipient] = await createPair({ messageFrom: 'premiumOrFavorites' });
  await expectRefusalWithoutCharge(
    sender,
    await sendGift(sender, recipient),
    'messages_restricted',
  );
});

test('a gift refused by the daily limit costs nothing', async () => {
  const [sender, recipient] = await createPair();
  for (const other of await createMembers(server, limits.freeConversationsPerDay)) {
    await sendText(server, sender, other);
  }
  await expectRefusalWithoutCharge(
    sender,
    await sendGift(sender, recipient),
    'conversation_limit_reached',
  );
});

test('a gift to oneself is refused', async () => {
  const [sender] = await createPair();
  await expectRefusalWithoutCharge(sender, await sendGift(sender, sender), 'invalid_request');
});

test('a gift that is not in the catalog is refused', async () => {
  const [sender, recipient] = await createPair();
  await expectRefusalWithoutCharge(
    sender,
    await sendGift(sender, recipient, { giftId: randomUUID() }),
    'not_found',
  );
});

test("a text message's clientId is refused as a key", async () => {
  const [sender, recipient] = await createPair();
  const { clientId } = await sendText(server, sender, recipient);
  await expectRefusalWithoutCharge(
    sender,
    await sendGift(sender, recipient, { idempotencyKey: clientId }),
    'invalid_request',
  );
});

test('a note of 100 code points is stored intact', async () => {
  const [sender, recipient] = await createPair();
  const { body } = await sendGift(sender, recipient, { note: '🌹'.repeat(100) });
  expect(body.message.gift.note).toBe('🌹'.repeat(100));
});

test('a note of 101 code points is refused by name', async () => {
  const [sender, recipient] = await createPair();
  const response = await sendGift(sender, recipient, { note: '🌹'.repeat(101) });
  expect([response.status, response.body.details.parameter]).toEqual([400, 'note']);
});

test('a note of only whitespace is no note', async () => {
  const [sender, recipient] = await createPair();
  expect((await sendGift(sender, recipient, { note: ' \n ' })).body.message.gift.note).toBeNull();
});
