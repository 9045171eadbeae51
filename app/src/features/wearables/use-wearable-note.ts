import type { SourceConnection } from '@dawnline/core/records/connection';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import type { SourceNoteProps } from '@/features/sources/source-row';
import { format } from '@/i18n/format';
import type { Link } from './use-link';

/** What stands in a service's way and what to do about it, or how far its history has been read. */
export function useWearableNote(
  connection: SourceConnection | null | undefined,
  { name, problem, start, isBusy: busy }: Link,
): SourceNoteProps {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (!connection) return { note: problem ?? undefined, busy };
  const { status, reason, progress, lastSyncAt } = connection;
  const note = problem ?? (reason ? t(`wearables.reasons.${reason}`, { name }) : undefined);

  if (status === 'error') {
    const accessibleName = t('wearables.reconnectName', { name });
    return {
      note,
      busy,
      remedy: { label: t('wearables.reconnect'), accessibleName, onPress: start },
    };
  }
  if (reason === 'nothingShared') {
    return { note, busy, remedy: { label: t('wearables.changeSharing'), onPress: start } };
  }
  // A routine sync is over in a moment, and a bar for it would only make the list jump.
  if (isOnline && progress !== null && (progress > 0 || lastSyncAt === null)) {
    return {
      note: t('sources.store.importingShare', { percent: format.percent(progress) }),
      progress,
    };
  }
  return { note, busy };
}
