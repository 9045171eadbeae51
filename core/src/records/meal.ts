import { z } from 'zod';
import {
  envelopeSchema,
  instantSchema,
  localDateSchema,
  offsetMinSchema,
  textSchema,
} from './fields';

export const MEAL_LIMITS = { nameLength: 80, notesLength: 1000, kcal: 5000, macroG: 500 } as const;

const macroSchema = z.number().min(0).max(MEAL_LIMITS.macroG);

export const mealSchema = z.object({
  ...envelopeSchema.shape,
  date: localDateSchema,
  eatenAt: instantSchema,
  offsetMin: offsetMinSchema,
  mealType: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  name: textSchema(MEAL_LIMITS.nameLength).min(1),
  photoKey: z.uuid().nullable(),
  kcal: z.int().min(0).max(MEAL_LIMITS.kcal),
  proteinG: macroSchema,
  carbsG: macroSchema,
  fatG: macroSchema,
  notes: textSchema(MEAL_LIMITS.notesLength).nullable(),
});

export type Meal = z.infer<typeof mealSchema>;
