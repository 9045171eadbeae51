import {
  addDays,
  dayNumber,
  daysBetween,
  lastDays,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import { z } from 'zod';

export const ANSWER_DAYS = 30;

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** A date, `today`, or a weekday for the latest such day. */
const daySchema = z
  .string()
  .refine((day) => ['today', ...WEEKDAYS].includes(day) || z.iso.date().safeParse(day).success);

/** Dates as a question names them. A model never has to count days. */
export const periodSchema = z.union([
  z.strictObject({ days: z.int().min(1).max(9999), endsDaysAgo: z.int().min(0).max(9999) }),
  z.strictObject({ from: daySchema, to: daySchema }),
]);
export type Period = z.infer<typeof periodSchema>;

export function recent(days: number, endsDaysAgo = 0): Period {
  return { days, endsDaysAgo };
}

/** Monday is 0. */
export function weekdayIndex(date: LocalDate): number {
  return (dayNumber(date) + 3) % 7;
}

function resolveDay(day: string, notAfter: LocalDate): LocalDate {
  if (day === 'today') return notAfter;
  const weekday = (WEEKDAYS as readonly string[]).indexOf(day);
  return weekday < 0 ? day : addDays(notAfter, -((weekdayIndex(notAfter) - weekday + 7) % 7));
}

/** No period means all 30 days. One that has begun but not ended stops at today. */
export function resolvePeriod(period: Period | null, today: LocalDate): DateRange {
  if (!period) return lastDays(ANSWER_DAYS, today);
  if ('days' in period) return lastDays(period.days, addDays(today, -period.endsDaysAgo));
  const end = resolveDay(period.to, today);
  const to = end > today ? today : end;
  return { from: resolveDay(period.from, to), to };
}

export function isAnswerable({ from, to }: DateRange, today: LocalDate): boolean {
  return from <= to && daysBetween(from, today) < ANSWER_DAYS;
}

export function dayCount({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}

/** As many dates, just before. */
export function rangeBefore(range: DateRange): DateRange {
  return lastDays(dayCount(range), addDays(range.from, -1));
}

/** The later half of `range`, rounded down to whole dates and at least one date long. */
export function getSecondHalf(range: DateRange): DateRange {
  return lastDays(Math.max(1, Math.floor(dayCount(range) / 2)), range.to);
}

/** The days that led into the nights of these dates. */
export function evesOf({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to: addDays(to, -1) };
}

/** Less than a week is not scaled up to one. */
export function perWeek(total: number, range: DateRange): number {
  return total / Math.max(1, dayCount(range) / WEEKDAYS.length);
}
