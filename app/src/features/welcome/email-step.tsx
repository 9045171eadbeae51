import { accountRoutes } from '@dawnline/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/navigation/back-header';
import { Button } from '@/ui/button';
import { DawnPanel } from '@/ui/dawn-panel';
import { Headline } from '@/ui/headline';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { StepProblem } from './step-problem';
import { useSendCode } from './use-send-code';

interface Props {
  email: string;
  /** Why `email` cannot be used. */
  refusal?: string;
  explanation: string;
  onSent: (email: string) => void;
}

export function EmailStep({ email, refusal, explanation, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const sending = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountRoutes.requestEmailCode.body),
    defaultValues: { email },
  });
  const refusalOf = (typed: string): string | undefined => (typed === email ? refusal : undefined);
  const submit = (): void => {
    if (sending.isPending) return;
    void handleSubmit((body) => sending.mutate(body, { onSuccess: () => onSent(body.email) }))();
  };

  return (
    <Screen
      width="form"
      aside={<DawnPanel />}
      header={<BackHeader />}
      footer={<Button label={t('welcome.email.send')} busy={sending.isPending} onPress={submit} />}
    >
      <Stack gap={16}>
        <Headline size="title" lead={t('welcome.email.lead')} rest={t('welcome.email.rest')} />
        <Text color="muted">{explanation}</Text>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('welcome.email.label')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error ? t('welcome.email.invalid') : refusalOf(field.value)}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              enterKeyHint="send"
              onSubmitEditing={submit}
            />
          )}
        />
        <StepProblem error={sending.error} />
      </Stack>
    </Screen>
  );
}
