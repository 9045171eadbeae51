import { habitFormSchema } from '@dawnline/core/habits/habit-form';
import type { Habit } from '@dawnline/core/records/habit';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { Button } from '@/ui/button';
import { useQuickEdit } from '../log/use-quick-edit';
import { FormSheet } from './form-sheet';
import { HabitInputs } from './habit-inputs';
import { useHabitWrites } from './use-habit-writes';

interface Props {
  /** Null for a new habit. Saving an archived one restores it. */
  habit: Habit | null;
  onClose: () => void;
}

export function HabitEditor({ habit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { create, change } = useHabitWrites();
  const edit = useQuickEdit();
  const { data: habits = [] } = useRecords('habits');
  const form = useForm({
    resolver: zodResolver(habitFormSchema(habits.filter(({ id }) => id !== habit?.id))),
    defaultValues: {
      name: habit?.name ?? '',
      kind: habit?.kind ?? 'boolean',
      unit: habit?.unit ?? '',
    },
  });
  const storedTitle = habit?.archived ? 'habits.editor.restoreTitle' : 'habits.editor.editTitle';

  function archive(active: Habit): void {
    edit(change(active, { archived: true }), {
      message: t('habits.archive.done', { name: active.name }),
      undo: () => change(active, { archived: false }),
    });
    onClose();
  }

  return (
    <FormSheet
      title={t(habit ? storedTitle : 'habits.add')}
      form={form}
      saveLabel={t('habits.editor.save')}
      save={(fields) => (habit ? change(habit, { ...fields, archived: false }) : create(fields))}
      onClose={onClose}
      otherAction={
        habit?.archived === false && (
          <Button
            variant="secondary"
            icon="archive"
            label={t('habits.archive.action')}
            onPress={() => archive(habit)}
          />
        )
      }
    >
      {(submit) => <HabitInputs control={form.control} habit={habit} onSubmit={submit} />}
    </FormSheet>
  );
}
