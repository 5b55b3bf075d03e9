import type { Context } from '../src/context.js';
import { runTransaction } from '../src/database/transaction.js';
import { recordPointEntry } from '../src/rules/ledger.js';
import { getLocalDay } from '../src/utils/time-zone.js';

/** Marks both bonuses as claimed, for 0 points, so that opening the app leaves the balance as it is. */
export async function suppressBonuses(context: Context, userId: string): Promise<void> {
  const createdAt = context.clock.now();
  // No time zone has reached a later date, so this covers today everywhere.
  const { date } = getLocalDay(createdAt, 'UTC', 1);
  await runTransaction(context.database, async (transaction) => {
    const entry = { userId, delta: 0, createdAt };
    await recordPointEntry(transaction, { ...entry, reason: 'daily', refId: date });
    await recordPointEntry(transaction, { ...entry, reason: 'profileComplete', refId: 'once' });
  });
}
