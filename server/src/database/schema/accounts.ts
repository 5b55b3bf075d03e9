import { index, mysqlEnum, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn, uuidColumn } from '../columns.js';

/** A row outlives deletion, without its email, so that messages and ledger entries keep an owner. */
export const users = mysqlTable(
  'users',
  {
    id: uuidColumn().primaryKey(),
    /** The lowercase email address. Null after deletion. */
    authSubject: asciiColumn({ length: 254 }).unique('users_auth_subject'),
    emailHash: asciiColumn({ length: 64 }).notNull(),
    role: mysqlEnum(['member', 'moderator']).notNull().default('member'),
    status: mysqlEnum(['active', 'suspended', 'deleted']).notNull().default('active'),
    /** Also the time at which the terms were accepted. */
    createdAt: instantColumn().notNull(),
    /** The member is visible to no one while this is null. */
    setupCompletedAt: instantColumn(),
  },
  (table) => [index('users_email_hash').on(table.emailHash)],
);

export const memberIdColumn = () =>
  uuidColumn()
    .notNull()
    .references(() => users.id);

export const signInCodes = mysqlTable('sign_in_codes', {
  emailHash: asciiColumn({ length: 64 }).primaryKey(),
  codeHash: asciiColumn({ length: 64 }).notNull(),
  failedAttemptCount: tinyint().notNull(),
  expiresAt: instantColumn().notNull(),
});

export const sessions = mysqlTable(
  'sessions',
  {
    id: uuidColumn().primaryKey(),
    userId: memberIdColumn(),
    refreshTokenHash: asciiColumn({ length: 64 }).notNull().unique('sessions_refresh_token'),
    previousRefreshTokenHash: asciiColumn({ length: 64 }).unique('sessions_previous_token'),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index('sessions_expires_at').on(table.expiresAt)],
);

export const devices = mysqlTable('devices', {
  sessionId: uuidColumn()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: asciiColumn({ length: 512 }).notNull().unique('devices_push_token'),
  platform: mysqlEnum(['ios', 'android']).notNull(),
});
