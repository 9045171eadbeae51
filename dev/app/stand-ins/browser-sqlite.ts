import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '@/data/database/sqlite';
import { reportingFullStorage } from './browser-quota';

// A browser pays for each file call, whatever its size. The tab is the file's only user.
const FEW_FILE_CALLS = `
  pragma locking_mode = exclusive;
  pragma page_size = 32768;
  pragma cache_size = -64000;
  pragma temp_store = memory;
  pragma wal_autocheckpoint = 64;
`;

/** The real expo-sqlite, tuned for a browser's storage. */
export const browserSqlite: Sqlite = {
  deleteDatabaseAsync,
  async openDatabaseAsync(name) {
    const connection = await openDatabaseAsync(name);
    await connection.execAsync(FEW_FILE_CALLS);
    return reportingFullStorage(connection);
  },
};
