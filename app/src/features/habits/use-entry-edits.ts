import { amountEntry, steppedAmount, tickEntry } from '@dawnline/core/habits/entries';
import { habitEntryId, type Habit, type HabitEntry } from '@dawnline/core/records/habit';
import type { LocalDate } from '@dawnline/core/time/days';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { recordById } from '@/data/store/record-queries';
import { hapticTick } from '@/ui/haptics';
import { useQuickEdit } from '../log/use-quick-edit';

interface EntryEdits {
  tick: () => void;
  step: (by: 1 | -1) => void;
  clear: (entry: HabitEntry) => void;
}

/** The one-tap changes to a habit's entry for a day. */
export function useEntryEdits({ id, name }: Habit, date: LocalDate): EntryEdits {
  const { t } = useTranslation();
  const { store } = useAccount();
  const edit = useQuickEdit();
  return {
    tick: () => edit(store.save({ habitEntries: [tickEntry(id, date)] })),
    step: (by) => {
      hapticTick();
      // Counted from the stored amount, so that taps quicker than the screen all count.
      const write = store.transaction(async (transaction) => {
        const entry = await recordById(transaction, 'habitEntries', habitEntryId(id, date));
        const amount = steppedAmount(entry?.amount ?? 0, by);
        await transaction.save({ habitEntries: [amountEntry(id, date, amount)] });
      });
      edit(write);
    },
    clear: (entry) =>
      edit(store.remove('habitEntries', [entry.id]), {
        message: t('habits.row.cleared', { name }),
        undo: () => store.save({ habitEntries: [entry] }),
      }),
  };
}
