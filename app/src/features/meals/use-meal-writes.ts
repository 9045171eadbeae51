import type { MealFields } from '@dawnline/core/nutrition/meal-form';
import { editedMealTime, mealTimeOn } from '@dawnline/core/nutrition/meal-time';
import type { Meal } from '@dawnline/core/records/meal';
import type { LocalDate } from '@dawnline/core/time/days';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { hapticSaved } from '@/ui/haptics';
import { useLoggingClock } from '../log/use-logging-clock';
import { useQuickEdit } from '../log/use-quick-edit';

interface MealWrites {
  save: (fields: MealFields) => void;
  remove: (meal: Meal) => void;
  isSaving: boolean;
  error: Error | null;
  /** The day that changed, once a write is done. */
  writtenOn: LocalDate | null;
}

export function useMealWrites(edited: Meal | null): MealWrites {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { store } = useAccount();
  const clock = useLoggingClock();
  const edit = useQuickEdit();
  // One id for the editor's life, so that a double tap on Save makes one meal.
  const [id] = useState(() => edited?.id ?? newId());
  const [writtenOn, setWrittenOn] = useState<LocalDate | null>(null);

  const saving = useMutation({
    mutationFn: async ({ date, time, ...fields }: MealFields) => {
      const when = edited
        ? editedMealTime(edited, date, time, clock())
        : mealTimeOn(date, time, clock());
      await store.save({ meals: [{ id, ...fields, ...when }] });
      hapticSaved();
      setWrittenOn(date);
    },
  });

  function remove(meal: Meal): void {
    const removal = store.remove('meals', [meal.id]).then(() => setWrittenOn(meal.date));
    edit(removal, {
      message: t('log.meals.deleted', { name: meal.name }),
      undo: () => store.save({ meals: [meal] }),
    });
  }

  return {
    save: (fields) => saving.mutate(fields),
    remove,
    isSaving: saving.isPending,
    error: saving.error,
    writtenOn,
  };
}
