import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import type { DateRange } from '@dawnline/core/time/days';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { weekOf } from '@/ui/pickers/calendar-month';

export interface WeekItem {
  kind: 'week';
  id: string;
  range: DateRange;
  /** Null while part of the week may still be unread. */
  totals: { count: number; load: number } | null;
}

export type ListItem = WeekItem | { kind: 'workout'; id: string; workout: MergedWorkout };

/** Newest first, each calendar week under its heading. */
export function byWeek(
  workouts: readonly MergedWorkout[],
  { firstWeekday, hasOlder }: { firstWeekday: number; hasOlder: boolean },
): ListItem[] {
  const newestFirst = orderBy(workouts, ['date', 'start'], ['desc', 'desc']);
  const weeks = Object.entries(groupBy(newestFirst, ({ date }) => weekOf(date, firstWeekday).from));
  return weeks.flatMap(([from, ofWeek], index): ListItem[] => {
    const isCut = hasOlder && index === weeks.length - 1;
    const totals = isCut ? null : { count: ofWeek.length, load: sumBy(ofWeek, 'load') };
    return [
      { kind: 'week', id: from, range: weekOf(from, firstWeekday), totals },
      ...ofWeek.map((workout): ListItem => ({ kind: 'workout', id: workout.id, workout })),
    ];
  });
}
