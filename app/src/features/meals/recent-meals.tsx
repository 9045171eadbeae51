import { guessMealType } from '@dawnline/core/nutrition/meal-time';
import { recentMeals, repeatMeal } from '@dawnline/core/nutrition/repeat';
import type { Meal } from '@dawnline/core/records/meal';
import type { LocalDate } from '@dawnline/core/time/days';
import { clockTimeInZone } from '@dawnline/core/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { IconTile } from '@/ui/icon';
import { RowGroup } from '@/ui/row';
import { ScreenSkeleton } from '@/ui/skeleton';
import { useLoggingClock } from '../log/use-logging-clock';
import { MealChoice } from './meal-choice';
import { useAddMeals } from './use-add-meals';
import { useLatestMeals } from './use-latest-meals';

interface Props {
  /** The day that a tap logs the meal on. */
  date: LocalDate;
  limit: number;
  onLogged?: () => void;
}

export function RecentMeals({ date, limit, onLogged }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, timeZone } = useServices();
  const clock = useLoggingClock();
  const addMeals = useAddMeals();
  const latest = useLatestMeals();
  const meals = recentMeals(latest, guessMealType(clockTimeInZone(now(), timeZone())));

  function logAgain(meal: Meal): void {
    addMeals([repeatMeal(meal, date, now(), clock())], t('log.recent.logged', { name: meal.name }));
    onLogged?.();
  }

  if (meals.length === 0) return <ScreenSkeleton hero={false} rows={3} />;
  return (
    <RowGroup>
      {meals.slice(0, limit).map((meal) => (
        <MealChoice
          key={meal.id}
          meal={meal}
          label={t('log.recent.logAgain', {
            name: meal.name,
            kcal: format.quantity(meal.kcal, 'kcal'),
          })}
          trailing={<IconTile name="plus" tone="ember" size={32} />}
          onPress={() => logAgain(meal)}
        />
      ))}
    </RowGroup>
  );
}
