import type { SqliteConnection } from '@/data/database/sqlite';

const PROBE = { name: 'room-probe', bytes: 2 ** 20 };

async function writeProbe(): Promise<void> {
  const folder = await navigator.storage.getDirectory();
  const file = await folder.getFileHandle(PROBE.name, { create: true });
  const stream = await file.createWritable();
  await stream.write(new Uint8Array(PROBE.bytes));
  await stream.abort();
}

async function nameTheCause(cause: unknown): Promise<never> {
  const refusal: unknown = await writeProbe().catch((error: unknown) => error);
  const isFull = refusal instanceof DOMException && refusal.name === 'QuotaExceededError';
  throw isFull ? new Error('database or disk is full', { cause }) : cause;
}

/** Reports a spent quota as a phone's SQLite reports a full disk. The web build gives no cause. */
export function reportingFullStorage(connection: SqliteConnection): SqliteConnection {
  return {
    execAsync: (source) => connection.execAsync(source).catch(nameTheCause),
    runAsync: (source, params) => connection.runAsync(source, params).catch(nameTheCause),
    getAllAsync: (source, params) =>
      connection.getAllAsync<never>(source, params).catch(nameTheCause),
    closeAsync: () => connection.closeAsync(),
  };
}
