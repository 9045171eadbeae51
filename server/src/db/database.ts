import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 10_000;
/** After this long, PostgreSQL frees the locks of a process that hung or lost its network. */
const STALLED_TRANSACTION_MS = 60_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function openDatabase(url: string, poolSize: number, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: STALLED_TRANSACTION_MS,
  });
  // A cut connection ends the process unless both its client and the pool have a listener.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection was lost')),
  );
  pool.on('error', () => log.debug('An idle database connection left the pool'));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Use this for `database.transaction`, which never gives back a connection whose BEGIN failed. */
export async function inTransaction<T>(
  database: Database,
  work: (tx: Executor) => Promise<T>,
  config?: PgTransactionConfig,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
  } finally {
    client.release();
  }
}
