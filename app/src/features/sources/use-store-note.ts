import { useTranslation } from 'react-i18next';
import { useAccount, useSyncStatus } from '@/data/hooks/use-session';
import { importProgress } from '@/health/import/state';
import { format } from '@/i18n/format';
import type { SourceNoteProps } from './source-row';
import type { HealthStoreView } from './use-health-store';

/** What stands in the health store's way and what to do about it, or how far its import is. */
export function useStoreNote({
  store,
  state,
  status,
  openSettings,
}: HealthStoreView): SourceNoteProps | null {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isSyncing } = useSyncStatus();

  if (status === 'missing') return { note: t(`sources.${store}.missing`) };
  if (status === 'outdated') {
    return {
      note: t('sources.store.outdated'),
      remedy: { label: t('sources.store.update'), onPress: openSettings },
    };
  }
  if (status === 'denied') {
    return {
      note: `${t(`sources.${store}.denied`)} ${t(`sources.${store}.steps`)}`,
      remedy: { label: t('sources.store.openSettings'), onPress: openSettings },
    };
  }
  if (state?.failure) {
    return {
      note: t(
        state.failure === 'passing' ? `sources.${store}.passing` : 'sources.store.unexpected',
      ),
      remedy: { label: t('common.retry'), onPress: () => void sync.refresh() },
      busy: isSyncing,
    };
  }
  const progress = state && importProgress(state);
  if (progress === null) return null;
  return {
    note: t('sources.store.importingShare', { percent: format.percent(progress) }),
    progress,
  };
}
