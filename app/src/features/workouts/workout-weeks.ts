import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import { addDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import type { Sql } from '@/data/database/database';
import { historyStart, lastDateBefore } from '@/data/store/history-queries';
import { weekOf } from '@/ui/pickers/calendar-month';
import { workoutsIn } from './training';

/** A page holds this many copies, and the rest of its oldest week. */
const PAGE_COPIES = 100;

export interface WeekItem {
  kind: 'week';
  id: string;
  range: DateRange;
  totals: { count: number; load: number };
}

export type ListItem = WeekItem | { kind: 'workout'; id: string; workout: MergedWorkout };

export interface WeeksPage {
  items: ListItem[];
  /** The date before which the next page begins. Null on the last. */
  next: LocalDate | null;
}

/** Newest first, each calendar week under its heading. */
function byWeek(workouts: readonly MergedWorkout[], firstWeekday: number): ListItem[] {
  const newestFirst = orderBy(workouts, ['date', 'start'], ['desc', 'desc']);
  const weeks = Object.entries(groupBy(newestFirst, ({ date }) => weekOf(date, firstWeekday).from));
  return weeks.flatMap(([from, ofWeek]): ListItem[] => {
    const totals = { count: ofWeek.length, load: sumBy(ofWeek, 'load') };
    return [
      { kind: 'week', id: from, range: weekOf(from, firstWeekday), totals },
      ...ofWeek.map((workout): ListItem => ({ kind: 'workout', id: workout.id, workout })),
    ];
  });
}

/** Whole weeks before a date, so that no later page changes a total or a row of this one. */
export async function readWeeksBefore(
  sql: Sql,
  before: LocalDate,
  firstWeekday: number,
): Promise<WeeksPage> {
  const edge = await lastDateBefore(sql, 'workouts', before, PAGE_COPIES);
  const next = edge && weekOf(edge, firstWeekday).from;
  const from = next ?? (await historyStart(sql, ['workouts'])) ?? before;
  const workouts = await workoutsIn(sql, { from, to: addDays(before, -1) });
  return { items: byWeek(workouts, firstWeekday), next };
}
