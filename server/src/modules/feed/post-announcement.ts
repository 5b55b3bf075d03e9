import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import type { RateLimit } from '../../adapters/rate-limiter.js';
import type { Context } from '../../context.js';
import { notificationSettings } from '../../database/schema/profiles.js';
import { searchRows } from '../../database/schema/search.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import { notifyMembers } from '../../rules/notifications.js';
import { isWithinRadius } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';

const PUSH_RADIUS_KM = 10;
const PUSH_RATE_LIMIT: RateLimit = { name: 'feed-push', limit: 1, windowSeconds: 6 * 60 * 60 };

type Author = typeof searchRows.$inferSelect;

/** A City only author is never nearer than 5 km, which both radii here exceed. */
function isReaderNear(author: Author, radiusKm: number): SQL | undefined {
  return and(
    isWithinRadius(author, radiusKm),
    ne(searchRows.userId, author.userId),
    isUnblocked(author.userId, searchRows.userId),
  );
}

async function publishToOnlineReaders(context: Context, author: Author): Promise<void> {
  const isOnline = gt(searchRows.lastActiveAt, getOnlineThreshold(context.clock.now()));
  const readers = await context.database
    .select({ id: searchRows.userId })
    .from(searchRows)
    .where(and(isOnline, isReaderNear(author, limits.defaultRadiusKm)));
  if (readers.length === 0) return;
  const memberIds = readers.map(({ id }) => id);
  context.eventBus.publish({ type: 'deliver', memberIds, event: { type: 'feed.new' } });
}

async function consumePushAllowance(context: Context, memberId: string): Promise<boolean> {
  try {
    await context.rateLimiter.consume(PUSH_RATE_LIMIT, memberId);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') return false;
    throw error;
  }
}

async function pushToOfflineReaders(context: Context, author: Author): Promise<void> {
  const isOffline = lte(searchRows.lastActiveAt, getOnlineThreshold(context.clock.now()));
  const readers = await context.database
    .select({ id: searchRows.userId })
    .from(searchRows)
    .innerJoin(notificationSettings, eq(notificationSettings.userId, searchRows.userId))
    .where(
      and(isOffline, eq(notificationSettings.feed, true), isReaderNear(author, PUSH_RADIUS_KM)),
    );
  const allowances = await Promise.all(readers.map(({ id }) => consumePushAllowance(context, id)));
  const memberIds = readers.filter((_, index) => allowances[index]).map(({ id }) => id);
  if (memberIds.length > 0) await notifyMembers(context, memberIds, { kind: 'feed' });
}

/**
 * Tells the members near the author about a new post, without naming it or him. Call it after
 * commit. It is queued because it scans the author's area; readers whom it does not reach learn of
 * the post when the app next polls.
 */
export function announcePost(context: Context, authorId: string): void {
  context.taskQueue.add('post announcement', async () => {
    const [author] = await context.database
      .select()
      .from(searchRows)
      .where(eq(searchRows.userId, authorId));
    if (!author) return;
    await publishToOnlineReaders(context, author);
    await pushToOfflineReaders(context, author);
  });
}
