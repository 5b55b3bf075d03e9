import { index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const profileViews = mysqlTable(
  'profile_views',
  { viewedId: memberIdColumn(), viewerId: memberIdColumn(), viewedAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.viewedId, table.viewerId, table.viewedAt] }),
    index('profile_views_viewed_at').on(table.viewedAt),
  ],
);

export const viewerListStates = mysqlTable('viewer_list_states', {
  userId: memberIdColumn().primaryKey(),
  seenAt: instantColumn(),
  unlockedUntil: instantColumn(),
});
