import { addDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { isNightMetric, type Metric } from '../plan';

export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "3 Jan" */
export function dateText(date: LocalDate): string {
  return `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]?.slice(0, 3)}`;
}

/** "1–7 Jan" or "28 Dec–3 Jan" */
export function rangeText({ from, to }: DateRange): string {
  if (from === to) return dateText(to);
  const start = from.slice(0, 7) === to.slice(0, 7) ? Number(from.slice(8)) : dateText(from);
  return `${start}–${dateText(to)}`;
}

/** "on 3 Jan" or "over 1–7 Jan" */
export function during(range: DateRange): string {
  return `${range.from === range.to ? 'on' : 'over'} ${rangeText(range)}`;
}

const READ_BY_MORNING: (Metric | null)[] = ['recovery', 'rhr', 'wakeTime'];

/** As `during`, but "last night, 3 Jan" where it is. The date stays, since answers are read again later. */
export function whenText(range: DateRange, today: LocalDate, metric: Metric | null = null): string {
  const isOfNight = isNightMetric(metric) && !READ_BY_MORNING.includes(metric);
  if (range.from === today) return `${isOfNight ? 'last night' : 'today'}, ${dateText(today)}`;
  const isYesterday = range.from === range.to && range.to === addDays(today, -1);
  return isYesterday && !isOfNight ? `yesterday, ${dateText(range.to)}` : during(range);
}
