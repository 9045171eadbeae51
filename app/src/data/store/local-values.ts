import type { z } from 'zod';
import type { Sql } from '../database/database';

/** A value that belongs to one account on one device, and never syncs. */
interface LocalValue<T> {
  read: (sql: Sql) => Promise<T | null>;
  write: (sql: Sql, value: T) => Promise<unknown>;
  clear: (sql: Sql) => Promise<unknown>;
}

export function localValue<T>(key: string, schema: z.ZodType<T>): LocalValue<T> {
  return {
    async read(sql) {
      const [row] = await sql.all<{ value: string }>(
        'select value from local_values where key = ?',
        key,
      );
      return row ? schema.parse(JSON.parse(row.value)) : null;
    },
    write: (sql, value) =>
      sql.run('insert or replace into local_values values (?, ?)', key, JSON.stringify(value)),
    clear: (sql) => sql.run('delete from local_values where key = ?', key),
  };
}
