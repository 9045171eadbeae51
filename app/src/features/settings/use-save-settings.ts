import { settingDrafts, type Settings } from '@dawnline/core/records/settings';
import { useAccount } from '@/data/hooks/use-session';
import { useQuickEdit } from '../log/use-quick-edit';

/** Saves on the device, which syncs when it can. A failure is shown. */
export function useSaveSettings(): (changed: Partial<Settings>) => void {
  const { store } = useAccount();
  const edit = useQuickEdit();
  return (changed) => edit(store.save({ settings: settingDrafts(changed) }));
}
