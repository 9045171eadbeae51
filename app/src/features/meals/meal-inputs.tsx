import { NUTRIENT_RULES, type MealFields, type MealForm } from '@dawnline/core/nutrition/meal-form';
import { guessMealType } from '@dawnline/core/nutrition/meal-time';
import { MACROS } from '@dawnline/core/nutrition/totals';
import { MEAL_LIMITS, mealSchema } from '@dawnline/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '@/ui/pickers/picker-fields';
import { Segmented } from '@/ui/segmented';
import { NumberField, WordsField } from '../log/form-fields';
import { useLoggingToday } from '../log/use-logging-clock';
import { FieldRow } from './field-row';

const MEAL_TYPES = mealSchema.shape.mealType.options;

interface Props {
  control: Control<MealForm, unknown, MealFields>;
  isNew: boolean;
}

export function MealInputs({ control, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useLoggingToday();
  const { field: mealType } = useController({ control, name: 'mealType' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const [isTypeGuessed, setTypeGuessed] = useState(isNew);

  return (
    <>
      <WordsField
        control={control}
        name="name"
        label={t('log.editor.name')}
        placeholder={t('log.editor.namePlaceholder')}
        limit={MEAL_LIMITS.nameLength}
        whenEmpty={t('log.editor.nameMissing')}
      />
      <NumberField
        control={control}
        name="kcal"
        label={t('log.nutrients.kcal')}
        unit={t('units.kcal')}
        rule={NUTRIENT_RULES.kcal}
      />
      <FieldRow minWidth={84}>
        {MACROS.map((macro) => (
          <NumberField
            key={macro}
            control={control}
            name={macro}
            label={t(`log.nutrients.${macro}`)}
            unit={t('units.g')}
            rule={NUTRIENT_RULES[macro]}
          />
        ))}
      </FieldRow>
      <FieldRow minWidth={130}>
        <DateField
          label={t('log.editor.date')}
          value={date.value}
          today={today}
          onChange={date.onChange}
        />
        <TimeField
          label={t('log.editor.time')}
          value={time.value}
          onChange={(picked) => {
            time.onChange(picked);
            if (isTypeGuessed) mealType.onChange(guessMealType(picked));
          }}
        />
      </FieldRow>
      <Segmented
        label={t('log.editor.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`log.mealTypes.${value}`) }))}
        value={mealType.value}
        onChange={(chosen) => {
          mealType.onChange(chosen);
          setTypeGuessed(false);
        }}
      />
      <WordsField
        multiline
        control={control}
        name="notes"
        label={t('log.editor.notes')}
        placeholder={t('log.editor.optional')}
        limit={MEAL_LIMITS.notesLength}
      />
    </>
  );
}
