import { addDays, lastDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import type { Point } from '../data/readings';
import type { Measured } from '../data/select';
import { onlyDay } from '../data/user-data';
import { WEEKDAYS, dayCount, weekdayIndex } from '../period';
import type { GroupBy } from '../plan';
import { during } from '../wording/dates';
import { activityName } from '../wording/phrases';

export interface Group {
  /** The text that follows the group's value: "on Mondays", "for runs". */
  label: string;
  measured: Measured;
}

type GroupKey = Omit<Point, 'value'>;

/** Whole seven-day blocks, counted back from the end of `range`. */
function splitIntoWeeks(range: DateRange): DateRange[] {
  const weekCount = Math.floor(dayCount(range) / WEEKDAYS.length);
  if (weekCount === 0) return [range];
  return times(weekCount, (index) =>
    lastDays(WEEKDAYS.length, addDays(range.to, -index * WEEKDAYS.length)),
  );
}

/** Undefined for a date before the first whole week. */
function getLabel(
  groupBy: GroupBy,
  { date, activity, meal }: GroupKey,
  range: DateRange,
): string | undefined {
  switch (groupBy) {
    case 'day':
      return during(onlyDay(date));
    case 'weekday':
      return `on ${upperFirst(WEEKDAYS[weekdayIndex(date)])}s`;
    case 'week': {
      const week = splitIntoWeeks(range).find(({ from }) => from <= date);
      return week && during(week);
    }
    case 'sport':
      return `for ${activityName(activity ?? null)}s`;
    case 'meal':
      return meal === 'snack' ? 'for snacks' : `for ${meal}`;
  }
}

/**
 * Partitions `measured` into groups, in order of first occurrence or of weekday. A group without
 * points is kept only if it has one of `zeroDates`.
 */
export function splitIntoGroups(
  measured: Measured,
  groupBy: GroupBy,
  zeroDates: LocalDate[],
): Group[] {
  const { range, points, workouts } = measured;
  const keys: GroupKey[] = [...points, ...zeroDates.map((date) => ({ date }))];
  const ordered = sortBy(keys, ({ date }) => (groupBy === 'weekday' ? weekdayIndex(date) : date));
  const labels = uniq(ordered.flatMap((key) => getLabel(groupBy, key, range) ?? []));
  return labels.map((label) => {
    const isMember = (key: GroupKey): boolean => getLabel(groupBy, key, range) === label;
    const members = {
      points: points.filter(isMember),
      workouts: workouts.filter(({ date, type }) => isMember({ date, activity: type })),
    };
    return { label, measured: { ...measured, ...members } };
  });
}
