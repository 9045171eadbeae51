import {
  emptySummary,
  isEmptySummary,
  type DailySummary,
} from '@dawnline/core/summaries/daily-summary';
import { datesIn, type DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import partition from 'lodash/partition.js';
import type { Executor } from '../db/database';
import { dailySummaries } from './tables/summary-tables';

/** One for every date of the range, oldest first. */
export async function readSummaries(
  executor: Executor,
  userId: string,
  range: DateRange,
  now: Instant,
): Promise<DailySummary[]> {
  const rows = await executor
    .select()
    .from(dailySummaries)
    .where(
      and(eq(dailySummaries.userId, userId), between(dailySummaries.date, range.from, range.to)),
    );
  const stored = new Map(rows.map(({ date, summary }) => [date, summary]));
  return datesIn(range).map((date) => stored.get(date) ?? emptySummary(date, now));
}

/** One statement that stores the summaries, and drops the rows of the empty ones. */
export function upsertSummaries(userId: string, summaries: DailySummary[]): SQL {
  const [empty, filled] = partition(summaries, isEmptySummary);
  const datesOf = (list: DailySummary[]): SQL =>
    sql`${sql.param(list.map(({ date }) => date))}::date[]`;
  return sql`
    with emptied as (
      delete from ${dailySummaries} where user_id = ${userId} and date = any(${datesOf(empty)})
    )
    insert into ${dailySummaries} (user_id, date, summary)
    select ${userId}, * from rows from (
      unnest(${datesOf(filled)}),
      json_array_elements(${JSON.stringify(filled)})
    )
    on conflict (user_id, date) do update set summary = excluded.summary`;
}
