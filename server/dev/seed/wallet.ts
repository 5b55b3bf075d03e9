import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { runTransaction } from '../../src/database/transaction.js';
import { limits } from '../../src/limits.js';
import { acceptInvite, getInviteStatus } from '../../src/modules/invites/invites.service.js';
import { recordPointEntry } from '../../src/rules/ledger.js';
import { getLocalDay } from '../../src/utils/time-zone.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import type { SeededMembers } from './seeded-members.js';

/** Earns the free login 100 points over the last week. Call it before any other entry of his. */
export async function seedWallet(
  context: Context,
  { free, premium }: SeededMembers,
): Promise<void> {
  const getInstant = (daysAgo: number) => addDuration(context.clock.now(), -daysAgo * DAY_MS);
  const { code } = await getInviteStatus(context, free.id);

  await runTransaction(context.database, async (transaction) => {
    await acceptInvite(transaction, { inviteeId: premium.id, code, now: getInstant(6) });
    for (const daysAgo of [5, 4, 3, 2, 1]) {
      const createdAt = getInstant(daysAgo);
      await recordPointEntry(transaction, {
        userId: free.id,
        delta: limits.dailyBonusPoints,
        reason: 'daily',
        refId: getLocalDay(createdAt, 'UTC').date,
        createdAt,
      });
    }
    await recordPointEntry(transaction, {
      userId: free.id,
      delta: -limits.viewerUnlockCost,
      reason: 'viewers',
      refId: randomUUID(),
      createdAt: getInstant(1),
    });
  });
}
