import { addDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** The first day of the month that lies `months` after this date's. */
export function monthStart(date: LocalDate, months = 0): LocalDate {
  return formatISO(addMonths(startOfMonth(parseISO(date)), months), { representation: 'date' });
}

export function monthOf(date: LocalDate): DateRange {
  return { from: monthStart(date), to: addDays(monthStart(date, 1), -1) };
}

/** `firstWeekday` counts from Sunday as 0. */
export function weekOf(date: LocalDate, firstWeekday: number): DateRange {
  const from = addDays(date, -((parseISO(date).getDay() - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}
