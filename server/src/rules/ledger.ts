import { and, desc, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/connection.js';
import { pointEntries } from '../database/schema/points.js';
import { lockMembers } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';

type PointEntry = Omit<typeof pointEntries.$inferInsert, 'id' | 'balanceAfter'>;
type PointEntryKey = Pick<PointEntry, 'userId' | 'reason' | 'refId'>;

export async function getBalance(database: Queryable, memberId: string): Promise<number> {
  const [latestEntry] = await database
    .select({ balanceAfter: pointEntries.balanceAfter })
    .from(pointEntries)
    .where(eq(pointEntries.userId, memberId))
    .orderBy(desc(pointEntries.id))
    .limit(1);
  return latestEntry?.balanceAfter ?? 0;
}

export async function hasPointEntry(database: Queryable, key: PointEntryKey): Promise<boolean> {
  const entryCount = await database.$count(
    pointEntries,
    and(
      eq(pointEntries.userId, key.userId),
      eq(pointEntries.reason, key.reason),
      eq(pointEntries.refId, key.refId),
    ),
  );
  return entryCount > 0;
}

/**
 * The only way to credit or spend points. A repeated (userId, reason, refId) changes nothing and
 * returns `isDuplicate`. Only a refund may take the balance below 0.
 */
export async function recordPointEntry(
  transaction: Transaction,
  entry: PointEntry,
): Promise<{ balance: number; isDuplicate: boolean }> {
  await lockMembers(transaction, entry.userId);
  const balance = await getBalance(transaction, entry.userId);
  if (await hasPointEntry(transaction, entry)) return { balance, isDuplicate: true };

  const balanceAfter = balance + entry.delta;
  if (entry.delta < 0 && balanceAfter < 0 && entry.reason !== 'refund') {
    const cost = -entry.delta;
    throw new ApiError('insufficient_points', `balance ${balance} is below cost ${cost}`, {
      balance,
      cost,
    });
  }
  await transaction.insert(pointEntries).values({ ...entry, balanceAfter });
  return { balance: balanceAfter, isDuplicate: false };
}
