import { randomUUID } from 'node:crypto';
import { eq, sum } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pointEntries } from '../../src/database/schema/points.js';
import { listGifts } from '../../src/modules/gifts/gifts.service.js';
import { getBalance } from '../../src/rules/ledger.js';
import { createDeployment } from '../support/deployment.js';
import { connectSocket } from '../support/socket-client.js';

const SENDER_COUNT = 10;
const SENDS_PER_SENDER = 100;
const GIFT_INTERVAL = 5;
const INITIAL_POINTS = 1000;
const KILL_AT_ACKNOWLEDGEMENT_COUNTS = [200, 500, 800];

async function createSender(deployment, gift) {
  const outbox = Array.from({ length: SENDS_PER_SENDER }, (_, index) => ({
    clientId: randomUUID(),
    giftId: index % GIFT_INTERVAL === 0 ? gift.id : null,
  }));
  const member = await deployment.createMember({ points: INITIAL_POINTS });
  const recipient = await deployment.createMember();
  return { member, recipient, outbox, acknowledged: [] };
}

/** Sends in order like the app's outbox, from the first entry without an acknowledgement. */
async function drainOutbox(server, { member, recipient, outbox, acknowledged }, onAcknowledgement) {
  const client = await connectSocket(server, member);
  const api = server.createClient(member);
  const recipientId = recipient.id;
  for (const { clientId, giftId } of outbox.slice(acknowledged.length)) {
    const answer = giftId
      ? (await api.post('/gifts/sends').send({ idempotencyKey: clientId, giftId, recipientId }))
          .body
      : await client.sendMessage({ clientId, recipientId, body: clientId });
    acknowledged.push(answer.message);
    onAcknowledgement();
  }
}

async function drainUntilKilled(server, senders, killAtCount) {
  const killAtThreshold = () => {
    if (senders.flatMap(({ acknowledged }) => acknowledged).length === killAtCount)
      void server.kill();
  };
  const results = await Promise.allSettled(
    senders.map((sender) => drainOutbox(server, sender, killAtThreshold)),
  );
  expect(results.map(({ status }) => status)).toContain('rejected');
}

async function readHistory(api, conversationId, before?) {
  const { items, hasMore } = (
    await api.get(`/conversations/${conversationId}/messages`).query({ before })
  ).body;
  return hasMore ? [...(await readHistory(api, conversationId, items[0].id)), ...items] : items;
}

test(
  'three SIGKILLs during 1,000 sends and gifts lose and repeat nothing',
  { timeout: 240_000 },
  async () => {
    const deployment = await createDeployment();
    const { database } = deployment.context;
    const [gift] = await listGifts(database);
    const senders = await Promise.all(
      Array.from({ length: SENDER_COUNT }, () => createSender(deployment, gift)),
    );

    for (const killAtCount of KILL_AT_ACKNOWLEDGEMENT_COUNTS) {
      await drainUntilKilled(await deployment.startServer(), senders, killAtCount);
    }
    const server = await deployment.startServer();
    await Promise.all(senders.map((sender) => drainOutbox(server, sender, () => {})));

    const expectedBalance = INITIAL_POINTS - (SENDS_PER_SENDER / GIFT_INTERVAL) * gift.pointCost;
    for (const { member, recipient, outbox, acknowledged } of senders) {
      const history = await readHistory(
        server.createClient(recipient),
        acknowledged[0].conversationId,
      );
      expect(history).toEqual(acknowledged);
      expect(history.map(({ clientId }) => clientId)).toEqual(
        outbox.map(({ clientId }) => clientId),
      );

      const [ledger] = await database
        .select({ total: sum(pointEntries.delta).mapWith(Number) })
        .from(pointEntries)
        .where(eq(pointEntries.userId, member.id));
      expect([await getBalance(database, member.id), ledger.total]).toEqual([
        expectedBalance,
        expectedBalance,
      ]);
    }
  },
);

test('SIGTERM ends the process with exit code 0, although a socket is open', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  await connectSocket(server, await deployment.createMember());
  expect(await server.kill('SIGTERM')).toBe(0);
});
