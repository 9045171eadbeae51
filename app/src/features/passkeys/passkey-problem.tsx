import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';
import { StepProblem } from '../welcome/step-problem';
import { PasskeyPromptError } from './prompt-error';

export function PasskeyProblem({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!(error instanceof PasskeyPromptError)) return <StepProblem error={error} />;
  return (
    <Notice
      icon="info"
      tone={error.reason === 'failed' ? 'worse' : 'neutral'}
      message={t(`passkeys.prompt.${error.reason}`)}
    />
  );
}
