import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { participants } from '../../database/schema/chat.js';
import { profiles } from '../../database/schema/profiles.js';
import { blocks } from '../../database/schema/relationships.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { createParameterError } from '../../http/api-error.js';
import { createPage, createPageClauses } from '../../http/paging.js';
import { syncPairViewVisibility } from '../../rules/view-visibility.js';
import { isVisibleTo } from '../../rules/visibility.js';

/**
 * The blocked member gets `member.unavailable` only as a chat partner, as he would for a
 * suspension or a deletion. In any other case the event would tell him who blocked him.
 */
async function listEventRecipientIds(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<string[]> {
  const conversationCount = await transaction.$count(
    participants,
    and(eq(participants.userId, blockedId), eq(participants.otherMemberId, blockerId)),
  );
  return conversationCount > 0 ? [blockerId, blockedId] : [blockerId];
}

/**
 * Idempotent, and answers alike for every `blockedId`. A member who blocked first can be blocked
 * in return, so that his unblocking does not restore contact.
 */
export async function blockMember(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) throw createParameterError('memberId', 'must be another member');
  const recipientIds = await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, blockerId, blockedId);
    const isTarget = eq(users.id, blockedId);
    if ((await transaction.$count(users, isTarget)) === 0) return [];
    const visibleCount = await transaction.$count(users, and(isTarget, isVisibleTo(blockerId)));
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onDuplicateKeyUpdate({ set: { blockerId } });
    await syncPairViewVisibility(transaction, blockerId, blockedId);
    // An event about a member who was already unavailable could only mean a block.
    return visibleCount > 0 ? listEventRecipientIds(transaction, blockerId, blockedId) : [];
  });
  for (const recipientId of recipientIds) {
    const memberId = recipientId === blockerId ? blockedId : blockerId;
    const event = { type: 'member.unavailable', memberId } as const;
    context.eventBus.publish({ type: 'deliver', memberIds: [recipientId], event });
  }
}

export async function unblockMember(
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, blockerId, blockedId);
    await transaction
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    await syncPairViewVisibility(transaction, blockerId, blockedId);
  });
}

/** A member who is suspended, deleted or blocking in return stays listed, without his name. */
export async function listBlockedMembers(context: Context, blockerId: string, cursor?: string) {
  const reverseBlocks = alias(blocks, 'reverse_blocks');
  const columns = { id: blocks.blockedId, createdAt: blocks.createdAt };
  const { condition, order, limit } = createPageClauses(context.keys, columns, cursor);
  const rows = await context.database
    .select({ ...columns, displayName: profiles.displayName })
    .from(blocks)
    .leftJoin(
      reverseBlocks,
      and(eq(reverseBlocks.blockerId, blocks.blockedId), eq(reverseBlocks.blockedId, blockerId)),
    )
    .leftJoin(users, and(eq(users.id, blocks.blockedId), eq(users.status, 'active')))
    .leftJoin(profiles, and(eq(profiles.userId, users.id), isNull(reverseBlocks.blockerId)))
    .where(and(eq(blocks.blockerId, blockerId), condition))
    .orderBy(...order)
    .limit(limit);

  const { pageRows, nextCursor } = createPage(context.keys, rows);
  const items = pageRows.map(({ createdAt, ...member }) => ({ ...member, blockedAt: createdAt }));
  return { items, nextCursor };
}
