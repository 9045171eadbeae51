import { copyMeal } from '@dawnline/core/nutrition/repeat';
import { addDays } from '@dawnline/core/time/days';
import xor from 'lodash/xor.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { Button } from '@/ui/button';
import { CheckButton } from '@/ui/check-button';
import { Notice } from '@/ui/notice';
import { DateField } from '@/ui/pickers/picker-fields';
import { RowGroup } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import type { LogDay } from '../log/use-log-day';
import { useLoggingClock } from '../log/use-logging-clock';
import { FieldRow } from './field-row';
import { MealChoice } from './meal-choice';
import { useAddMeals } from './use-add-meals';
import { useLatestMeals } from './use-latest-meals';

interface Props {
  day: LogDay;
  hasMeals: boolean;
  onClose: () => void;
}

/** Offers a past day's meals for today, and the last logged day's for today or an empty day. */
export function CopyDaySheet({ day, hasMeals, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const clock = useLoggingClock();
  const addMeals = useAddMeals();
  const dayBefore =
    useLatestMeals().find(({ date }) => date < day.date)?.date ?? addDays(day.date, -1);
  const isSource = hasMeals && day.date !== day.today;
  const [pickedFrom, setFrom] = useState(isSource ? day.date : null);
  const from = pickedFrom ?? dayBefore;
  const [to, setTo] = useState(isSource ? day.today : day.date);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { data: meals = [], isSuccess } = useRecords('meals', { from, to: from });
  const chosen = meals.filter(({ id }) => !leftOut.includes(id));

  function copy(): void {
    const copies = chosen.map((meal) => copyMeal(meal, to, clock()));
    addMeals(copies, t('log.copy.done', { count: copies.length }));
    day.show(to);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('log.copy.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('log.copy.submit', { count: chosen.length })}
          disabled={chosen.length === 0 || from === to}
          onPress={copy}
        />
      }
    >
      <FieldRow minWidth={130}>
        <DateField label={t('log.copy.from')} value={from} today={day.today} onChange={setFrom} />
        <DateField label={t('log.copy.to')} value={to} today={day.today} onChange={setTo} />
      </FieldRow>
      {from === to && <Notice icon="info" message={t('log.copy.sameDay')} />}
      {isSuccess && meals.length === 0 && <Notice icon="info" message={t('log.copy.empty')} />}
      {meals.length > 0 && (
        <RowGroup>
          {meals.map((meal) => (
            <MealChoice
              key={meal.id}
              meal={meal}
              action={
                <CheckButton
                  label={meal.name}
                  checked={chosen.includes(meal)}
                  onChange={() => setLeftOut(xor(leftOut, [meal.id]))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
