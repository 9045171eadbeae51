import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { nameKey } from '../name-key';
import type { Envelope } from '../records/fields';
import type { Meal } from '../records/meal';
import type { LocalDate } from '../time/days';
import { loggingDateAt, offsetInZone, type Instant } from '../time/zones';
import { clockTimeOf, guessMealType, mealTimeOn, type LoggingClock } from './meal-time';

/** A meal that has no id yet. */
export type NewMeal = Omit<Meal, keyof Envelope>;

function dishKey(meal: Meal): string {
  return `${meal.kcal} ${nameKey(meal.name)}`;
}

/** Each dish once, newest first, with those eaten as `likelyType` ahead of the rest. */
export function recentMeals(meals: readonly Meal[], likelyType: Meal['mealType']): Meal[] {
  const isLikely = (meal: Meal): boolean => meal.mealType === likelyType;
  return uniqBy(orderBy(meals, [isLikely, 'eatenAt'], ['desc', 'desc']), dishKey);
}

/** The same meal at the same time of day. It shares the original's photo. */
export function copyMeal(meal: Meal, date: LocalDate, clock: LoggingClock): NewMeal {
  const { id, updatedAt, updatedBy, deleted, ...fields } = meal;
  return { ...fields, ...mealTimeOn(date, clockTimeOf(meal), clock) };
}

/** Eaten now, or at its old time on an earlier date. A snack stays a snack at any hour. */
export function repeatMeal(
  meal: Meal,
  date: LocalDate,
  now: Instant,
  clock: LoggingClock,
): NewMeal {
  const copy = { ...copyMeal(meal, date, clock), notes: null };
  const present = { eatenAt: now, offsetMin: offsetInZone(now, clock.timeZone) };
  if (date !== loggingDateAt(now, present.offsetMin, clock.dayStartsAt)) return copy;
  const mealType = meal.mealType === 'snack' ? 'snack' : guessMealType(clockTimeOf(present));
  return { ...copy, ...present, mealType };
}
