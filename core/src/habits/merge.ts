import type { Envelope } from '../records/fields';
import { habitEntryId, type Habit, type HabitEntry } from '../records/habit';
import { supersedes } from '../sync/last-write';
import { SERVER_WRITER } from '../sync/ownership';
import { settleNames } from './settle-names';

export interface HabitRecords {
  habits: Habit[];
  habitEntries: HabitEntry[];
}

function latestById<T extends Envelope>(records: readonly T[]): Map<string, T> {
  const latest = new Map<string, T>();
  for (const record of records) {
    const held = latest.get(record.id);
    if (!held || supersedes(record, held)) latest.set(record.id, record);
  }
  return latest;
}

/** Stamped just past the record, not with the time, so that an edit still on its way can win. */
function amended<T extends Envelope>(record: T, change: Partial<T>): T {
  return { ...record, ...change, updatedAt: record.updatedAt + 1, updatedBy: SERVER_WRITER };
}

function survivorId(id: string, habits: ReadonlyMap<string, Habit>): string {
  const next = habits.get(id)?.mergedInto;
  return next ? survivorId(next, habits) : id;
}

function habitsAfter(stored: readonly Habit[], pushed: readonly Habit[]): Map<string, Habit> {
  const before = latestById(stored);
  const habits = latestById([...stored, ...pushed]);

  for (const edit of pushed.filter((habit) => habits.get(habit.id) === habit)) {
    const merged = before.get(edit.id);
    if (!merged?.mergedInto) {
      // Only the server merges, which keeps chains of merges free of loops.
      if (edit.mergedInto) habits.set(edit.id, amended(edit, { mergedInto: null }));
      continue;
    }
    // The device has not heard of the merge, and means the survivor.
    habits.set(edit.id, amended(edit, { deleted: true, mergedInto: merged.mergedInto }));
    const survivor = habits.get(survivorId(edit.id, before));
    if (!survivor || !supersedes(edit, survivor)) continue;
    const change = {
      name: edit.name === merged.name ? survivor.name : edit.name,
      archived: edit.archived === merged.archived ? survivor.archived : edit.archived,
      mergedInto: null,
    };
    habits.set(survivor.id, amended({ ...survivor, updatedAt: edit.updatedAt }, change));
  }

  for (const [habit, ruling] of settleNames([...habits.values()])) {
    habits.set(habit.id, amended(habit, ruling));
  }
  return habits;
}

/** The habits whose stored entries `mergeHabits` needs for this push. Nearly always none. */
export function habitsInMerge(storedHabits: readonly Habit[], pushed: HabitRecords): string[] {
  const before = latestById(storedHabits);
  const habits = habitsAfter(storedHabits, pushed.habits);
  const mayHoldEntries = [
    ...[...habits.keys()].filter((id) => !before.get(id)?.mergedInto),
    ...pushed.habitEntries.map((entry) => entry.habitId),
  ];
  const merged = mayHoldEntries.filter((id) => habits.get(id)?.mergedInto);
  return [...new Set(merged.flatMap((id) => [id, survivorId(id, habits)]))];
}

/**
 * The records to store on top of a push so that active names stay unique and no entry is left on a
 * merged habit. Each supersedes both its stored and its pushed version.
 */
export function mergeHabits(stored: HabitRecords, pushed: HabitRecords): HabitRecords {
  const before = latestById(stored.habits);
  const habits = habitsAfter(stored.habits, pushed.habits);
  const entries = latestById([
    ...stored.habitEntries.filter((entry) => !before.get(entry.habitId)?.mergedInto),
    ...pushed.habitEntries,
  ]);
  const stranded = [...entries.values()].filter((entry) => habits.get(entry.habitId)?.mergedInto);

  // A moved entry keeps its stamp, so the last edit of a day wins whichever habit it was made on.
  const moved = stranded.map((entry) => {
    const habitId = survivorId(entry.habitId, habits);
    return { ...entry, habitId, id: habitEntryId(habitId, entry.date) };
  });
  const winners = latestById([...entries.values(), ...moved]);
  const written = latestById([...stored.habitEntries, ...pushed.habitEntries]);
  const unchanged = new Set([...stored.habits, ...pushed.habits]);

  return {
    habits: [...habits.values()].filter((habit) => !unchanged.has(habit)),
    habitEntries: [
      ...stranded.map((entry) => amended(written.get(entry.id) ?? entry, { deleted: true })),
      ...moved.filter((entry) => winners.get(entry.id) === entry),
    ],
  };
}
