import { boolean, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { limits } from '../../limits.js';
import { asciiColumn, instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

/** The catalog rows come from a migration. */
export const gifts = mysqlTable('gifts', {
  id: uuidColumn().primaryKey(),
  name: varchar({ length: 40 }).notNull(),
  /** The name of an illustration that the app bundles. */
  icon: asciiColumn({ length: 32 }).notNull(),
  pointCost: int().notNull(),
  active: boolean().notNull().default(true),
});

export const giftSends = mysqlTable('gift_sends', {
  id: uuidColumn().primaryKey(),
  giftId: uuidColumn()
    .notNull()
    .references(() => gifts.id),
  fromId: memberIdColumn(),
  toId: memberIdColumn(),
  note: varchar({ length: limits.giftNoteMaxLength }),
  createdAt: instantColumn().notNull(),
});
