import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { conversations, participants } from '../../database/schema/chat.js';
import { pendingErasures } from '../../database/schema/moderation.js';
import { blocks } from '../../database/schema/relationships.js';
import { runTransaction } from '../../database/transaction.js';
import { publishAccountClosure, setAccountStatus } from '../../rules/account-status.js';
import type { Credentials } from '../auth/auth.schemas.js';
import { findAccountId } from '../auth/auth.service.js';
import { checkSignInCode, hashEmail, consumeSignInCode } from '../auth/sign-in-code.service.js';

/** Keeps a conversation that his block or suspension hid from returning as "Deleted user". */
async function clearHiddenConversations(
  transaction: Transaction,
  memberId: string,
  isSuspended: boolean,
): Promise<void> {
  const lastSequence = transaction
    .select({ lastSequence: conversations.lastSequence })
    .from(conversations)
    .where(eq(conversations.id, participants.conversationId));
  const blockedIds = transaction
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, memberId));
  await transaction
    .update(participants)
    .set({ clearedSequence: sql`${lastSequence}`, unreadCount: 0 })
    .where(
      and(
        eq(participants.otherMemberId, memberId),
        isSuspended ? undefined : inArray(participants.userId, blockedIds),
      ),
    );
}

/** Hides the member, drops his email address and queues the rest for `eraseDeletedAccountsJob`. */
export async function deleteAccount(context: Context, memberId: string): Promise<void> {
  const isThisMember = eq(users.id, memberId);
  await runTransaction(context.database, async (transaction) => {
    const [user] = await transaction.select().from(users).where(isThisMember).for('update');
    if (!user || user.status === 'deleted') return;
    await clearHiddenConversations(transaction, memberId, user.status === 'suspended');
    await transaction.update(users).set({ authSubject: null, role: 'member' }).where(isThisMember);
    await setAccountStatus(transaction, memberId, 'deleted');
    await transaction
      .insert(pendingErasures)
      .values({ userId: memberId, requestedAt: context.clock.now() });
  });
  await publishAccountClosure(context, memberId);
}

/** Succeeds alike whether or not the address has an account. */
export async function deleteAccountByCode(
  context: Context,
  credentials: Credentials,
): Promise<void> {
  await checkSignInCode(context, credentials);
  await consumeSignInCode(context.database, hashEmail(context, credentials.email));
  const memberId = await findAccountId(context.database, credentials.email);
  if (memberId) await deleteAccount(context, memberId);
}
