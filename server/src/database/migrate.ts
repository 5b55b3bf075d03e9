import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection, escapeId } from 'mysql2/promise';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function createDatabase(databaseUrl: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const name = escapeId(decodeURIComponent(serverUrl.pathname.slice(1)));
  serverUrl.pathname = '';
  const connection = await createConnection(serverUrl.href);
  try {
    await connection.query(`CREATE DATABASE IF NOT EXISTS ${name}`);
    // Tables inherit this character set, also in a database that an administrator created.
    await connection.query(
      `ALTER DATABASE ${name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci`,
    );
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is absent, then applies the pending migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await createDatabase(databaseUrl);
  // Not the pool of `connectDatabase`, whose timeout would interrupt a long migration.
  const connection = await createConnection(databaseUrl);
  try {
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await connection.end();
  }
}
