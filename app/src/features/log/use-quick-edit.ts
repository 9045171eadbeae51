import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/i18n/error-message';
import { useSnackbar } from '@/ui/snackbar';

interface Undoable {
  message: string;
  undo: () => Promise<void>;
}

/** Follows up a write that has no form of its own: shows its failure, or offers Undo. */
export function useQuickEdit(): (write: Promise<void>, undoable?: Undoable) => void {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const showFailure = (error: unknown): void =>
    snackbar.show(t('log.notSavedBecause', { reason: errorMessage(error) }));

  return (write, undoable) => {
    write.then(() => {
      if (undoable)
        snackbar.showUndo(undoable.message, () => void undoable.undo().catch(showFailure));
    }, showFailure);
  };
}
