import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Database from 'libsql';
import type { Sqlite, SqliteConnection, SqlValue } from '@/data/database/sqlite';

export function connectSqlite(
  path = ':memory:',
  pause = (): Promise<void> => Promise.resolve(),
): SqliteConnection {
  const database = new Database(path);
  // Runs a synchronous call as expo-sqlite would: later, and rejecting where it throws.
  const later = <T>(call: () => T): Promise<T> => pause().then(call);
  return {
    execAsync: (source) => later(() => void database.exec(source)),
    runAsync: (source, params) => later(() => database.prepare(source).run(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      later(() => database.prepare(source).all(params) as Row[]),
    closeAsync: () => later(() => void database.close()),
  };
}

/** Stands in for expo-sqlite in Node, with its files in a folder. */
export function sqliteIn(folder: string): Sqlite {
  return {
    // On a phone SQLite has its own thread, so a long transaction holds up no request.
    openDatabaseAsync: (name) =>
      setImmediate().then(() => connectSqlite(join(folder, name), setImmediate)),
    async deleteDatabaseAsync(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(join(folder, name + suffix), { force: true });
      }
    },
  };
}

/** The same with no files. A database outlasts its connections until it is deleted. */
export function sqliteInMemory(): Sqlite & { names: () => string[] } {
  const databases = new Map<string, SqliteConnection>();
  return {
    names: () => [...databases.keys()],
    openDatabaseAsync(name) {
      const connection = databases.get(name) ?? connectSqlite();
      databases.set(name, connection);
      return Promise.resolve({ ...connection, closeAsync: () => Promise.resolve() });
    },
    async deleteDatabaseAsync(name) {
      await databases.get(name)?.closeAsync();
      databases.delete(name);
    },
  };
}
