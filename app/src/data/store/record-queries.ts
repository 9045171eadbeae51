import type { Collection, RecordOf } from '@dawnline/core/records/collections';
import { settingsFrom, type Settings } from '@dawnline/core/records/settings';
import type { DateRange } from '@dawnline/core/time/days';
import type { Sql } from '../database/database';
import type { SqlValue } from '../database/sqlite';

async function select<C extends Collection>(
  sql: Sql,
  collection: C,
  rest: string,
  ...params: SqlValue[]
): Promise<RecordOf<C>[]> {
  const rows = await sql.all<{ body: string }>(
    `select body from records where collection = ? and ${rest}`,
    collection,
    ...params,
  );
  return rows.map(({ body }) => JSON.parse(body) as RecordOf<C>);
}

/** Live records, oldest first. */
export function recordsIn<C extends Collection>(
  sql: Sql,
  collection: C,
  range?: DateRange,
): Promise<RecordOf<C>[]> {
  const live = 'deleted = 0 order by date, instant, id';
  return range
    ? select(sql, collection, `date between ? and ? and ${live}`, range.from, range.to)
    : select(sql, collection, live);
}

/** A page of live records, newest first. */
export function newestRecords<C extends Collection>(
  sql: Sql,
  collection: C,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<RecordOf<C>[]> {
  const page = 'deleted = 0 order by date desc, instant desc, rowid desc limit ? offset ?';
  return select(sql, collection, page, limit, offset);
}

/** Tombstones included. */
export function storedRecords<C extends Collection>(
  sql: Sql,
  collection: C,
  ids: readonly string[],
): Promise<RecordOf<C>[]> {
  return select(sql, collection, 'id in (select value from json_each(?))', JSON.stringify(ids));
}

export async function recordById<C extends Collection>(
  sql: Sql,
  collection: C,
  id: string,
): Promise<RecordOf<C> | null> {
  const [record] = await select(sql, collection, 'id = ? and deleted = 0', id);
  return record ?? null;
}

/** Each habit's earliest live entry. An entry's id is `habitId:date`, so ids sort by date. */
export function firstHabitEntries(
  sql: Sql,
  habitIds: readonly string[],
): Promise<RecordOf<'habitEntries'>[]> {
  const firstId = `select entry.id from records as entry
    where entry.collection = 'habitEntries' and entry.deleted = 0
      and entry.id > habit.value || ':' and entry.id < habit.value || ';'
    order by entry.id limit 1`;
  return select(
    sql,
    'habitEntries',
    `id in (select (${firstId}) from json_each(?) as habit)`,
    JSON.stringify(habitIds),
  );
}

export async function readSettings(sql: Sql): Promise<Settings> {
  return settingsFrom(await recordsIn(sql, 'settings'));
}
