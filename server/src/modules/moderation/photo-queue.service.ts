import { and, asc, count, eq, gt, or } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { photos } from '../../database/schema/photos.js';
import { decodeCursor } from '../../http/cursor.js';
import { createPage, timePositionSchema, type Page } from '../../http/paging.js';
import { attachMembers } from './moderated-members.queries.js';
import type { QueuedPhoto } from './moderation.schemas.js';

const PAGE_SIZE = 20;

const isQueued = and(
  eq(photos.state, 'pending'),
  eq(photos.purpose, 'profile'),
  eq(users.status, 'active'),
);

function isAfterPosition({ createdAt, id }: z.infer<typeof timePositionSchema>) {
  return or(
    gt(photos.createdAt, createdAt),
    and(eq(photos.createdAt, createdAt), gt(photos.id, id)),
  );
}

export async function countQueuedPhotos(database: Database): Promise<number> {
  const [row] = await database
    .select({ photoCount: count() })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(isQueued);
  return row?.photoCount ?? 0;
}

/** Pending profile photos of active members, oldest first. */
export async function listQueuedPhotos(
  context: Context,
  cursor: string | undefined,
): Promise<Page<QueuedPhoto>> {
  const { database, keys } = context;
  const rows = await database
    .select({
      id: photos.id,
      thumbhash: photos.thumbhash,
      createdAt: photos.createdAt,
      memberId: photos.userId,
    })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(
      and(
        isQueued,
        cursor ? isAfterPosition(decodeCursor(keys, timePositionSchema, cursor)) : undefined,
      ),
    )
    .orderBy(asc(photos.createdAt), asc(photos.id))
    .limit(PAGE_SIZE + 1);
  const { pageRows, nextCursor } = createPage(keys, rows, PAGE_SIZE);
  return { items: await attachMembers(context, pageRows), nextCursor };
}
