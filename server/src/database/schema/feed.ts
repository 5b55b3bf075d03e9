import { boolean, index, mysqlEnum, mysqlTable, primaryKey, varchar } from 'drizzle-orm/mysql-core';
import { limits } from '../../limits.js';
import { instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';
import { photos } from './photos.js';
import { createPositionColumns } from './search.js';

export const postKinds = ['status', 'photo', 'joined'] as const;

/** A post stores no position: it is wherever its author is now. */
export const feedPosts = mysqlTable(
  'feed_posts',
  {
    id: uuidColumn().primaryKey(),
    userId: memberIdColumn(),
    kind: mysqlEnum(postKinds).notNull(),
    text: varchar({ length: limits.statusMaxLength }),
    photoId: uuidColumn().references(() => photos.id, { onDelete: 'cascade' }),
    /**
     * A deleted post loses its content and keeps its row until it expires, so that it still counts
     * toward the daily limit and a repeated request cannot restore it.
     */
    isDeleted: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  ({ userId, createdAt }) => [
    index('feed_posts_author').on(userId, createdAt),
    index('feed_posts_created_at').on(createdAt),
  ],
);

/** One row per post of a listed member, at his current position. See `syncFeedRows`. */
export const feedRows = mysqlTable(
  'feed_rows',
  {
    ...createPositionColumns(),
    postId: uuidColumn()
      .notNull()
      .unique('feed_rows_post')
      .references(() => feedPosts.id, { onDelete: 'cascade' }),
    userId: uuidColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'feed_rows_position',
      columns: [table.isCityOnly, table.cellKey, table.latitudeE2, table.longitudeE2, table.postId],
    }),
    index('feed_rows_author').on(table.userId),
    index('feed_rows_recent').on(table.createdAt, table.postId),
  ],
);
