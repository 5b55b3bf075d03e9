import { and, desc, eq, gt, lt, lte, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { feedPosts } from '../../database/schema/feed.js';
import { photos } from '../../database/schema/photos.js';
import { searchRows } from '../../database/schema/search.js';
import type { Cell } from '../../rules/distance.js';
import { isWithinRadius } from '../../rules/search-area.js';
import { isUnblocked } from '../../rules/visibility.js';

/** How many of the newest posts worldwide are tried before the search starts from the area. */
export const RECENT_POST_SCAN_COUNT = 1000;

/** A post's position in the feed's order: newest first, then by descending id. */
export interface PostKey {
  id: string;
  createdAt: Date;
}

export interface PostRange {
  createdAfter: Date;
  /** The last post of the previous page. */
  previousKey?: PostKey;
  limit: number;
}

export interface PostSearch extends PostRange {
  readerId: string;
  origin: Cell;
  radiusKm: number;
}

const keyColumns = { id: feedPosts.id, createdAt: feedPosts.createdAt };
const newestFirst = [desc(feedPosts.createdAt), desc(feedPosts.id)];

function isInRange({ createdAfter, previousKey }: PostRange): SQL | undefined {
  return and(
    eq(feedPosts.isDeleted, false),
    gt(feedPosts.createdAt, createdAfter),
    previousKey &&
      and(
        lte(feedPosts.createdAt, previousKey.createdAt),
        or(lt(feedPosts.createdAt, previousKey.createdAt), lt(feedPosts.id, previousKey.id)),
      ),
  );
}

/** A moderator can hide a photo after its post was made. */
function hasNoHiddenPhoto(photoId: SQLWrapper): SQL {
  return sql`(${photoId} is null or exists (select 1 from ${photos} where ${photos.id} = ${photoId} and ${photos.state} = 'approved'))`;
}

/** SQL condition on `searchRows`, which has no row for a suspended member or in mode `off`. */
function isNearbyAuthor({ readerId, origin, radiusKm }: PostSearch): SQL | undefined {
  return and(
    isWithinRadius(origin, radiusKm),
    ne(searchRows.userId, readerId),
    isUnblocked(readerId, searchRows.userId),
  );
}

function selectRecentPosts(database: Database, range: PostRange) {
  return database
    .select({ ...keyColumns, userId: feedPosts.userId, photoId: feedPosts.photoId })
    .from(feedPosts)
    .where(isInRange(range))
    .orderBy(...newestFirst)
    .limit(RECENT_POST_SCAN_COUNT)
    .as('recent_posts');
}

function findAmongRecentPosts(database: Database, search: PostSearch): Promise<PostKey[]> {
  const recentPosts = selectRecentPosts(database, search);
  return database
    .select({ id: recentPosts.id, createdAt: recentPosts.createdAt })
    .from(recentPosts)
    .innerJoin(searchRows, eq(searchRows.userId, recentPosts.userId), {
      forceIndex: 'search_rows_user',
    })
    .where(and(isNearbyAuthor(search), hasNoHiddenPhoto(recentPosts.photoId)))
    .orderBy(desc(recentPosts.createdAt), desc(recentPosts.id))
    .limit(search.limit);
}

async function countRecentPosts(database: Database, range: PostRange): Promise<number> {
  const [row] = await database
    .select({ postCount: sql`count(*)`.mapWith(Number) })
    .from(selectRecentPosts(database, range));
  return row?.postCount ?? 0;
}

function findThroughAuthors(database: Database, search: PostSearch): Promise<PostKey[]> {
  return database
    .select(keyColumns)
    .from(searchRows, { forceIndex: 'PRIMARY' })
    .innerJoin(feedPosts, eq(feedPosts.userId, searchRows.userId), {
      forceIndex: 'feed_posts_author',
    })
    .where(and(isNearbyAuthor(search), isInRange(search), hasNoHiddenPhoto(feedPosts.photoId)))
    .orderBy(...newestFirst)
    .limit(search.limit);
}

/**
 * Finds other members' posts within the radius. A crowded area fills the page from the newest
 * posts worldwide. An area that does not has few members, so reading all their posts is cheap.
 */
export async function findNearbyPostKeys(
  database: Database,
  search: PostSearch,
): Promise<PostKey[]> {
  const keys = await findAmongRecentPosts(database, search);
  if (keys.length === search.limit) return keys;
  const hasScannedRange = (await countRecentPosts(database, search)) < RECENT_POST_SCAN_COUNT;
  return hasScannedRange ? keys : findThroughAuthors(database, search);
}

export function findOwnPostKeys(
  database: Database,
  memberId: string,
  range: PostRange,
): Promise<PostKey[]> {
  return database
    .select(keyColumns)
    .from(feedPosts)
    .where(
      and(eq(feedPosts.userId, memberId), isInRange(range), hasNoHiddenPhoto(feedPosts.photoId)),
    )
    .orderBy(...newestFirst)
    .limit(range.limit);
}
