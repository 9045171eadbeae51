import type { Habit, HabitEntry } from '@dawnline/core/records/habit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckButton } from '@/ui/check-button';
import { RowCard } from '@/ui/row';
import { useLayout } from '@/ui/use-layout';
import type { LogDay } from '../log/use-log-day';
import { AmountStepper } from './amount-stepper';
import { useEntryEdits } from './use-entry-edits';

const LARGEST_TEXT_BESIDE_STEPPER = 1.3;

export interface HabitDay {
  habit: Habit;
  day: LogDay;
  entry: HabitEntry | undefined;
}

export function HabitRow({ onEdit, ...habitDay }: HabitDay & { onEdit: () => void }): ReactNode {
  const { habit, day, entry } = habitDay;
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { tick, clear } = useEntryEdits(habit, day.date);
  const row = {
    title: habit.name,
    label: t('habits.row.edit', { name: habit.name }),
    onPress: onEdit,
  };

  if (habit.kind === 'quantity') {
    const unit = habit.unit ?? '';
    const stepper = <AmountStepper {...habitDay} />;
    const fitsBeside = fontScale <= LARGEST_TEXT_BESIDE_STEPPER;
    return (
      <RowCard
        {...row}
        subtitle={entry ? unit : t('habits.row.noAmount', { unit })}
        action={fitsBeside && stepper}
      >
        {!fitsBeside && stepper}
      </RowCard>
    );
  }
  return (
    <RowCard
      {...row}
      subtitle={t(entry?.done ? 'habits.row.yes' : 'habits.row.notLogged')}
      action={
        <CheckButton
          label={habit.name}
          checked={entry?.done === true}
          onChange={() => (entry?.done ? clear(entry) : tick())}
        />
      }
    />
  );
}
