import sortBy from 'lodash/sortBy.js';
import { nameKey } from '../name-key';
import type { Habit } from '../records/habit';
import { isActive, numberedName } from './names';

type Ruling = { name: string } | { deleted: true; mergedInto: string };

function measuresTheSame(a: Habit, b: Habit): boolean {
  if (a.kind !== b.kind) return false;
  return a.kind === 'boolean' || nameKey(a.unit ?? '') === nameKey(b.unit ?? '');
}

/** What becomes of each active habit whose name an earlier one holds. */
export function settleNames(habits: readonly Habit[]): [Habit, Ruling][] {
  const holders = new Map<string, Habit>();
  const latecomers: Habit[] = [];
  for (const habit of sortBy(habits.filter(isActive), 'createdAt', 'id')) {
    const key = nameKey(habit.name);
    if (holders.has(key)) latecomers.push(habit);
    else holders.set(key, habit);
  }

  const rule = (habit: Habit): Ruling => {
    for (let number = 1; ; number += 1) {
      const name = number === 1 ? habit.name : numberedName(habit.name, number);
      const holder = holders.get(nameKey(name));
      if (!holder) {
        holders.set(nameKey(name), habit);
        return { name };
      }
      if (measuresTheSame(holder, habit)) return { deleted: true, mergedInto: holder.id };
    }
  };
  return latecomers.map((habit) => [habit, rule(habit)]);
}
