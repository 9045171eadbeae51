import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import type { NumberRule } from '../numbers/typed-number';
import type { Draft } from '../records/fields';
import { HABIT_LIMITS, habitEntryId, type Habit, type HabitEntry } from '../records/habit';
import type { LocalDate } from '../time/days';

export function tickEntry(habitId: string, date: LocalDate): Draft<HabitEntry> {
  return { id: habitEntryId(habitId, date), habitId, date, done: true, amount: null };
}

export function amountEntry(habitId: string, date: LocalDate, amount: number): Draft<HabitEntry> {
  return { ...tickEntry(habitId, date), done: null, amount };
}

/** Rounded, or 1.1 less 1 would be stored as 0.10000000000000009. */
export function steppedAmount(amount: number, by: number): number {
  return clamp(round(amount + by, 4), 0, HABIT_LIMITS.amount);
}

export function amountRule({ unit }: Pick<Habit, 'unit'>): NumberRule {
  return { min: 0, max: HABIT_LIMITS.amount, units: unit ? [unit] : [] };
}
