import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { listTables } from '../../dev/database.js';
import { erasedColumns } from '../../src/modules/deletion/erasure.js';
import {
  createPhotosQuery,
  createSectionQueries,
} from '../../src/modules/export/export.queries.js';
import { setUpTestServer } from '../support/test-server.js';

// A new table fails these tests until it is erased and exported, or listed here with the reason.
// Update docs/privacy.md with it.

const server = setUpTestServer();

const TABLES_WITHOUT_MEMBER_DATA = ['__drizzle_migrations', 'gifts', 'job_leases'];

const deletionExceptions = {
  accepted_invites: 'a keyed hash, so that an address is rewarded once',
  conversations: "the other member's history",
  devices: 'deleted with their session',
  gift_sends: "the other member's history; the note is erased",
  messages: "the other member's history; photos are erased",
  moderation_actions: 'the audit log, which holds no name or text',
  participants: "the other member's history",
  pending_erasures: 'deleted when the erasure ends',
  photos: 'erased with their files, except evidence',
  point_entries: 'the anonymous ledger',
  purchases: 'the anonymous ledger',
  report_photos: 'evidence, purged with its report',
  reports: 'evidence, purged 90 days after closing',
  sign_in_codes: 'keyed hashes that expire in 10 minutes',
  suspensions: 'a keyed hash, so that a suspension outlives the account',
  users: 'an id without an email address',
};

const exportExceptions = {
  conversations: 'counters; `participants` gives his side',
  feed_rows: 'a copy of his posts and location',
  pending_erasures: 'no row exists while he can sign in',
  report_photos: 'would reveal a report about him',
  search_rows: 'a copy of his profile and location',
  sign_in_codes: 'credentials',
  suspensions: 'no row exists while he can sign in',
};

async function listMemberTables() {
  const tableNames = await listTables(server.context.database);
  return tableNames.filter((tableName) => !TABLES_WITHOUT_MEMBER_DATA.includes(tableName));
}

test('every table with member data is erased or has a stated reason not to be', async () => {
  const erasedTables = erasedColumns.map((column) => getTableName(column.table));
  const otherTables = (await listMemberTables()).filter((name) => !erasedTables.includes(name));
  expect(otherTables).toEqual(Object.keys(deletionExceptions));
});

test('every table with member data is exported or has a stated reason not to be', async () => {
  const { database } = server.context;
  const queries = [
    createPhotosQuery(database, ''),
    ...Object.values(createSectionQueries(database, '')),
  ];
  const statements = queries.map((query) => query.toSQL().sql).join('\n');
  const otherTables = (await listMemberTables()).filter(
    (name) => !new RegExp(`(from|join) \`${name}\``).test(statements),
  );
  expect(otherTables).toEqual(Object.keys(exportExceptions));
});
