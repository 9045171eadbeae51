import type { Changes } from '@dawnline/core/records/collections';
import { outdatedRanges, SUMMARY_SETTINGS } from '@dawnline/core/summaries/reach';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { dailySummaries } from './tables/summary-tables';

/** The summaries to derive again, given records as they were before and after a write. */
export async function rangesOutdatedBy(
  tx: Executor,
  userId: string,
  touched: readonly Changes[],
): Promise<DateRange[]> {
  const datesOf = (records: { date: LocalDate }[] = []): LocalDate[] =>
    records.map(({ date }) => date);
  const health = touched.flatMap(({ sleep, vitals, workouts }) =>
    [sleep, vitals, workouts].flatMap(datesOf),
  );
  const meals = touched.flatMap((changes) => datesOf(changes.meals));
  const outdatesAll = touched
    .flatMap(({ settings = [] }) => settings)
    .some(({ id }) => SUMMARY_SETTINGS.some((name) => name === id));
  const summarized = outdatesAll
    ? await tx
        .select({ date: dailySummaries.date })
        .from(dailySummaries)
        .where(eq(dailySummaries.userId, userId))
    : [];
  return outdatedRanges({ health: health.concat(datesOf(summarized)), meals });
}
