import type { Collection } from '@dawnline/core/records/collections';
import {
  DEVICE_PROVIDERS,
  sourceMetricSchema,
  type Provider,
  type SourceMetric,
} from '@dawnline/core/sources/providers';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { Sql } from '../database/database';

/** The first date with a live record in any of these collections. */
export async function historyStart(
  sql: Sql,
  collections: readonly Collection[],
): Promise<LocalDate | null> {
  const [row] = await sql.all<{ date: LocalDate | null }>(
    `select min((select min(date) from records where collection = value and deleted = 0)) as date
     from json_each(?)`,
    JSON.stringify(collections),
  );
  return row?.date ?? null;
}

/** The date of the collection's latest live record before this date, or of the `nth` latest. */
export async function lastDateBefore(
  sql: Sql,
  collection: Collection,
  date: LocalDate,
  nth = 1,
): Promise<LocalDate | null> {
  const [row] = await sql.all<{ date: LocalDate | null }>(
    `select date from records where collection = ? and deleted = 0 and date < ?
     order by date desc limit 1 offset ?`,
    collection,
    date,
    nth - 1,
  );
  return row?.date ?? null;
}

export type RecordedMetric = Exclude<SourceMetric, 'sleepStages'>;

/** The metrics that have ever had a value. */
export async function recordedMetrics(sql: Sql): Promise<RecordedMetric[]> {
  const rows = await sql.all<{ value: RecordedMetric }>(
    'select value from json_each(?) where exists (select 1 from records where metric = value)',
    JSON.stringify(sourceMetricSchema.options),
  );
  return rows.map(({ value }) => value);
}

export interface SourceCount {
  metric: RecordedMetric;
  records: number;
  days: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Null where the source gives only dates. */
  lastAt: Instant | null;
}

/** What one source has supplied, by metric. The watch's records come through the health store. */
export function sourceCounts(sql: Sql, source: Provider, idPrefix = ''): Promise<SourceCount[]> {
  return sql.all(
    `select metric, count(*) as records, count(distinct date) as days,
       min(date) as firstDate, max(date) as lastDate, max(instant) as lastAt
     from records
     where metric in (select value from json_each(?)) and metric is not null
       and source in (select value from json_each(?)) and id glob ?
     group by metric`,
    JSON.stringify(sourceMetricSchema.options),
    JSON.stringify(source === 'healthStore' ? DEVICE_PROVIDERS : [source]),
    `${idPrefix}*`,
  );
}
