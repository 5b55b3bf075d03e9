import { and, desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { moderationActions } from '../../database/schema/moderation.js';
import { profiles } from '../../database/schema/profiles.js';
import { decodeCursor } from '../../http/cursor.js';
import { splitPage, type Page } from '../../http/paging.js';
import type { LoggedAction } from './moderation.schemas.js';

const PAGE_SIZE = 20;

const positionSchema = z.object({ id: z.int() });

/** Call it in the transaction that applies the action. */
export async function logAction(
  context: Context,
  transaction: Transaction,
  action: Omit<typeof moderationActions.$inferInsert, 'createdAt'>,
): Promise<void> {
  await transaction.insert(moderationActions).values({ ...action, createdAt: context.clock.now() });
}

/** Newest first. With `memberId`, it is that member's history. */
export async function listActions(
  { database, keys }: Context,
  { memberId, cursor }: { memberId?: string; cursor?: string },
): Promise<Page<LoggedAction>> {
  const moderatorProfiles = alias(profiles, 'moderator_profiles');
  const position = cursor ? decodeCursor(keys, positionSchema, cursor) : undefined;
  const rows = await database
    .select({
      id: moderationActions.id,
      kind: moderationActions.kind,
      reason: moderationActions.reason,
      memberName: profiles.displayName,
      moderatorId: moderationActions.moderatorId,
      moderatorName: moderatorProfiles.displayName,
      createdAt: moderationActions.createdAt,
    })
    .from(moderationActions)
    .leftJoin(profiles, eq(profiles.userId, moderationActions.memberId))
    .leftJoin(moderatorProfiles, eq(moderatorProfiles.userId, moderationActions.moderatorId))
    .where(
      and(
        memberId ? eq(moderationActions.memberId, memberId) : undefined,
        position && lt(moderationActions.id, position.id),
      ),
    )
    .orderBy(desc(moderationActions.id))
    .limit(PAGE_SIZE + 1);
  const { pageRows, nextCursor } = splitPage(keys, rows, PAGE_SIZE, ({ id }) => ({ id }));
  return { items: pageRows, nextCursor };
}
