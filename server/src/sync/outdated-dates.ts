import type { Changes } from '@dawnline/core/records/collections';
import { inputRange, outdatedRanges, SUMMARY_SETTINGS } from '@dawnline/core/summaries/reach';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { dailySummaries } from './tables/summary-tables';

/** Ranges that rest on the same records become one, so that no record is read twice. */
function joinNeighbours(ranges: readonly DateRange[]): DateRange[] {
  const joined: DateRange[] = [];
  for (const range of ranges) {
    const last = joined.at(-1);
    if (last && inputRange(range).from <= inputRange(last).to) last.to = range.to;
    else joined.push({ ...range });
  }
  return joined;
}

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
  return joinNeighbours(outdatedRanges({ health: health.concat(datesOf(summarized)), meals }));
}
