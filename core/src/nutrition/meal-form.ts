import { z } from 'zod';
import { nameKey } from '../name-key';
import { asTypedNumber, typedNumberSchema, type NumberRule } from '../numbers/typed-number';
import { clockTimeSchema } from '../records/fields';
import { MEAL_LIMITS, mealSchema, type Meal } from '../records/meal';
import type { LocalDate } from '../time/days';
import type { ClockTime } from '../time/zones';
import { clockTimeOf, guessMealType } from './meal-time';
import type { Nutrients } from './totals';

const grams = { min: 0, max: MEAL_LIMITS.macroG, units: ['g', 'gr', 'gram', 'gramme'] };

export const NUTRIENT_RULES: Record<keyof Nutrients, NumberRule> = {
  kcal: { min: 0, max: MEAL_LIMITS.kcal, whole: true, units: ['kcal', 'cal', 'calorie'] },
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
};

const { name, mealType, date, notes, photoKey } = mealSchema.shape;

/** A refinement's message is a key for the app to word. A blank macro is 0 g. */
export const mealFormSchema = z.object({
  name: name.refine((typed) => nameKey(typed) !== '', 'empty'),
  mealType,
  kcal: typedNumberSchema(NUTRIENT_RULES.kcal),
  proteinG: typedNumberSchema(grams, 0),
  carbsG: typedNumberSchema(grams, 0),
  fatG: typedNumberSchema(grams, 0),
  date,
  time: clockTimeSchema,
  notes: notes.unwrap().transform((typed) => typed || null),
  photoKey,
});

export type MealForm = z.input<typeof mealFormSchema>;
export type MealFields = z.output<typeof mealFormSchema>;

export function blankMealForm(date: LocalDate, time: ClockTime): MealForm {
  const nutrients = { kcal: '', proteinG: '', carbsG: '', fatG: '' };
  return {
    name: '',
    mealType: guessMealType(time),
    ...nutrients,
    date,
    time,
    notes: '',
    photoKey: null,
  };
}

export function mealFormOf(meal: Meal): MealForm {
  return {
    name: meal.name,
    mealType: meal.mealType,
    kcal: asTypedNumber(meal.kcal),
    proteinG: asTypedNumber(meal.proteinG),
    carbsG: asTypedNumber(meal.carbsG),
    fatG: asTypedNumber(meal.fatG),
    date: meal.date,
    time: clockTimeOf(meal),
    notes: meal.notes ?? '',
    photoKey: meal.photoKey,
  };
}
