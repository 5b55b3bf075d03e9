import { connect, type Socket } from 'node:net';
import type { SQL } from 'drizzle-orm';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type ConnectionOptions, type Pool } from 'mysql2/promise';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For functions that run both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Shorter than the app's request timeout, so that the app gets a 503. */
const SOCKET_TIMEOUT_MS = 10_000;

/**
 * mysql2 has no default query timeout. A silent socket is closed, which fails its query as an
 * outage; the pool replaces an idle one when it next needs it.
 */
function openSocket({ config }: { config: ConnectionOptions }): Socket {
  const { host, port = 0, socketPath: path } = config;
  const socket = connect({ host, port, path, noDelay: true, timeout: SOCKET_TIMEOUT_MS });
  return socket.on('timeout', () =>
    socket.destroy(new Error(`MySQL sent nothing for ${SOCKET_TIMEOUT_MS} ms`)),
  );
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    connectionLimit: 20,
    connectTimeout: 5000,
    stream: openSocket,
    // Drizzle's wrapping error has the caller's stack; the driver need not capture one per query.
    trace: false,
  });
  // Once per connection, which saves every transaction a round trip. If this statement fails, the
  // connection is closed, and the query that waits for it reports the outage.
  pool.pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) connection.destroy();
    });
  });
  return drizzle(pool, { casing: 'snake_case' });
}

/** Runs a SELECT that is written as SQL text. Dates arrive as strings and booleans as numbers. */
export async function selectRows<Row>(database: Queryable, query: SQL): Promise<Row[]> {
  const [rows] = await database.execute(query);
  return rows as unknown as Row[];
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
