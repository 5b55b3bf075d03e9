import { max } from 'date-fns';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { feedPosts } from '../../database/schema/feed.js';
import { photos } from '../../database/schema/photos.js';
import { ApiError } from '../../http/api-error.js';
import { createPage, createPageClauses } from '../../http/paging.js';
import { limits } from '../../limits.js';
import { getMemberSummaries, type Requester } from '../../rules/member-summary.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import {
  findNearbyPostKeys,
  findOwnPostKeys,
  newestPostFirst,
  type AuthoredPostKey,
  type KeyColumns,
  type PostKey,
} from './feed.queries.js';
import {
  type FeedPage,
  type FeedPost,
  type FeedQuery,
  type FeedUpdatesQuery,
} from './feed.schemas.js';

const FEED_PAGE_SIZE = 20;

/** A post created at or before this instant has expired. */
export function getRetentionThreshold(now: Date): Date {
  return addDuration(now, -limits.postRetentionDays * DAY_MS);
}

function createSearchArea({ memberId, origin }: Requester, radiusKm: number) {
  if (!origin) throw new ApiError('position_required', 'the member has no location');
  return { readerId: memberId, origin, radiusKm };
}

function compareNewestFirst(left: PostKey, right: PostKey): number {
  return right.createdAt.getTime() - left.createdAt.getTime() || (left.id < right.id ? 1 : -1);
}

async function loadPosts(
  context: Context,
  reader: Requester,
  keys: AuthoredPostKey[],
): Promise<FeedPost[]> {
  if (keys.length === 0) return [];
  const ids = keys.map(({ id }) => id);
  const authorIds = keys.map(({ authorId }) => authorId);
  const postsQuery = context.database
    .select({ post: feedPosts, photo: { id: photos.id, thumbhash: photos.thumbhash } })
    .from(feedPosts)
    .leftJoin(photos, eq(photos.id, feedPosts.photoId))
    .where(inArray(feedPosts.id, ids))
    .orderBy(...newestPostFirst);
  const [rows, authors] = await Promise.all([
    postsQuery,
    getMemberSummaries(context, reader, authorIds),
  ]);
  return rows.flatMap(({ post, photo }) => {
    const author = authors.get(post.userId);
    return author && !post.isDeleted ? { ...post, photo, author } : [];
  });
}

/** The reader's own posts are included in every location mode, so that he can delete them. */
export async function getFeedPage(
  context: Context,
  reader: Requester,
  { radiusKm, cursor }: FeedQuery,
): Promise<FeedPage> {
  const loadedAt = context.clock.now();
  const search = {
    ...createSearchArea(reader, radiusKm),
    createdAfter: getRetentionThreshold(loadedAt),
    createPageCondition: (columns: KeyColumns) =>
      createPageClauses(context.keys, columns, cursor).condition,
    limit: FEED_PAGE_SIZE + 1,
  };
  const [nearbyKeys, ownKeys] = await Promise.all([
    findNearbyPostKeys(context.database, search),
    findOwnPostKeys(context.database, reader.memberId, search),
  ]);
  const keys = [...nearbyKeys, ...ownKeys].sort(compareNewestFirst);
  const { pageRows, nextCursor } = createPage(context.keys, keys, FEED_PAGE_SIZE);
  return { posts: await loadPosts(context, reader, pageRows), nextCursor, loadedAt };
}

/** Whether reloading the feed would show a post that another member made after `since`. */
export async function hasNewPosts(
  context: Context,
  reader: Requester,
  { radiusKm, since }: FeedUpdatesQuery,
): Promise<boolean> {
  const keys = await findNearbyPostKeys(context.database, {
    ...createSearchArea(reader, radiusKm),
    createdAfter: max([since, getRetentionThreshold(context.clock.now())]),
    limit: 1,
  });
  return keys.length > 0;
}
