import { blankMealForm, mealFormOf } from '@dawnline/core/nutrition/meal-form';
import type { Meal } from '@dawnline/core/records/meal';
import type { LocalDate } from '@dawnline/core/time/days';
import { clockTimeInZone } from '@dawnline/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useRecord } from '@/data/hooks/use-records';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { EmptyState, ErrorState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenSkeleton } from '@/ui/skeleton';
import { useLoggingToday } from '../log/use-logging-clock';
import { MealEditor } from './meal-editor';

function NewMeal({ date }: { date: LocalDate | undefined }): ReactNode {
  const { now, timeZone } = useServices();
  const today = useLoggingToday();
  const [initial] = useState(() =>
    blankMealForm(date ?? today, clockTimeInZone(now(), timeZone())),
  );
  return <MealEditor meal={null} initial={initial} />;
}

function StoredMeal({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { data, isFetching, isError, refetch } = useRecord('meals', id);
  // Held from the first fresh read, so that a sync cannot take the form away mid-edit.
  const [meal, setMeal] = useState<Meal | null>(null);
  if (!meal && data && !isFetching) setMeal(data);
  if (meal) return <MealEditor meal={meal} initial={mealFormOf(meal)} />;

  return (
    <Screen width="form" header={<BackHeader close title={t('log.editor.editTitle')} />}>
      {isFetching && <ScreenSkeleton rows={4} />}
      {!isFetching && isError && <ErrorState onRetry={() => void refetch()} />}
      {!isFetching && !isError && (
        <EmptyState
          icon="trash-2"
          title={t('log.editor.goneTitle')}
          message={t('log.editor.goneMessage')}
        />
      )}
    </Screen>
  );
}

export function MealEditorScreen({ route }: ScreenProps<'MealEditor'>): ReactNode {
  const { id, date } = route.params ?? {};
  return id ? <StoredMeal key={id} id={id} /> : <NewMeal date={date} />;
}
