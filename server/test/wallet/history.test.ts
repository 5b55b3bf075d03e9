import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { giftSends } from '../../src/database/schema/gifts.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { blockMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { recordEntry } from './support.js';

const server = setUpTestServer();

async function createGiftEntry() {
  const { database } = server.context;
  const sender = await server.createMember({ points: 5000 });
  const recipient = await server.createMember({ displayName: 'Kofi' });
  const [gift] = await listGifts(database);
  const id = randomUUID();
  const createdAt = server.clock.now();
  await database
    .insert(giftSends)
    .values({ id, giftId: gift.id, fromId: sender.id, toId: recipient.id, createdAt });
  await recordEntry(server, sender, 'gift', -gift.pointCost, id);
  return { sender, recipient, gift };
}

async function getHistory(member, cursor?: string) {
  return (await member.api.get('/wallet/history').query({ cursor }).expect(200)).body;
}

test('pages list each entry once, newest first', async () => {
  const member = await server.createMember();
  const deltas = Array.from({ length: 35 }, (_, index) => index + 1);
  for (const delta of deltas) {
    await recordEntry(server, member, 'purchase', delta);
  }
  const firstPage = await getHistory(member);
  const lastPage = await getHistory(member, firstPage.nextCursor);
  const entries = [...firstPage.entries, ...lastPage.entries];
  expect(entries.map(({ delta }) => delta)).toEqual(deltas.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});

test("the history holds no other member's entries", async () => {
  await server.createMember({ points: 100 });
  expect((await getHistory(await server.createMember())).entries).toEqual([]);
});

test('a gift entry names the gift and its recipient', async () => {
  const { sender, gift } = await createGiftEntry();
  const [entry] = (await getHistory(sender)).entries;
  expect(entry).toMatchObject({ giftName: gift.name, recipientName: 'Kofi' });
});

test('a gift entry stops naming a recipient who blocks the sender', async () => {
  const { sender, recipient, gift } = await createGiftEntry();
  await blockMember(recipient, sender);
  const [entry] = (await getHistory(sender)).entries;
  expect(entry).toMatchObject({ giftName: gift.name, recipientName: null });
});
