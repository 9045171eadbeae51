import { habitEntryId, type Habit, type HabitEntry } from '@dawnline/core/records/habit';
import type { Meal } from '@dawnline/core/records/meal';

export const LOGGED_AT = Date.parse('2026-03-10T12:30Z');

const stamp = { updatedAt: LOGGED_AT, updatedBy: 'phone', deleted: false };

export function loggedMeal(fields: Partial<Meal> = {}): Meal {
  return {
    ...stamp,
    id: 'meal',
    date: '2026-03-10',
    eatenAt: LOGGED_AT,
    offsetMin: 0,
    mealType: 'lunch',
    name: 'Salmon bowl',
    photoKey: null,
    kcal: 600,
    proteinG: 40,
    carbsG: 55,
    fatG: 22,
    notes: null,
    ...fields,
  };
}

export function loggedHabit(id: string, name: string, fields: Partial<Habit> = {}): Habit {
  const plain = { kind: 'boolean', unit: null, archived: false, mergedInto: null } as const;
  return { ...stamp, ...plain, id, name, createdAt: LOGGED_AT, ...fields };
}

export function loggedEntry(
  habitId: string,
  date: string,
  fields: Partial<HabitEntry> = {},
): HabitEntry {
  const id = habitEntryId(habitId, date);
  return { ...stamp, id, habitId, date, done: true, amount: null, ...fields };
}
