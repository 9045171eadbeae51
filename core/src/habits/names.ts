import { nameKey } from '../name-key';
import { withoutUnstorable } from '../records/fields';
import { HABIT_LIMITS, type Habit } from '../records/habit';

export function isActive(habit: Habit): boolean {
  return !habit.deleted && !habit.archived;
}

/** Names are unique among active habits. */
export function isNameTaken(name: string, otherHabits: readonly Habit[]): boolean {
  const key = nameKey(name);
  return otherHabits.some((habit) => isActive(habit) && nameKey(habit.name) === key);
}

/** "Alcohol (2)", shortened to fit the limit. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = withoutUnstorable(name.slice(0, HABIT_LIMITS.nameLength - suffix.length));
  return stem.trimEnd() + suffix;
}
