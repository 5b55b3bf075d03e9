import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../src/database/transaction.js';
import { recordPointEntry } from '../../src/rules/ledger.js';
import type { TestServer } from '../support/test-server.js';

/** Writes one ledger entry in a transaction of its own. */
export function recordEntry(
  server: TestServer,
  member: { id: string },
  reason: Parameters<typeof recordPointEntry>[1]['reason'],
  delta: number,
  refId: string = randomUUID(),
) {
  const entry = { userId: member.id, reason, delta, refId, createdAt: server.clock.now() };
  return runTransaction(server.context.database, (transaction) =>
    recordPointEntry(transaction, entry),
  );
}
