import { asc, inArray } from 'drizzle-orm';
import type { Database, Transaction } from './connection.js';
import { users } from './schema/accounts.js';

const MAX_ATTEMPT_COUNT = 5;

const TRANSIENT_ERROR_CODES = new Set<unknown>([
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

/** Drizzle wraps the driver's error. */
function getDriverError(error: unknown): { code?: unknown; fatal?: unknown } {
  const driverError = error instanceof Error ? (error.cause ?? error) : error;
  return driverError instanceof Error ? (driverError as object) : {};
}

/** Returns the driver's code, such as `ER_DUP_ENTRY`. */
export function getDatabaseErrorCode(error: unknown): unknown {
  return getDriverError(error).code;
}

/** True when the connection was lost or refused (mysql2 sets `fatal`), or the server is overloaded. */
export function isDatabaseOutage(error: unknown): boolean {
  const { code, fatal } = getDriverError(error);
  return fatal === true || TRANSIENT_ERROR_CODES.has(code);
}

/**
 * Runs `work` atomically at READ COMMITTED, so a read that follows `lockMembers` sees every earlier
 * commit. A deadlock repeats `work`: keep side effects out of it, and query only through
 * `transaction`, since a second connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await database.transaction(work);
    } catch (error) {
      const isDeadlock = getDatabaseErrorCode(error) === 'ER_LOCK_DEADLOCK';
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Serializes changes to the members until the transaction ends. Locks in id order. */
export async function lockMembers(transaction: Transaction, ...memberIds: string[]): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, memberIds))
    .orderBy(asc(users.id))
    .for('update');
}
