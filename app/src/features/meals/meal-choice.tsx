import type { Meal } from '@dawnline/core/records/meal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { Row, type RowProps } from '@/ui/row';
import { MealThumbnail } from './meal-thumbnail';

/** An earlier meal that can be logged again. */
export function MealChoice({ meal, ...row }: { meal: Meal } & Omit<RowProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      title={meal.name}
      subtitle={t('log.meals.nutrients', {
        kcal: format.quantity(meal.kcal, 'kcal'),
        grams: format.quantity(meal.proteinG, 'g', 1),
      })}
      leading={<MealThumbnail meal={meal} size={40} />}
    />
  );
}
