import { DAY_MS, addDays, type DateRange } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';

const MARGIN_DAYS = 2;

/** Providers filter by their own idea of a day, so a request reaches past both ends. */
export function withMargin({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -MARGIN_DAYS), to: addDays(to, MARGIN_DAYS) };
}

/** From the first date's UTC midnight to the end of the last. */
export function utcSpan({ from, to }: DateRange): Span {
  return { start: Date.parse(from), end: Date.parse(to) + DAY_MS };
}
