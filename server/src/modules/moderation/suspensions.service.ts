import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { suspensions, type ReportReason } from '../../database/schema/moderation.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { createPage, createPageClauses, type Page } from '../../http/paging.js';
import { setAccountStatus } from '../../rules/account-status.js';
import { logAction } from './action-log.service.js';
import { attachMembers } from './moderated-members.queries.js';
import type { Suspension } from './moderation.schemas.js';

/**
 * Locks the accounts of the member's email address. The current one differs from `memberId` when he
 * has deleted that account and signed up again, and is undefined when he has not signed up again.
 */
async function lockEmailAccounts(transaction: Transaction, memberId: string) {
  const [member] = await transaction
    .select({ emailHash: users.emailHash })
    .from(users)
    .where(eq(users.id, memberId));
  if (!member) throw new ApiError('not_found', `no member has memberId ${memberId}`);
  const accounts = await transaction
    .select({ id: users.id, status: users.status })
    .from(users)
    .where(eq(users.emailHash, member.emailHash))
    .for('update');
  const currentAccount = accounts.find(({ status }) => status !== 'deleted');
  return { emailHash: member.emailHash, currentAccountId: currentAccount?.id };
}

/** Suspends the member's email address, and returns the id of the account that this closes. */
export async function suspendMember(
  context: Context,
  transaction: Transaction,
  memberId: string,
  reason: ReportReason,
): Promise<string | undefined> {
  const { emailHash, currentAccountId } = await lockEmailAccounts(transaction, memberId);
  await transaction
    .insert(suspensions)
    .values({ emailHash, reason, createdAt: context.clock.now() })
    .onDuplicateKeyUpdate({ set: { reason } });
  if (currentAccountId) await setAccountStatus(transaction, currentAccountId, 'suspended');
  return currentAccountId;
}

export async function liftSuspension(
  context: Context,
  moderatorId: string,
  memberId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const { emailHash, currentAccountId } = await lockEmailAccounts(transaction, memberId);
    const [result] = await transaction
      .delete(suspensions)
      .where(eq(suspensions.emailHash, emailHash));
    if (result.affectedRows === 0) {
      throw new ApiError('already_resolved', `member ${memberId} is not suspended`);
    }
    if (currentAccountId) await setAccountStatus(transaction, currentAccountId, 'active');
    await logAction(context, transaction, { kind: 'liftSuspension', moderatorId, memberId });
  });
}

/** Newest first, each with the latest account of its email address. */
export async function listSuspensions(
  context: Context,
  cursor: string | undefined,
): Promise<Page<Suspension>> {
  const { database, keys } = context;
  const latestAccountId = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.emailHash, suspensions.emailHash))
    .orderBy(desc(users.createdAt))
    .limit(1);
  const position = { createdAt: suspensions.createdAt, id: suspensions.emailHash };
  const page = createPageClauses(keys, position, cursor);
  const rows = await database
    .select({ ...position, reason: suspensions.reason, memberId: sql<string>`${latestAccountId}` })
    .from(suspensions)
    .where(page.condition)
    .orderBy(...page.order)
    .limit(page.limit);
  const { pageRows, nextCursor } = createPage(keys, rows);
  return { items: await attachMembers(context, pageRows), nextCursor };
}
