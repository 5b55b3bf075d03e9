import { and, between, eq, gt, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { searchRows } from '../../database/schema/search.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import { isUnblocked } from '../../rules/visibility.js';

/** Tells the members near the author that their feed has changed. Call it after commit. */
export async function announcePost(context: Context, authorId: string): Promise<void> {
  const [author] = await context.database
    .select()
    .from(searchRows)
    .where(eq(searchRows.userId, authorId));
  if (!author) return;

  const readers = await context.database
    .select({ id: searchRows.userId })
    .from(searchRows)
    .where(
      and(
        inArray(
          searchRows.latitudeBand,
          [-1, 0, 1].map((offset) => author.latitudeBand + offset),
        ),
        between(searchRows.longitudeE2, author.longitudeE2 - 20, author.longitudeE2 + 20),
        gt(searchRows.lastActiveAt, getOnlineThreshold(context.clock.now())),
        ne(searchRows.userId, authorId),
        isUnblocked(authorId, searchRows.userId),
      ),
    );
  const memberIds = readers.map(({ id }) => id);
  context.eventBus.publish({ type: 'deliver', memberIds, event: { type: 'feed.new' } });
}
