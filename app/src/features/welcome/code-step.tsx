import { EMAIL_CODE_LENGTH, emailCodeSchema } from '@dawnline/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCode } from '@/data/api/api-error';
import { errorMessage } from '@/i18n/error-message';
import { BackHeader } from '@/navigation/back-header';
import { Button } from '@/ui/button';
import { DawnPanel } from '@/ui/dawn-panel';
import { Headline } from '@/ui/headline';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { CodeInput } from './code-input';
import { StepProblem } from './step-problem';
import { useSendCode } from './use-send-code';

export interface Verification {
  verifyLabel: string;
  verify: (proof: { email: string; code: string }) => Promise<void>;
}

interface Props extends Verification {
  email: string;
  onBack: () => void;
  /** The address has another account, so no code can help. */
  onTaken: () => void;
}

export function CodeStep({ email, verifyLabel, verify, onBack, onTaken }: Props): ReactNode {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<{ code: string; error?: string }>({ code: '' });
  const resending = useSendCode();
  const verifying = useMutation({
    mutationFn: (code: string) => verify({ email, code }),
    onError: (error) => {
      if (failureCode(error) === 'emailTaken') onTaken();
      if (failureCode(error) === 'wrongCode') setEntry({ code: '', error: errorMessage(error) });
    },
  });
  const otherFailure = failureCode(verifying.error) === 'wrongCode' ? null : verifying.error;

  const submit = (code: string): void => {
    if (verifying.isPending) return;
    resending.reset();
    if (emailCodeSchema.safeParse(code).success) verifying.mutate(code);
    else setEntry({ code, error: t('welcome.code.incomplete', { digits: EMAIL_CODE_LENGTH }) });
  };
  const type = (code: string): void => {
    setEntry({ code });
    if (code.length === EMAIL_CODE_LENGTH && code !== entry.code) submit(code);
  };
  const resend = (): void => {
    setEntry({ code: '' });
    verifying.reset();
    resending.mutate({ email });
  };

  return (
    <Screen
      width="form"
      aside={<DawnPanel />}
      header={<BackHeader onBack={onBack} />}
      footer={
        <Button label={verifyLabel} busy={verifying.isPending} onPress={() => submit(entry.code)} />
      }
    >
      <Stack gap={16}>
        <Headline size="title" lead={t('welcome.code.lead')} />
        <Text color="muted">
          {t('welcome.code.explanation', { digits: EMAIL_CODE_LENGTH, email })}
        </Text>
        <CodeInput
          label={t('welcome.code.label')}
          value={entry.code}
          error={entry.error}
          onChange={type}
        />
        <StepProblem error={otherFailure ?? resending.error} />
        {resending.isSuccess && (
          <Notice tone="better" icon="mail" message={t('welcome.code.resent')} />
        )}
        <Button
          variant="plain"
          label={t('welcome.code.resend')}
          busy={resending.isPending}
          onPress={resend}
        />
      </Stack>
    </Screen>
  );
}
