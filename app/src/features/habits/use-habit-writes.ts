import type { HabitFields } from '@dawnline/core/habits/habit-form';
import { isNameTaken } from '@dawnline/core/habits/names';
import type { Habit } from '@dawnline/core/records/habit';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { recordsIn } from '@/data/store/record-queries';

interface HabitWrites {
  create: (fields: HabitFields) => Promise<void>;
  change: (habit: Habit, fields: Partial<Habit>) => Promise<void>;
}

export function useHabitWrites(): HabitWrites {
  const { now, newId } = useServices();
  const { store } = useAccount();
  return {
    create: (fields) =>
      store.transaction(async (transaction) => {
        // The second half of a double tap finds the habit made.
        if (isNameTaken(fields.name, await recordsIn(transaction, 'habits'))) return;
        const habit = {
          ...fields,
          id: newId(),
          createdAt: now(),
          archived: false,
          mergedInto: null,
        };
        await transaction.save({ habits: [habit] });
      }),
    change: (habit, fields) => store.save({ habits: [{ ...habit, ...fields }] }),
  };
}
