import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/i18n/error-message';
import { Notice } from '@/ui/notice';

export function SaveFailure({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="worse"
      icon="alert-triangle"
      title={t('log.notSaved')}
      message={errorMessage(error)}
    />
  );
}
