import { index, mysqlEnum, mysqlTable, text } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn, jsonColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const reportReasons = ['spam', 'nudity', 'underage', 'abuse', 'other'] as const;

export const reports = mysqlTable(
  'reports',
  {
    id: uuidColumn().primaryKey(),
    reporterId: memberIdColumn(),
    targetId: memberIdColumn(),
    reason: mysqlEnum(reportReasons).notNull(),
    text: text(),
    evidence: jsonColumn<object>(),
    state: mysqlEnum(['open', 'actioned', 'dismissed']).notNull().default('open'),
    createdAt: instantColumn().notNull(),
    closedAt: instantColumn(),
  },
  (table) => [index('reports_queue').on(table.state, table.createdAt)],
);

/** Keyed by email hash, so that a suspension outlives the deletion of its account. */
export const suspensions = mysqlTable('suspensions', {
  emailHash: asciiColumn({ length: 64 }).primaryKey(),
  reason: mysqlEnum(reportReasons).notNull(),
  createdAt: instantColumn().notNull(),
});
