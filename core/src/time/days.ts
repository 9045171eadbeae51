/** A calendar date, `YYYY-MM-DD`. These sort as text and belong to no time zone. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): LocalDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

export function daysBetween(earlier: LocalDate, later: LocalDate): number {
  return dayNumber(later) - dayNumber(earlier);
}

/** `count` dates ending on `today`. */
export function lastDays(count: number, today: LocalDate): DateRange {
  return { from: addDays(today, 1 - count), to: today };
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, i) => dateOfDayNumber(first + i));
}

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** The fewest ranges that cover the same dates, oldest first. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const range of [...ranges].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const previous = merged.at(-1);
    if (!previous || daysBetween(previous.to, range.from) > 1) merged.push({ ...range });
    else if (range.to > previous.to) previous.to = range.to;
  }
  return merged;
}
