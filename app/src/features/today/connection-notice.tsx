import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { useSyncStatus } from '@/data/hooks/use-session';
import { codeMessage } from '@/i18n/error-message';
import { Notice } from '@/ui/notice';

export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const { failure } = useSyncStatus();
  if (!useOnline()) return <Notice icon="wifi-off" message={t('today.offline')} />;
  return (
    failure !== null && (
      <Notice
        tone="caution"
        icon="cloud-off"
        title={t('today.syncFailed')}
        message={codeMessage(failure)}
      />
    )
  );
}
