import { NUTRIENT_RULES, type MealFields, type MealForm } from '@dawnline/core/nutrition/meal-form';
import { guessMealType } from '@dawnline/core/nutrition/meal-time';
import { MACROS } from '@dawnline/core/nutrition/totals';
import { MEAL_LIMITS, mealSchema } from '@dawnline/core/records/meal';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useSettings } from '@/data/hooks/use-session';
import { DateField, TimeField } from '@/ui/pickers/picker-fields';
import { Segmented } from '@/ui/segmented';
import { Stack } from '@/ui/stack';
import { NumberField, WordsField } from '../log/form-fields';
import { useLoggingToday } from '../log/use-logging-clock';
import { FieldRow } from './field-row';

const MEAL_TYPES = mealSchema.shape.mealType.options;

interface Props {
  control: Control<MealForm, unknown, MealFields>;
  isNew: boolean;
  focus: (field: keyof MealForm) => void;
}

export function MealInputs({ control, isNew, focus }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayStartsAt } = useSettings();
  const today = useLoggingToday();
  const { field: mealType } = useController({ control, name: 'mealType' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const [isTypeGuessed, setTypeGuessed] = useState(isNew);
  const getReturnKeyProps = (
    next: keyof MealForm | undefined,
  ): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> =>
    next
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => focus(next) }
      : { enterKeyHint: 'done' };

  return (
    <Stack gap={14}>
      <WordsField
        control={control}
        name="name"
        label={t('log.editor.name')}
        placeholder={t('log.editor.namePlaceholder')}
        limit={MEAL_LIMITS.nameLength}
        whenEmpty={t('log.editor.nameMissing')}
        {...getReturnKeyProps('kcal')}
      />
      <NumberField
        control={control}
        name="kcal"
        label={t('log.nutrients.kcal')}
        unit={t('units.kcal')}
        rule={NUTRIENT_RULES.kcal}
        {...getReturnKeyProps('proteinG')}
      />
      <FieldRow minWidth={84}>
        {MACROS.map((macro, index) => (
          <NumberField
            key={macro}
            control={control}
            name={macro}
            label={t(`log.nutrients.${macro}`)}
            unit={t('units.g')}
            rule={NUTRIENT_RULES[macro]}
            {...getReturnKeyProps(MACROS[index + 1])}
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
          hint={time.value < dayStartsAt ? t('log.editor.afterMidnight') : undefined}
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
    </Stack>
  );
}
