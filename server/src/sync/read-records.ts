import {
  COLLECTIONS,
  type Changes,
  type Collection,
  type RecordOf,
} from '@dawnline/core/records/collections';
import { settingsFrom, type Settings } from '@dawnline/core/records/settings';
import type { DateRange } from '@dawnline/core/time/days';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { selectRecords, selectRecordsJson } from './record-sql';

/** A condition on the table of each collection to read. */
export type RecordFilters = Partial<Record<Collection, SQL>>;

/** Reads several collections in one statement, and returns them as serialized `Changes`. */
export async function readCollectionsJson(
  executor: Executor,
  userId: string,
  filters: RecordFilters,
): Promise<string> {
  const selects = COLLECTIONS.flatMap((collection) => {
    const filter = filters[collection];
    return filter ? selectRecordsJson(userId, collection, filter) : [];
  });
  if (selects.length === 0) return '{}';
  const { rows } = await executor.execute<{ collection: Collection; json: string }>(
    sql.join(selects, sql` union all `),
  );
  return `{${rows.map(({ collection, json }) => `"${collection}":${json}`).join()}}`;
}

/** Reads several collections in one statement. A collection with no match is omitted. */
export async function readCollections(
  executor: Executor,
  userId: string,
  filters: RecordFilters,
): Promise<Changes> {
  return JSON.parse(await readCollectionsJson(executor, userId, filters)) as Changes;
}

/** A user's records that meet a condition on the collection's table, tombstones included. */
export async function readRecordsWhere<C extends Collection>(
  executor: Executor,
  userId: string,
  collection: C,
  where: SQL,
): Promise<RecordOf<C>[]> {
  const { rows } = await executor.execute(selectRecords(userId, collection, where));
  return rows as RecordOf<C>[];
}

/** Live records, in no order. A range needs a collection whose records have a `date`. */
export function readRecords<C extends Collection>(
  executor: Executor,
  userId: string,
  collection: C,
  range?: DateRange,
): Promise<RecordOf<C>[]> {
  const inRange = range ? sql`date between ${range.from} and ${range.to}` : sql`true`;
  return readRecordsWhere(executor, userId, collection, sql`not deleted and ${inRange}`);
}

export function matchIds(ids: readonly string[]): SQL {
  return sql`id = any(${sql.param(ids)})`;
}

/** Tombstones included. */
export function readRecordsById<C extends Collection>(
  executor: Executor,
  userId: string,
  collection: C,
  ids: readonly string[],
): Promise<RecordOf<C>[]> {
  return readRecordsWhere(executor, userId, collection, matchIds(ids));
}

export async function readUserSettings(executor: Executor, userId: string): Promise<Settings> {
  return settingsFrom(await readRecords(executor, userId, 'settings'));
}
