import { boolean, index, mysqlEnum, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { limits } from '../../limits.js';
import { instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';
import { photos } from './photos.js';

export const postKinds = ['status', 'photo', 'joined'] as const;

/** A post stores no position: it is wherever its author's search row is now. */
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
  // Both indexes cover the feed's search, which reads no table rows.
  ({ id, userId, photoId, isDeleted, createdAt }) => [
    index('feed_posts_author').on(userId, createdAt, id, isDeleted, photoId),
    index('feed_posts_created_at').on(createdAt, id, userId, isDeleted, photoId),
  ],
);
