import {
  emptySummary,
  isEmptySummary,
  type DailySummary,
} from '@dawnline/core/summaries/daily-summary';
import { deriveSummaries, type SummaryRecords } from '@dawnline/core/summaries/derive';
import { inputRange } from '@dawnline/core/summaries/reach';
import { datesIn, type DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { readRecords, readUserSettings } from './read-records';
import { dailySummaries } from './tables/summary-tables';

function within(userId: string, { from, to }: DateRange): SQL | undefined {
  return and(eq(dailySummaries.userId, userId), between(dailySummaries.date, from, to));
}

/** One for every date of the range, oldest first. */
export async function readSummaries(
  executor: Executor,
  userId: string,
  range: DateRange,
  now: Instant,
): Promise<DailySummary[]> {
  const rows = await executor.select().from(dailySummaries).where(within(userId, range));
  const stored = new Map(rows.map(({ date, summary }) => [date, summary]));
  return datesIn(range).map((date) => stored.get(date) ?? emptySummary(date, now));
}

/** What `deriveSummaries` needs for this range. */
export async function readSummaryRecords(
  executor: Executor,
  userId: string,
  range: DateRange,
): Promise<Required<SummaryRecords>> {
  const reach = inputRange(range);
  return {
    sleep: await readRecords(executor, userId, 'sleep', reach),
    vitals: await readRecords(executor, userId, 'vitals', reach),
    workouts: await readRecords(executor, userId, 'workouts', reach),
    meals: await readRecords(executor, userId, 'meals', range),
  };
}

/** Needs the user's lock. */
export async function renewSummaries(
  tx: Executor,
  userId: string,
  ranges: readonly DateRange[],
  now: Instant,
): Promise<void> {
  if (ranges.length === 0) return;
  const settings = await readUserSettings(tx, userId);
  for (const range of ranges) {
    const records = await readSummaryRecords(tx, userId, range);
    const summaries = deriveSummaries(records, { range, settings, now }).filter(
      (summary) => !isEmptySummary(summary),
    );
    await tx.delete(dailySummaries).where(within(userId, range));
    await tx.execute(sql`
      insert into ${dailySummaries} (user_id, date, summary)
      select ${userId}, * from rows from (
        unnest(${sql.param(summaries.map(({ date }) => date))}::date[]),
        json_array_elements(${JSON.stringify(summaries)})
      )`);
  }
}
