import { randomUUID } from 'node:crypto';
import { asc, eq } from 'drizzle-orm';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { createMember } from '../../dev/create-member.js';
import { pointEntries } from '../../src/database/schema/points.js';
import { runTransaction } from '../../src/database/transaction.js';
import { getBalance, recordPointEntry } from '../../src/rules/ledger.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function recordEntry(userId: string, reason, delta: number, refId: string = randomUUID()) {
  return runTransaction(server.context.database, (transaction) =>
    recordPointEntry(transaction, { userId, reason, delta, refId, createdAt: server.clock.now() }),
  );
}

const createMemberId = async (points = 0) => (await createMember(server.context, { points })).id;
const getPoints = (memberId: string) => getBalance(server.context.database, memberId);

test('a spend may use the whole balance', async () => {
  const memberId = await createMemberId(100);
  expect(await recordEntry(memberId, 'boost', -100)).toEqual({ balance: 0, isDuplicate: false });
});

test('a spend beyond the balance is refused with both amounts', async () => {
  await expect(recordEntry(await createMemberId(40), 'boost', -100)).rejects.toMatchObject({
    code: 'insufficient_points',
    details: { balance: 40, cost: 100 },
  });
});

test('a repeated key is applied once', async () => {
  const memberId = await createMemberId();
  await Promise.all(Array.from({ length: 10 }, () => recordEntry(memberId, 'purchase', 550, 'a')));
  expect(await getPoints(memberId)).toBe(550);
});

test('a repeated spend succeeds although the balance no longer covers it', async () => {
  const memberId = await createMemberId(100);
  await recordEntry(memberId, 'boost', -100, 'a');
  expect(await recordEntry(memberId, 'boost', -100, 'a')).toEqual({
    balance: 0,
    isDuplicate: true,
  });
});

test('two members may use the same key', async () => {
  await recordEntry(await createMemberId(), 'daily', 10, '2030-06-15');
  expect((await recordEntry(await createMemberId(), 'daily', 10, '2030-06-15')).balance).toBe(10);
});

test('a refund may take the balance below 0', async () => {
  expect((await recordEntry(await createMemberId(100), 'refund', -550)).balance).toBe(-450);
});

test('a negative balance blocks spending', async () => {
  const memberId = await createMemberId();
  await recordEntry(memberId, 'refund', -550);
  await expect(recordEntry(memberId, 'gift', -1)).rejects.toThrow('balance -550 is below cost 1');
});

test('a negative balance still takes credits', async () => {
  const memberId = await createMemberId();
  await recordEntry(memberId, 'refund', -550);
  expect((await recordEntry(memberId, 'daily', 10)).balance).toBe(-540);
});

test('a spend is rolled back with the transaction that fails after it', async () => {
  const userId = await createMemberId(100);
  const purchase = runTransaction(server.context.database, async (transaction) => {
    const entry = { userId, delta: -100, refId: 'a', createdAt: server.clock.now() };
    await recordPointEntry(transaction, { ...entry, reason: 'boost' });
    throw new Error('insert failed');
  });
  await expect(purchase).rejects.toThrow('insert failed');
  expect(await getPoints(userId)).toBe(100);
});

const operationArbitrary = fastCheck.record({
  reason: fastCheck.constantFrom('purchase', 'invite', 'gift', 'boost', 'viewers'),
  amount: fastCheck.integer({ min: 1, max: 300 }),
  refId: fastCheck.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
});

async function checkConcurrentOperations(operations) {
  const memberId = await createMemberId();
  let acknowledgedSum = 0;
  await Promise.all(
    operations.map(async ({ reason, amount, refId }) => {
      const delta = reason === 'purchase' || reason === 'invite' ? amount : -amount;
      try {
        const { isDuplicate } = await recordEntry(memberId, reason, delta, refId);
        if (!isDuplicate) acknowledgedSum += delta;
      } catch (error) {
        expect(error.code).toBe('insufficient_points');
      }
    }),
  );

  const entries = await server.context.database
    .select()
    .from(pointEntries)
    .where(eq(pointEntries.userId, memberId))
    .orderBy(asc(pointEntries.id));
  let runningSum = 0;
  for (const entry of entries) {
    runningSum += entry.delta;
    expect(entry.balanceAfter).toBe(runningSum);
    expect(runningSum).toBeGreaterThanOrEqual(0);
  }
  expect([await getPoints(memberId), acknowledgedSum]).toEqual([runningSum, runningSum]);
}

test('concurrent credits and spends keep the balance equal to the sum and never below 0', () => {
  const operationsArbitrary = fastCheck.array(operationArbitrary, { minLength: 10, maxLength: 30 });
  return fastCheck.assert(fastCheck.asyncProperty(operationsArbitrary, checkConcurrentOperations), {
    seed: 20300615,
    numRuns: 25,
  });
});
