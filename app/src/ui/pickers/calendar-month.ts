import { addDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';

/** The first day of the month that lies `months` after this date's. */
export function monthStart(date: LocalDate, months = 0): LocalDate {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + months, 1);
  return start.toISOString().slice(0, 10);
}

export function monthOf(date: LocalDate): DateRange {
  return { from: monthStart(date), to: addDays(monthStart(date, 1), -1) };
}

/** `firstWeekday` counts from Sunday as 0. */
export function weekOf(date: LocalDate, firstWeekday: number): DateRange {
  const from = addDays(date, -((new Date(date).getUTCDay() - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}
