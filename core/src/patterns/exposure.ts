import minBy from 'lodash/minBy.js';
import type { Draft } from '../records/fields';
import type { Habit, HabitEntry } from '../records/habit';
import type { LocalDate } from '../time/days';

export type Entry = Pick<Draft<HabitEntry>, 'habitId' | 'date' | 'done' | 'amount'>;

export interface Exposure {
  /** True for "with" or "more", false for "without" or "less". An unknown day is absent. */
  byDate: Map<LocalDate, boolean>;
  /** For a quantity, the most that still counts as "less". */
  threshold: number | null;
}

/** Whether a chart marks this entry's date. */
export function isMarked({ done, amount }: Entry): boolean {
  return done === true || (amount ?? 0) > 0;
}

function yesOrNo(entries: Entry[], loggedDates: LocalDate[]): Exposure {
  const firstDate = minBy(entries, 'date')?.date;
  const ticked = new Set(entries.filter(isMarked).map(({ date }) => date));
  const known = loggedDates.filter((date) => firstDate !== undefined && date >= firstDate);
  return { byDate: new Map(known.map((date) => [date, ticked.has(date)])), threshold: null };
}

function moreOrLess(entries: Entry[], loggedDates: LocalDate[]): Exposure {
  const inWindow = new Set(loggedDates);
  const amounts = entries.flatMap(({ date, amount }) =>
    amount !== null && inWindow.has(date) ? [{ date, amount }] : [],
  );
  const sorted = amounts.map(({ amount }) => amount).sort((a, b) => a - b);
  // The median itself leaves one side empty when most days have the same amount.
  const threshold = minBy(sorted, (amount) =>
    Math.abs(sorted.lastIndexOf(amount) + 1 - sorted.length / 2),
  );
  if (threshold === undefined) return { byDate: new Map(), threshold: null };
  return {
    byDate: new Map(amounts.map(({ date, amount }) => [date, amount > threshold])),
    threshold,
  };
}

/**
 * Sorts a habit's days into two groups. `loggedDates` are the window's days on which the user
 * logged any habit or meal: on other days, a missing tick says nothing.
 */
export function exposureOf(
  kind: Habit['kind'],
  entries: Entry[],
  loggedDates: LocalDate[],
): Exposure {
  return kind === 'boolean' ? yesOrNo(entries, loggedDates) : moreOrLess(entries, loggedDates);
}
