import { z } from 'zod';
import { nameKey } from '../name-key';
import { habitSchema, type Habit } from '../records/habit';
import { isNameTaken } from './names';

export type HabitFields = Pick<Habit, 'name' | 'kind' | 'unit'>;
export type HabitForm = HabitFields & { unit: string };

/** A refinement's message is a key for the app to word. */
export function habitFormSchema(otherHabits: readonly Habit[]): z.ZodType<HabitFields, HabitForm> {
  const { name, kind, unit } = habitSchema.shape;
  const freeName = name
    .refine((typed) => nameKey(typed) !== '', 'empty')
    .refine((typed) => !isNameTaken(typed, otherHabits), 'taken');
  return z.discriminatedUnion('kind', [
    z.object({
      name: freeName,
      kind: kind.extract(['boolean']),
      unit: z.string().transform(() => null),
    }),
    z.object({ name: freeName, kind: kind.extract(['quantity']), unit: unit.unwrap().min(1) }),
  ]);
}
