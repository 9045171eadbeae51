import type { Collection, RecordOf } from '@dawnline/core/records/collections';
import { settingsFrom, type Settings } from '@dawnline/core/records/settings';
import type { DateRange } from '@dawnline/core/time/days';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { selectRecords } from './record-sql';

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

/** Tombstones included. */
export function readRecordsById<C extends Collection>(
  executor: Executor,
  userId: string,
  collection: C,
  ids: readonly string[],
): Promise<RecordOf<C>[]> {
  return readRecordsWhere(executor, userId, collection, sql`id = any(${sql.param(ids)})`);
}

export async function readUserSettings(executor: Executor, userId: string): Promise<Settings> {
  return settingsFrom(await readRecords(executor, userId, 'settings'));
}
