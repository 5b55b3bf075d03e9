import { bigint, index, int, mysqlEnum, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const pointReasons = [
  'purchase',
  'daily',
  'profileComplete',
  'invite',
  'gift',
  'boost',
  'spotlight',
  'viewers',
  'refund',
] as const;

/** Append-only. Write it through `recordPointEntry` alone. */
export const pointEntries = mysqlTable(
  'point_entries',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    userId: memberIdColumn(),
    delta: int().notNull(),
    /** The sum of the member's deltas up to and including this entry. */
    balanceAfter: int().notNull(),
    reason: mysqlEnum(pointReasons).notNull(),
    /** With `userId` and `reason`, the idempotency key. */
    refId: asciiColumn({ length: 128 }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('point_entries_idempotency').on(table.userId, table.reason, table.refId),
    index('point_entries_history').on(table.userId, table.id),
  ],
);

export const promotionKinds = ['boost', 'spotlight'] as const;

export const promotions = mysqlTable(
  'promotions',
  {
    id: uuidColumn().primaryKey(),
    userId: memberIdColumn(),
    kind: mysqlEnum(promotionKinds).notNull(),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
  },
  (table) => [
    index('promotions_active').on(table.kind, table.endsAt, table.startsAt, table.userId),
    index('promotions_member').on(table.userId, table.kind, table.endsAt),
  ],
);
