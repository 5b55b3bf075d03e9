import { boolean, index, mysqlEnum, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

/** Clustered by member and time, so that a page or a count of his viewers is one range scan. */
export const profileViews = mysqlTable(
  'profile_views',
  {
    viewedId: memberIdColumn(),
    viewedAt: instantColumn().notNull(),
    viewerId: memberIdColumn(),
    /** True on the newest view of each pair, which is the viewer's row in the list. */
    isLatest: boolean().notNull().default(true),
    /** The pair's preceding view, if there was one. */
    previousViewedAt: instantColumn(),
    /**
     * Kept by `rules/view-visibility.ts`, so that a count needs no join per viewer.
     * - `blocked`: the viewed member blocked the viewer.
     * - `hidden`: the viewer is inactive, turned `showInViewers` off, or blocked the viewed member.
     */
    visibility: mysqlEnum(['listed', 'blocked', 'hidden']).notNull().default('listed'),
  },
  (table) => [
    primaryKey({ columns: [table.viewedId, table.viewedAt, table.viewerId] }),
    index('profile_views_pair').on(table.viewerId, table.viewedId, table.viewedAt),
    index('profile_views_viewed_at').on(table.viewedAt),
  ],
);

export const viewerListStates = mysqlTable('viewer_list_states', {
  userId: memberIdColumn().primaryKey(),
  seenAt: instantColumn(),
  unlockedUntil: instantColumn(),
  /** The time of the last push about a view. */
  notifiedAt: instantColumn(),
});
