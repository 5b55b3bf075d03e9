import { and, desc, eq, gt, ne, sql, type Column, type SQL } from 'drizzle-orm';
import { selectRows, type Database } from '../../database/connection.js';
import { feedPosts, feedRows } from '../../database/schema/feed.js';
import { photos } from '../../database/schema/photos.js';
import type { Cell } from '../../rules/distance.js';
import { hasRankInRing, isWithinRing } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';

/**
 * An area with fewer posts is read whole and sorted. One with more fills a page sooner from the
 * newest posts worldwide. With 200,000 posts in all, both cost about the same at this count.
 */
export const CROWDED_AREA_POST_COUNT = 1000;

/** A post's position in the feed's order: newest first, then by descending id. */
export interface PostKey {
  id: string;
  createdAt: Date;
}

export interface AuthoredPostKey extends PostKey {
  authorId: string;
}

export type KeyColumns = Record<keyof PostKey, Column>;

interface PostRange {
  createdAfter: Date;
  /** Excludes the previous pages. */
  createPageCondition?(columns: KeyColumns): SQL | undefined;
  limit: number;
}

interface PostSearch extends PostRange {
  readerId: string;
  origin: Cell;
  radiusKm: number;
}

const postKeyColumns = { id: feedPosts.id, createdAt: feedPosts.createdAt };
const rowKeyColumns = { id: feedRows.postId, createdAt: feedRows.createdAt };

export const newestPostFirst = [desc(feedPosts.createdAt), desc(feedPosts.id)];

// A moderator can hide a photo after its post was made.
const isListedPost = sql`(not ${feedPosts.isDeleted} and (${feedPosts.photoId} is null or exists (
  select 1 from ${photos} where ${photos.id} = ${feedPosts.photoId} and ${photos.state} = 'approved')))`;

function isInRange(columns: KeyColumns, range: PostRange): SQL | undefined {
  return and(gt(columns.createdAt, range.createdAfter), range.createPageCondition?.(columns));
}

async function isCrowdedArea(database: Database, isWithinArea: SQL): Promise<boolean> {
  const [area] = await selectRows<{ postCount: number }>(
    database,
    sql`select count(*) as postCount from (
    select 1 from feed_rows force index (PRIMARY) where ${isWithinArea} limit ${CROWDED_AREA_POST_COUNT}) as area_rows`,
  );
  return area?.postCount === CROWDED_AREA_POST_COUNT;
}

/** Finds other members' posts within the radius. Both indexes give the same result. */
export async function findNearbyPostKeys(
  database: Database,
  search: PostSearch,
): Promise<AuthoredPostKey[]> {
  const ring = { origin: search.origin, innerKm: 0, outerKm: search.radiusKm };
  const isWithinArea = isWithinRing(ring);
  const isCrowded = await isCrowdedArea(database, isWithinArea);
  return database
    .select({ ...rowKeyColumns, authorId: feedPosts.userId })
    .from(feedRows, { forceIndex: isCrowded ? 'feed_rows_recent' : 'PRIMARY' })
    .innerJoin(feedPosts, eq(feedPosts.id, feedRows.postId), { forceIndex: 'PRIMARY' })
    .where(
      and(
        isInRange(rowKeyColumns, search),
        isCrowded ? hasRankInRing(ring) : isWithinArea,
        isListedPost,
        ne(feedPosts.userId, search.readerId),
        isUnblocked(search.readerId, feedPosts.userId),
      ),
    )
    .orderBy(desc(feedRows.createdAt), desc(feedRows.postId))
    .limit(search.limit);
}

export async function findOwnPostKeys(
  database: Database,
  memberId: string,
  range: PostRange,
): Promise<AuthoredPostKey[]> {
  return database
    .select({ ...postKeyColumns, authorId: feedPosts.userId })
    .from(feedPosts, { forceIndex: 'feed_posts_author' })
    .where(and(eq(feedPosts.userId, memberId), isInRange(postKeyColumns, range), isListedPost))
    .orderBy(...newestPostFirst)
    .limit(range.limit);
}
