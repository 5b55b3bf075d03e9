import { and, desc, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { subscriptions } from '../../database/schema/billing.js';
import { conversations } from '../../database/schema/chat.js';
import { privacySettings } from '../../database/schema/profiles.js';
import { favorites } from '../../database/schema/relationships.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { isPremiumAt } from '../../rules/entitlement.js';
import { addDuration, DAY_MS, getSecondsUntil } from '../../utils/time.js';

/** Whether the recipient's `messageFrom` setting admits the sender. */
export async function isSenderAdmitted(
  database: Queryable,
  { senderId, recipientId }: { senderId: string; recipientId: string },
  now: Date,
): Promise<boolean> {
  const [row] = await database
    .select({
      messageFrom: privacySettings.messageFrom,
      favoriteId: favorites.favoriteId,
      currentPeriodEnd: subscriptions.currentPeriodEnd,
    })
    .from(privacySettings)
    .leftJoin(favorites, and(eq(favorites.userId, recipientId), eq(favorites.favoriteId, senderId)))
    .leftJoin(subscriptions, eq(subscriptions.userId, senderId))
    .where(eq(privacySettings.userId, recipientId));
  if (!row) return false;
  return (
    row.messageFrom === 'everyone' ||
    row.favoriteId !== null ||
    isPremiumAt(row.currentPeriodEnd, now)
  );
}

/** The starts that count toward the daily limit, newest first. */
async function listRecentStarts(database: Queryable, memberId: string, now: Date) {
  return database
    .select({ createdAt: conversations.createdAt })
    .from(conversations)
    .where(
      and(
        eq(conversations.starterId, memberId),
        gt(conversations.createdAt, addDuration(now, -DAY_MS)),
      ),
    )
    .orderBy(desc(conversations.createdAt))
    .limit(limits.freeConversationsPerDay);
}

export async function countRemainingStarts(
  database: Queryable,
  memberId: string,
  now: Date,
): Promise<number> {
  const recentStarts = await listRecentStarts(database, memberId, now);
  return limits.freeConversationsPerDay - recentStarts.length;
}

export async function requireRemainingStart(
  database: Queryable,
  memberId: string,
  now: Date,
): Promise<void> {
  const limit = limits.freeConversationsPerDay;
  const oldestStart = (await listRecentStarts(database, memberId, now))[limit - 1];
  if (!oldestStart) return;
  const retryAt = addDuration(oldestStart.createdAt, DAY_MS);
  throw new ApiError(
    'conversation_limit_reached',
    `a free member may start ${limit} conversations in 24 hours`,
    { limit, retryAfterSeconds: getSecondsUntil(retryAt, now) },
  );
}
