import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import { queueLogger } from './jobs/queue-logger';
import { StartError } from './start-error';

// One folder up from both src/ and dist/.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Processes that start together take turns, and all but the first find nothing to do. */
export async function migrateDatabase({ $client: pool }: Database, log: Logger): Promise<void> {
  const client = await pool.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new StartError(`PostgreSQL cannot be reached at DATABASE_URL (${message || code}).`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('dawnline migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: queueLogger(log) });
  } finally {
    // Ending the connection frees its lock.
    client.release(true);
  }
}
