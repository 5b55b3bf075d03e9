import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For functions that run both inside and outside a transaction. */
export type Queryable = Database | Transaction;

export function connectDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    connectionLimit: 20,
    connectTimeout: 2000,
  });
  return drizzle(pool, { casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
