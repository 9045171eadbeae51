import type { Draft } from '@dawnline/core/records/fields';
import type { Meal } from '@dawnline/core/records/meal';
import { minuteOfDayAt } from '@dawnline/core/time/zones';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { MealFilter, MealMetric } from '../plan';

/** A meal without its name, notes or photo, none of which may reach a model. */
export type MealTotals = Pick<Meal, 'date' | 'mealType'> & Record<MealMetric, number>;

/** Merges a date's breakfast, lunch or dinner entries into one meal. Each snack stays separate. */
export function summariseMeals(entries: readonly Draft<Meal>[]): MealTotals[] {
  const groups = groupBy(sortBy(entries, 'eatenAt'), ({ id, date, mealType }) =>
    mealType === 'snack' ? `snack ${id}` : `${mealType} ${date}`,
  );
  return Object.values(groups).flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    return {
      date: first.date,
      mealType: first.mealType,
      mealTime: minuteOfDayAt(first.eatenAt, first.offsetMin),
      caloriesEaten: sumBy(group, 'kcal'),
      protein: sumBy(group, 'proteinG'),
      carbs: sumBy(group, 'carbsG'),
      fat: sumBy(group, 'fatG'),
    };
  });
}

export function filterMeals(meals: readonly MealTotals[], filter: MealFilter | null): MealTotals[] {
  return meals.filter(({ mealType }) => filter === 'any' || filter === mealType);
}
