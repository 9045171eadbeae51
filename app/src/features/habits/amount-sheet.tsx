import { amountEntry, amountRule } from '@dawnline/core/habits/entries';
import { asTypedNumber, typedNumberSchema } from '@dawnline/core/numbers/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { NumberField } from '../log/form-fields';
import { FormSheet } from './form-sheet';
import type { HabitDay } from './habit-row';
import { useEntryEdits } from './use-entry-edits';

export function AmountSheet({
  habit,
  day,
  entry,
  onClose,
}: HabitDay & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { clear } = useEntryEdits(habit, day.date);
  const rule = amountRule(habit);
  const form = useForm({
    resolver: zodResolver(z.object({ amount: typedNumberSchema(rule) })),
    defaultValues: { amount: entry?.amount == null ? '' : asTypedNumber(entry.amount) },
  });

  return (
    <FormSheet
      title={t('habits.amount.title', { name: habit.name, day: format.day(day.date, day.today) })}
      form={form}
      saveLabel={t('common.save')}
      save={({ amount }) => store.save({ habitEntries: [amountEntry(habit.id, day.date, amount)] })}
      onClose={onClose}
      otherAction={
        entry && (
          <Button
            variant="secondary"
            label={t('habits.amount.clear')}
            onPress={() => {
              clear(entry);
              onClose();
            }}
          />
        )
      }
    >
      {(submit) => (
        <NumberField
          autoFocus
          control={form.control}
          name="amount"
          label={t('habits.amount.label')}
          unit={habit.unit ?? undefined}
          rule={rule}
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
