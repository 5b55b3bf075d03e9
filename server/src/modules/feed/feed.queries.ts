import { and, count, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { feedPosts } from '../../database/schema/feed.js';
import { photos } from '../../database/schema/photos.js';
import { searchRows } from '../../database/schema/search.js';
import type { Cell } from '../../rules/distance.js';
import { isWithinRadius } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';

/** The newest posts worldwide that are tried first. They fill a page in a large metro. */
export const RECENT_POST_SCAN_COUNT = 1000;
/** At a million members, both join orders read about as many rows in an area of this population. */
export const CROWDED_AREA_MEMBER_COUNT = 4000;

/** A post's position in the feed's order: newest first, then by descending id. */
export interface PostKey {
  id: string;
  createdAt: Date;
}

interface PostRange {
  createdAfter: Date;
  /** Excludes the previous pages. */
  pageCondition?: SQL;
  limit: number;
}

interface PostSearch extends PostRange {
  readerId: string;
  origin: Cell;
  radiusKm: number;
}

/** Each pair of index hints leaves the optimizer one join order. */
const joinOrders = {
  postsFirst: { postIndex: 'feed_posts_created_at', authorIndex: 'search_rows_user' },
  authorsFirst: { postIndex: 'feed_posts_author', authorIndex: 'PRIMARY' },
};

export const postKeyColumns = { id: feedPosts.id, createdAt: feedPosts.createdAt };
export const newestPostFirst = [desc(feedPosts.createdAt), desc(feedPosts.id)];

function isListedPost({ createdAfter, pageCondition }: PostRange): SQL | undefined {
  // A moderator can hide a photo after its post was made.
  const hasNoHiddenPhoto = sql`(${feedPosts.photoId} is null or exists (select 1 from ${photos}
    where ${photos.id} = ${feedPosts.photoId} and ${photos.state} = 'approved'))`;
  return and(
    eq(feedPosts.isDeleted, false),
    gt(feedPosts.createdAt, createdAfter),
    pageCondition,
    hasNoHiddenPhoto,
  );
}

async function isCrowdedArea(database: Database, { origin, radiusKm }: PostSearch) {
  const areaRows = database
    .select({ isCityOnly: searchRows.isCityOnly })
    .from(searchRows, { forceIndex: 'PRIMARY' })
    .where(isWithinRadius(origin, radiusKm))
    .limit(CROWDED_AREA_MEMBER_COUNT)
    .as('area_rows');
  const [area] = await database.select({ memberCount: count() }).from(areaRows);
  return area?.memberCount === CROWDED_AREA_MEMBER_COUNT;
}

/** The creation time at which the scan of recent posts ends, unless the range ends sooner. */
async function findRecentPostBoundary(
  database: Database,
  { createdAfter, pageCondition }: PostRange,
): Promise<Date | undefined> {
  const [post] = await database
    .select({ createdAt: feedPosts.createdAt })
    .from(feedPosts, { forceIndex: joinOrders.postsFirst.postIndex })
    .where(and(gt(feedPosts.createdAt, createdAfter), pageCondition))
    .orderBy(desc(feedPosts.createdAt))
    .limit(1)
    .offset(RECENT_POST_SCAN_COUNT - 1);
  return post?.createdAt;
}

/** `searchRows` has no row for a member who is suspended, deleted or in location mode `off`. */
function selectNearbyPostKeys(
  database: Database,
  search: PostSearch,
  joinOrder: keyof typeof joinOrders,
): Promise<PostKey[]> {
  const { postIndex, authorIndex } = joinOrders[joinOrder];
  return database
    .select(postKeyColumns)
    .from(feedPosts, { forceIndex: postIndex })
    .innerJoin(searchRows, eq(searchRows.userId, feedPosts.userId), { forceIndex: authorIndex })
    .where(
      and(
        isListedPost(search),
        isWithinRadius(search.origin, search.radiusKm),
        ne(searchRows.userId, search.readerId),
        isUnblocked(search.readerId, searchRows.userId),
      ),
    )
    .orderBy(...newestPostFirst)
    .limit(search.limit);
}

/** Finds other members' posts within the radius. Every path gives the same result. */
export async function findNearbyPostKeys(
  database: Database,
  search: PostSearch,
): Promise<PostKey[]> {
  const boundary = await findRecentPostBoundary(database, search);
  const recentSearch = { ...search, createdAfter: boundary ?? search.createdAfter };
  const recentKeys = await selectNearbyPostKeys(database, recentSearch, 'postsFirst');
  if (!boundary || recentKeys.length === search.limit) return recentKeys;

  const isCrowded = await isCrowdedArea(database, search);
  return selectNearbyPostKeys(database, search, isCrowded ? 'postsFirst' : 'authorsFirst');
}

export function findOwnPostKeys(
  database: Database,
  memberId: string,
  range: PostRange,
): Promise<PostKey[]> {
  return database
    .select(postKeyColumns)
    .from(feedPosts, { forceIndex: 'feed_posts_author' })
    .where(and(eq(feedPosts.userId, memberId), isListedPost(range)))
    .orderBy(...newestPostFirst)
    .limit(range.limit);
}
