import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { useSyncStatus } from '@/data/hooks/use-session';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { OUTBOX_TOPIC, countUnsentEdits } from '@/data/store/outbox';
import { Notice } from '@/ui/notice';

/** Says that entries are safe while they cannot be sent. */
export function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { failure } = useSyncStatus();
  const unsent = useStoreQuery(['unsentEdits'], [OUTBOX_TOPIC], countUnsentEdits);
  if (!unsent.data || (isOnline && !failure)) return null;
  return (
    <Notice
      icon="cloud-off"
      title={t('log.unsent.title')}
      message={t(isOnline ? 'log.unsent.failed' : 'log.unsent.offline')}
    />
  );
}
