import { index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const favorites = mysqlTable(
  'favorites',
  { userId: memberIdColumn(), favoriteId: memberIdColumn(), createdAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.favoriteId] }),
    index('favorites_recent').on(table.userId, table.createdAt),
  ],
);

export const blocks = mysqlTable(
  'blocks',
  {
    blockerId: memberIdColumn(),
    blockedId: memberIdColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId, table.blockerId),
    index('blocks_recent').on(table.blockerId, table.createdAt),
  ],
);
