import type { HabitFields, HabitForm } from '@dawnline/core/habits/habit-form';
import { HABIT_LIMITS, habitSchema, type Habit } from '@dawnline/core/records/habit';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { WordsField } from '../log/form-fields';

const KINDS = habitSchema.shape.kind.options;

interface Props {
  control: Control<HabitForm, unknown, HabitFields>;
  /** A stored habit keeps its kind, which its entries depend on. */
  habit: Habit | null;
  onSubmit: () => void;
}

export function HabitInputs({ control, habit, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <>
      <WordsField
        autoFocus={!habit}
        control={control}
        name="name"
        label={t('habits.editor.name')}
        placeholder={t('habits.editor.namePlaceholder')}
        hint={habit?.archived ? t('habits.editor.renameToRestore') : undefined}
        limit={HABIT_LIMITS.nameLength}
        whenEmpty={t('habits.editor.nameMissing')}
        whenTaken={t('habits.editor.nameTaken')}
        onSubmitEditing={onSubmit}
      />
      {!habit && (
        <Field label={t('habits.editor.kind')} hint={t(`habits.editor.${kind.value}Hint`)}>
          <Segmented
            label={t('habits.editor.kind')}
            options={KINDS.map((value) => ({ value, label: t(`habits.editor.${value}`) }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Field>
      )}
      {kind.value === 'quantity' && (
        <WordsField
          autoCapitalize="none"
          control={control}
          name="unit"
          label={t('habits.editor.unit')}
          placeholder={t('habits.editor.unitPlaceholder')}
          hint={habit ? t('habits.editor.unitHint') : undefined}
          limit={HABIT_LIMITS.unitLength}
          whenEmpty={t('habits.editor.unitMissing')}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
