import { index, mysqlEnum, mysqlTable, smallint, tinyint, unique } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const photoStates = ['pending', 'approved', 'hidden'] as const;

export const photos = mysqlTable(
  'photos',
  {
    id: uuidColumn().primaryKey(),
    userId: memberIdColumn(),
    /** The uploader's idempotency key. */
    clientId: uuidColumn(),
    /** A chat photo is private to its owner and `recipientId`; evidence, to moderators. */
    purpose: mysqlEnum(['profile', 'chat', 'evidence']).notNull(),
    /** Set when a chat photo is sent. */
    recipientId: uuidColumn(),
    sortOrder: tinyint().notNull().default(0),
    state: mysqlEnum(photoStates).notNull(),
    thumbhash: asciiColumn({ length: 48 }).notNull(),
    width: smallint().notNull(),
    height: smallint().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('photos_owner').on(table.userId, table.purpose, table.sortOrder),
    unique('photos_client_id').on(table.userId, table.clientId),
    index('photos_review_queue').on(table.state, table.createdAt),
    index('photos_unsent').on(table.purpose, table.recipientId, table.createdAt),
  ],
);
