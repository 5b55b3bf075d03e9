import { escapeId } from 'mysql2/promise';
import { listTables } from '../../dev/database.js';
import type { Database } from '../../src/database/connection.js';

/** Every row of every table as one string, to assert that a value is stored nowhere. */
export async function dumpDatabase(database: Database): Promise<string> {
  const tables: Record<string, unknown> = {};
  for (const tableName of await listTables(database)) {
    [tables[tableName]] = await database.$client.query(`SELECT * FROM ${escapeId(tableName)}`);
  }
  return JSON.stringify(tables);
}
