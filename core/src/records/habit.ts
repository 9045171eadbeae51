import { z } from 'zod';
import type { LocalDate } from '../time/days';
import { envelopeSchema, idSchema, instantSchema, localDateSchema, textSchema } from './fields';

export const HABIT_LIMITS = { nameLength: 60, unitLength: 20, amount: 100_000 } as const;

export const habitSchema = z.object({
  ...envelopeSchema.shape,
  name: textSchema(HABIT_LIMITS.nameLength).min(1),
  kind: z.enum(['boolean', 'quantity']),
  unit: textSchema(HABIT_LIMITS.unitLength).nullable(),
  archived: z.boolean(),
  createdAt: instantSchema,
  /** On the tombstone of a duplicate, the habit that took over its entries. */
  mergedInto: idSchema.nullable(),
});

export type Habit = z.infer<typeof habitSchema>;

/** Every device gives a day's entry the same id, so a habit has at most one a day. */
export function habitEntryId(habitId: string, date: LocalDate): string {
  return `${habitId}:${date}`;
}

export const habitEntrySchema = z
  .object({
    ...envelopeSchema.shape,
    habitId: idSchema,
    date: localDateSchema,
    done: z.boolean().nullable(),
    amount: z.number().min(0).max(HABIT_LIMITS.amount).nullable(),
  })
  .refine(
    ({ id, habitId, date }) => id === habitEntryId(habitId, date),
    'An entry’s id is its habit and date',
  );

export type HabitEntry = z.infer<typeof habitEntrySchema>;
