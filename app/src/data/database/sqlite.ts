export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Sqlite {
  openDatabaseAsync: (name: string) => Promise<SqliteConnection>;
  deleteDatabaseAsync: (name: string) => Promise<void>;
}

export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** SQLite's own words for SQLITE_FULL, which every driver passes on in its message. */
export function isStorageFull(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
