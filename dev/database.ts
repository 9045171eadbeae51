import { userInfo } from 'node:os';
import { StartError } from '@dawnline/server/start-error';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

/** DATABASE_URL, or the local server as `psql -h 127.0.0.1` would reach it. */
function serverUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/postgres`;
}

function urlOf(name: string): string {
  return serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new StartError(
      `PostgreSQL cannot be reached (${message || code}). Start it, or set DATABASE_URL to its address.`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database of this name unless there is one, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  try {
    await administer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    if (error.code !== DUPLICATE_DATABASE) {
      throw new StartError(`The role in DATABASE_URL could not create ${name} (${error.message}).`);
    }
  }
  return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
