import type { Collection } from '@dawnline/core/records/collections';
import { VITAL_METRICS } from '@dawnline/core/records/vital';
import {
  SUMMARY_COLLECTIONS,
  SUMMARY_SETTINGS,
  outdatedRanges,
} from '@dawnline/core/summaries/reach';
import type { SyncedRecord } from '@dawnline/core/sync/changes';
import { isInRange, type LocalDate } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { Sql } from '../database/database';
import type { RecordedMetric } from './history-queries';
import { dropAllSummaries, dropSummaries, readCachedInputRange } from './summary-cache';

/** SQL inside a transaction, which names what it changed so that readers hear of it on commit. */
export interface Writer extends Sql {
  /** A topic is a collection, or the name that another table's readers listen for. */
  touch: (topic: string) => void;
}

function metricOf(record: SyncedRecord): RecordedMetric | null {
  if (record.deleted) return null;
  if ('asleepMin' in record) return 'sleep';
  if ('durationMin' in record) return 'workouts';
  return 'recordedAt' in record && record.value > 0 ? VITAL_METRICS[record.type] : null;
}

function instantOf(record: SyncedRecord): Instant | null {
  if ('asleepMin' in record) return record.end;
  if ('durationMin' in record) return record.start;
  if ('recordedAt' in record) return record.recordedAt;
  if ('eatenAt' in record) return record.eatenAt;
  return 'createdAt' in record ? record.createdAt : null;
}

function dateOf(record: SyncedRecord): LocalDate | null {
  return 'date' in record ? record.date : null;
}

/** Call before the rows change, since a record that moves outdates its old date too. */
async function invalidateSummaries(
  sql: Sql,
  collection: Collection,
  records: readonly SyncedRecord[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  if (collection === 'settings' && SUMMARY_SETTINGS.some((key) => ids.includes(key))) {
    await dropAllSummaries(sql);
  }
  if (!SUMMARY_COLLECTIONS.some((name) => name === collection)) return;
  const cachedInputRange = await readCachedInputRange(sql);
  if (!cachedInputRange) return;
  // EXISTS runs once. It skips the lookup of each id until a first sync reaches the cached dates.
  const before = await sql.all<{ date: LocalDate }>(
    `select distinct date from json_each(?) cross join records
     on collection = ? and records.id = value
     where exists (
       select 1 from records where collection = ? and deleted = 0 and date between ? and ?)`,
    JSON.stringify(ids),
    collection,
    collection,
    cachedInputRange.from,
    cachedInputRange.to,
  );
  const dates = [...before.map(({ date }) => date), ...records.map(dateOf)]
    .filter((date) => date !== null)
    .filter((date) => isInRange(date, cachedInputRange));
  const touched =
    collection === 'meals' ? { health: [], meals: dates } : { health: dates, meals: [] };
  await dropSummaries(sql, outdatedRanges(touched));
}

/** Stores stamped records as they are, in one statement. */
export async function putRecords(
  writer: Writer,
  collection: Collection,
  records: readonly SyncedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await invalidateSummaries(writer, collection, records);
  const columns = records.map((record) => [
    record.id,
    dateOf(record),
    instantOf(record),
    'source' in record ? record.source : null,
    metricOf(record),
    record.deleted,
  ]);
  // Columns and bodies are joined by array index, because each `->>` on a body would parse it again.
  await writer.run(
    `with columns as materialized (select key, value as fields from json_each(?))
     insert or replace into records
     select ?, fields ->> 0, fields ->> 1, fields ->> 2, fields ->> 3, fields ->> 4, fields ->> 5,
       body.value
     from json_each(?) as body cross join columns using (key)`,
    JSON.stringify(columns),
    collection,
    JSON.stringify(records),
  );
  writer.touch(collection);
}

/** Removes this device's copy and leaves no tombstone. */
export async function forgetRecord(
  writer: Writer,
  collection: Collection,
  record: SyncedRecord,
): Promise<void> {
  await invalidateSummaries(writer, collection, [record]);
  await writer.run('delete from records where collection = ? and id = ?', collection, record.id);
  writer.touch(collection);
}
