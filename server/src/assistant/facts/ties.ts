import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import type { Point } from '../data/readings';
import { dateText } from '../wording/dates';
import { counted, listed } from '../wording/figures';

const MAX_LISTED_DATES = 5;

/** Names the dates of `tiedPoints` that an answer showing only `shownPoints` would omit. */
export function describeTies(tiedPoints: Point[], shownPoints: Point[]): string[] {
  const otherDates = difference(
    uniq(tiedPoints.map(({ date }) => date)),
    shownPoints.map(({ date }) => date),
  );
  if (otherDates.length === 0) return [];
  const datesText =
    otherDates.length > MAX_LISTED_DATES
      ? counted(otherDates.length, 'other day')
      : listed(otherDates.map(dateText));
  return [`It was the same on ${datesText}.`];
}
