import unionBy from 'lodash/unionBy.js';
import type { Changes } from '../records/collections';
import type { Habit, HabitEntry } from '../records/habit';
import type { SettledPush } from '../sync/settle-push';
import { habitsInMerge, mergeHabits, type HabitRecords } from './merge';

/** A user's rows as they were before the push, tombstones included. */
interface StoredHabits {
  habits: () => Habit[] | Promise<Habit[]>;
  entriesOf: (habitIds: string[]) => HabitEntry[] | Promise<HabitEntry[]>;
}

function overlaid(changes: Changes, { habits, habitEntries }: HabitRecords): Changes {
  return {
    ...changes,
    ...(habits.length > 0 && { habits: unionBy(habits, changes.habits, 'id') }),
    ...(habitEntries.length > 0 && {
      habitEntries: unionBy(habitEntries, changes.habitEntries, 'id'),
    }),
  };
}

/** Adds whatever merging changes to the push's writes, and to the corrections sent back. */
export async function withHabitsMerged(
  push: SettledPush,
  stored: StoredHabits,
): Promise<SettledPush> {
  const pushed = { habits: push.writes.habits ?? [], habitEntries: push.writes.habitEntries ?? [] };
  if (pushed.habits.length + pushed.habitEntries.length === 0) return push;

  const habits = await stored.habits();
  const ids = habitsInMerge(habits, pushed);
  const habitEntries = ids.length > 0 ? await stored.entriesOf(ids) : [];
  const merged = mergeHabits({ habits, habitEntries }, pushed);
  return {
    ...push,
    writes: overlaid(push.writes, merged),
    corrections: overlaid(push.corrections, merged),
  };
}
