import type { DateRange, LocalDate } from '@dawnline/core/time/days';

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
