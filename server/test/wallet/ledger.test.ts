import { asc, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointEntries } from '../../src/database/schema/points.js';
import { runTransaction } from '../../src/database/transaction.js';
import { recordPointEntry } from '../../src/rules/ledger.js';
import { getPoints } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { recordEntry } from './support.js';

const server = setUpTestServer();

test('a spend may use the whole balance', async () => {
  const member = await server.createMember({ points: 100 });
  expect(await recordEntry(server, member, 'boost', -100)).toEqual({
    balance: 0,
    isDuplicate: false,
  });
});

test('a spend beyond the balance is refused with both amounts', async () => {
  await expect(
    recordEntry(server, await server.createMember({ points: 40 }), 'boost', -100),
  ).rejects.toMatchObject({
    code: 'insufficient_points',
    details: { balance: 40, cost: 100 },
  });
});

test('a repeated key is applied once', async () => {
  const member = await server.createMember();
  await Promise.all(
    Array.from({ length: 10 }, () => recordEntry(server, member, 'purchase', 550, 'a')),
  );
  expect(await getPoints(server, member)).toBe(550);
});

test('a repeated spend succeeds although the balance no longer covers it', async () => {
  const member = await server.createMember({ points: 100 });
  await recordEntry(server, member, 'boost', -100, 'a');
  expect(await recordEntry(server, member, 'boost', -100, 'a')).toEqual({
    balance: 0,
    isDuplicate: true,
  });
});

test('two members may use the same key', async () => {
  await recordEntry(server, await server.createMember(), 'daily', 10, '2030-06-15');
  expect(
    (await recordEntry(server, await server.createMember(), 'daily', 10, '2030-06-15')).balance,
  ).toBe(10);
});

test('a refund may take the balance below 0', async () => {
  expect(
    (await recordEntry(server, await server.createMember({ points: 100 }), 'refund', -550)).balance,
  ).toBe(-450);
});

test('a negative balance blocks spending', async () => {
  const member = await server.createMember();
  await recordEntry(server, member, 'refund', -550);
  await expect(recordEntry(server, member, 'gift', -1)).rejects.toThrow(
    'balance -550 is below cost 1',
  );
});

test('a negative balance still takes credits', async () => {
  const member = await server.createMember();
  await recordEntry(server, member, 'refund', -550);
  expect((await recordEntry(server, member, 'daily', 10)).balance).toBe(-540);
});

test('a spend is rolled back with the transaction that fails after it', async () => {
  const member = await server.createMember({ points: 100 });
  const purchase = runTransaction(server.context.database, async (transaction) => {
    const entry = { userId: member.id, delta: -100, refId: 'a', createdAt: server.clock.now() };
    await recordPointEntry(transaction, { ...entry, reason: 'boost' });
    throw new Error('insert failed');
  });
  await expect(purchase).rejects.toThrow('insert failed');
  expect(await getPoints(server, member)).toBe(100);
});

const operationArbitrary = fc.record({
  reason: fc.constantFrom('purchase', 'invite', 'gift', 'boost', 'viewers'),
  amount: fc.integer({ min: 1, max: 300 }),
  refId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
});

async function checkConcurrentOperations(operations) {
  const member = await server.createMember();
  let acknowledgedSum = 0;
  await Promise.all(
    operations.map(async ({ reason, amount, refId }) => {
      const delta = reason === 'purchase' || reason === 'invite' ? amount : -amount;
      try {
        const { isDuplicate } = await recordEntry(server, member, reason, delta, refId);
        if (!isDuplicate) acknowledgedSum += delta;
      } catch (error) {
        expect(error.code).toBe('insufficient_points');
      }
    }),
  );

  const entries = await server.context.database
    .select()
    .from(pointEntries)
    .where(eq(pointEntries.userId, member.id))
    .orderBy(asc(pointEntries.id));
  let runningSum = 0;
  for (const entry of entries) {
    runningSum += entry.delta;
    expect(entry.balanceAfter).toBe(runningSum);
    expect(runningSum).toBeGreaterThanOrEqual(0);
  }
  expect([await getPoints(server, member), acknowledgedSum]).toEqual([runningSum, runningSum]);
}

test('concurrent credits and spends keep the balance equal to the sum and never below 0', () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 10, maxLength: 30 });
  return fc.assert(fc.asyncProperty(operationsArbitrary, checkConcurrentOperations), {
    seed: 20300615,
    numRuns: 25,
  });
});
