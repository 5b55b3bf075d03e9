import { boolean, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn } from '../columns.js';
import { memberIdColumn } from './accounts.js';

export const inviteCodes = mysqlTable('invite_codes', {
  userId: memberIdColumn().primaryKey(),
  code: asciiColumn({ length: 12 }).notNull().unique('invite_codes_code'),
});

/** Keyed by the invitee's email hash, so that an address is rewarded once, even after deletion. */
export const acceptedInvites = mysqlTable(
  'accepted_invites',
  {
    inviteeEmailHash: asciiColumn({ length: 64 }).primaryKey(),
    inviterId: memberIdColumn(),
    /** False when the inviter had reached his limit. */
    isRewarded: boolean().notNull(),
    acceptedAt: instantColumn().notNull(),
  },
  (table) => [index('accepted_invites_inviter').on(table.inviterId, table.acceptedAt)],
);
