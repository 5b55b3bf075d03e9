import { boolean, index, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn, uuidColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const subscriptionTerms = ['m1', 'm3', 'm12'] as const;

export const subscriptions = mysqlTable('subscriptions', {
  userId: memberIdColumn().primaryKey(),
  term: mysqlEnum(subscriptionTerms).notNull(),
  willRenew: boolean().notNull(),
  currentPeriodEnd: instantColumn().notNull(),
  providerId: asciiColumn({ length: 128 }).notNull(),
});

export const purchases = mysqlTable(
  'purchases',
  {
    transactionId: asciiColumn({ length: 128 }).primaryKey(),
    /** Null when a refund arrived before the verification. */
    userId: uuidColumn(),
    productId: asciiColumn({ length: 32 }).notNull(),
    createdAt: instantColumn().notNull(),
    refundedAt: instantColumn(),
  },
  (table) => [index('purchases_member').on(table.userId)],
);
