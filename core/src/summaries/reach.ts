import { NIGHT_MARGIN_DAYS } from '../sleep/nights';
import { addDays, mergeRanges, type DateRange, type LocalDate } from '../time/days';
import { BASELINE_DAYS } from '../vitals/baseline';

/** The collections that summaries are derived from. */
export const SUMMARY_COLLECTIONS = ['sleep', 'vitals', 'workouts', 'meals'] as const;

/** A change to one of these settings outdates every summary. */
export const SUMMARY_SETTINGS = ['maxHr', 'preferredSource'] as const;

const REACH_DAYS = BASELINE_DAYS + NIGHT_MARGIN_DAYS;

/** The dates whose records decide the summaries of a range. */
export function inputRange({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -REACH_DAYS), to: addDays(to, NIGHT_MARGIN_DAYS) };
}

/** The dates that changed records had, before and after the change. */
export interface TouchedDates {
  /** Of sleep, vitals and workouts. */
  health: Iterable<LocalDate>;
  meals: Iterable<LocalDate>;
}

/** The summaries to derive again after a change. The cost does not grow with stored history. */
export function outdatedRanges({ health, meals }: TouchedDates): DateRange[] {
  const days = (dates: Iterable<LocalDate>): DateRange[] =>
    mergeRanges([...new Set(dates)].map((date) => ({ from: date, to: date })));
  const reached = days(health).map(({ from, to }) => ({
    from: addDays(from, -NIGHT_MARGIN_DAYS),
    to: addDays(to, REACH_DAYS),
  }));
  return mergeRanges([...reached, ...days(meals)]);
}
