import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { inputRange } from '@dawnline/core/summaries/reach';
import { datesIn, type DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import noop from 'lodash/noop.js';
import type { Sql } from '../database/database';
import { readSettings, recordsIn } from './record-queries';

async function derive(sql: Sql, range: DateRange, now: Instant): Promise<DailySummary[]> {
  const input = inputRange(range);
  const records = {
    sleep: await recordsIn(sql, 'sleep', input),
    vitals: await recordsIn(sql, 'vitals', input),
    workouts: await recordsIn(sql, 'workouts', input),
    meals: await recordsIn(sql, 'meals', range),
  };
  const summaries = deriveSummaries(records, { range, settings: await readSettings(sql), now });
  await sql
    .run(
      "insert or replace into summaries select value ->> 'date', value from json_each(?)",
      JSON.stringify(summaries),
    )
    // A full disk must not hide figures that are already worked out.
    .catch(noop);
  return summaries;
}

/** One summary for every date of the range, oldest first. */
export async function summariesIn(
  sql: Sql,
  range: DateRange,
  now: Instant,
): Promise<DailySummary[]> {
  const rows = await sql.all<{ body: string }>(
    'select body from summaries where date between ? and ? order by date',
    range.from,
    range.to,
  );
  const cached = rows.map(({ body }) => JSON.parse(body) as DailySummary);
  const cachedDates = new Set(cached.map(({ date }) => date));
  const missing = datesIn(range).filter((date) => !cachedDates.has(date));
  const [from, to] = [missing[0], missing.at(-1)];
  if (!from || !to) return cached;
  return [
    ...cached.filter(({ date }) => date < from),
    ...(await derive(sql, { from, to }, now)),
    ...cached.filter(({ date }) => date > to),
  ];
}

/** The dates of all records that a cached summary can depend on. Null if the cache is empty. */
export async function readCachedInputRange(sql: Sql): Promise<DateRange | null> {
  const [cached] = await sql.all<DateRange>(
    `select (select min(date) from summaries) as "from", (select max(date) from summaries) as "to"
     where "from" is not null`,
  );
  return cached ? inputRange(cached) : null;
}

export async function dropSummaries(sql: Sql, ranges: readonly DateRange[]): Promise<void> {
  if (ranges.length === 0) return;
  await sql.run(
    `delete from summaries where date in (
       select date from json_each(?) cross join summaries
       on date between value ->> 'from' and value ->> 'to')`,
    JSON.stringify(ranges),
  );
}

export async function dropAllSummaries(sql: Sql): Promise<void> {
  await sql.run('delete from summaries');
}
