import { createConnection, escapeId, type RowDataPacket } from 'mysql2/promise';
import type { Database } from '../src/database/connection.js';
import { getDatabaseUrl } from './settings.js';

const TABLES_FILLED_BY_MIGRATIONS = ['__drizzle_migrations', 'gifts'];

/** In alphabetical order. */
export async function listTables(database: Database): Promise<string[]> {
  const [rows] = await database.$client.query<RowDataPacket[]>('SHOW TABLES');
  return rows.map((row) => String(Object.values(row)[0])).sort();
}

/** Returns the database to its state after the migrations. */
export async function clearDatabase(database: Database): Promise<void> {
  const tableNames = await listTables(database);
  const connection = await database.$client.getConnection();
  try {
    await connection.query('SET foreign_key_checks = 0');
    for (const tableName of tableNames) {
      if (TABLES_FILLED_BY_MIGRATIONS.includes(tableName)) continue;
      await connection.query(`DELETE FROM ${escapeId(tableName)}`);
    }
  } finally {
    await connection.query('SET foreign_key_checks = 1');
    connection.release();
  }
}

export async function dropDatabases(namePrefix: string): Promise<void> {
  const connection = await createConnection(getDatabaseUrl(''));
  const [rows] = await connection.query<RowDataPacket[]>('SHOW DATABASES');
  for (const name of rows.map((row) => String(row.Database))) {
    if (name.startsWith(namePrefix)) await connection.query(`DROP DATABASE ${escapeId(name)}`);
  }
  await connection.end();
}
