import { isNameTaken } from '@dawnline/core/habits/names';
import type { Habit } from '@dawnline/core/records/habit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row, RowGroup } from '@/ui/row';
import { useQuickEdit } from '../log/use-quick-edit';
import { useHabitWrites } from './use-habit-writes';

interface Props {
  archived: readonly Habit[];
  active: readonly Habit[];
  /** This habit needs a new name before it can be restored. */
  onNameTaken: (habit: Habit) => void;
}

export function ArchivedHabits({ archived, active, onNameTaken }: Props): ReactNode {
  const { t } = useTranslation();
  const { change } = useHabitWrites();
  const edit = useQuickEdit();
  const [isOpen, setOpen] = useState(false);
  if (archived.length === 0) return null;

  const restore = (habit: Habit): void =>
    isNameTaken(habit.name, active) ? onNameTaken(habit) : edit(change(habit, { archived: false }));

  return (
    <RowGroup>
      <Row
        icon="archive"
        title={t('habits.archive.heading')}
        subtitle={t('habits.archive.count', { count: archived.length })}
        label={t(isOpen ? 'habits.archive.hide' : 'habits.archive.show')}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        archived.map((habit) => (
          <Row
            key={habit.id}
            title={habit.name}
            action={
              <Button
                small
                variant="secondary"
                label={t('habits.archive.restore')}
                accessibleName={t('habits.archive.restoreNamed', { name: habit.name })}
                onPress={() => restore(habit)}
              />
            }
          />
        ))}
    </RowGroup>
  );
}
