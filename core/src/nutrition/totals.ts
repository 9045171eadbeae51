import sumBy from 'lodash/sumBy.js';
import type { Meal } from '../records/meal';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;

export type Nutrients = Pick<Meal, 'kcal' | (typeof MACROS)[number]>;

/** Null for no meals: a day without any is a gap, while a logged 0 is 0. */
export function totalNutrients(meals: readonly Nutrients[]): Nutrients | null {
  if (meals.length === 0) return null;
  // Whole milligrams add up the same in any order.
  const grams = (macro: keyof Nutrients): number =>
    sumBy(meals, (meal) => Math.round(meal[macro] * 1000)) / 1000;
  return {
    kcal: sumBy(meals, 'kcal'),
    proteinG: grams('proteinG'),
    carbsG: grams('carbsG'),
    fatG: grams('fatG'),
  };
}
