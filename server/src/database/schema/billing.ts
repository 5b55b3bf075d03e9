import { boolean, index, int, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const subscriptionTerms = ['m1', 'm3', 'm12'] as const;
export const pointPackIds = ['points500', 'points1000', 'points2500'] as const;

export type SubscriptionTerm = (typeof subscriptionTerms)[number];
export type PointPackId = (typeof pointPackIds)[number];

export const subscriptions = mysqlTable('subscriptions', {
  userId: memberIdColumn().primaryKey(),
  term: mysqlEnum(subscriptionTerms).notNull(),
  willRenew: boolean().notNull(),
  currentPeriodEnd: instantColumn().notNull(),
  /** The store's id of the subscription, which its renewals share. */
  providerId: asciiColumn({ length: 128 }).notNull(),
});

/** One row per store transaction: a pack, or one period of a subscription. */
export const purchases = mysqlTable(
  'purchases',
  {
    transactionId: asciiColumn({ length: 128 }).primaryKey(),
    userId: memberIdColumn(),
    productId: mysqlEnum([...subscriptionTerms, ...pointPackIds]).notNull(),
    /** What a refund debits. 0 for a subscription, and when the refund arrived first. */
    creditedPoints: int().notNull().default(0),
    createdAt: instantColumn().notNull(),
    refundedAt: instantColumn(),
  },
  (table) => [index('purchases_member').on(table.userId)],
);
