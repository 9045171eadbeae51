import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { errorMessage } from '@/i18n/error-message';
import { EmptyState, ErrorState } from '@/ui/empty-state';

interface Props {
  query: UseQueryResult;
  skeleton: ReactNode;
}

/** Stands for something that only the server knows, until it arrives. */
export function AwaitingServer({ query, skeleton }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('common.needsConnection')}
        message={t('settings.whenOnline')}
      />
    );
  }
  if (!query.isError) return skeleton;
  return <ErrorState message={errorMessage(query.error)} onRetry={() => void query.refetch()} />;
}
