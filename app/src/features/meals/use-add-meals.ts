import type { NewMeal } from '@dawnline/core/nutrition/repeat';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { hapticSaved } from '@/ui/haptics';
import { useQuickEdit } from '../log/use-quick-edit';

/** Logs meals without the editor, and offers Undo. */
export function useAddMeals(): (added: readonly NewMeal[], message: string) => void {
  const { newId } = useServices();
  const { store } = useAccount();
  const edit = useQuickEdit();
  return (added, message) => {
    const meals = added.map((meal) => ({ ...meal, id: newId() }));
    const ids = meals.map(({ id }) => id);
    edit(store.save({ meals }).then(hapticSaved), {
      message,
      undo: () => store.remove('meals', ids),
    });
  };
}
