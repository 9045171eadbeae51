import { PHOTO_TABLES } from '@/photos/photo-table';
import { HEALTH_TABLES } from '@/health/import/tables';
import { STORE_TABLES } from '../store/tables';
import type { Database } from './database';

/** In order. A released migration is never edited: add another. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // Each part of the app declares its tables beside its queries.
    STORE_TABLES,
    PHOTO_TABLES,
    HEALTH_TABLES,
  ],
];

export function migrate(database: Database): Promise<void> {
  return database.transaction(async (sql) => {
    const [row] = await sql.all<{ user_version: number }>('pragma user_version');
    const applied = row?.user_version ?? 0;
    if (applied > MIGRATIONS.length) throw new Error('A newer Dawnline wrote this database');
    if (applied === MIGRATIONS.length) return;
    for (const script of MIGRATIONS.slice(applied).flat()) await sql.script(script);
    await sql.script(`pragma user_version = ${MIGRATIONS.length}`);
  });
}
