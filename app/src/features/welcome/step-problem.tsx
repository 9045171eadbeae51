import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { errorMessage } from '@/i18n/error-message';
import { Notice } from '@/ui/notice';

/** Why a step of signing in cannot go on, if anything stops it. */
export function StepProblem({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <Notice icon="wifi-off" title={t('common.needsConnection')} message={t('welcome.offline')} />
    );
  }
  return error && <Notice tone="worse" icon="alert-circle" message={errorMessage(error)} />;
}
