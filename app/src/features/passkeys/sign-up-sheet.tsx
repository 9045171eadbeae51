import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/hooks/use-session';
import { Button } from '@/ui/button';
import { Sheet, type SheetProps } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { makePasskey } from './authenticator';
import { PasskeyProblem } from './passkey-problem';

export function SignUpSheet({ visible, onClose }: Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publicApi, signIn } = useSession();
  const signingUp = useMutation({
    mutationFn: async () => {
      const body = await makePasskey(await publicApi.call(passkeyRoutes.beginPasskeySignUp));
      await signIn(await publicApi.call(passkeyRoutes.finishPasskeySignUp, { body }));
    },
  });
  const close = (): void => {
    signingUp.reset();
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={t('passkeys.signUp.title')}
      onClose={close}
      footer={
        <>
          <PasskeyProblem error={signingUp.error} />
          <Button
            label={t('passkeys.signUp.create')}
            busy={signingUp.isPending}
            onPress={() => signingUp.mutate()}
          />
          <Button
            variant="secondary"
            label={t('passkeys.signUp.withEmail')}
            onPress={() => {
              close();
              navigation.navigate('EmailSignIn');
            }}
          />
        </>
      }
    >
      <Text>{t('passkeys.signUp.text')}</Text>
      <Text variant="small" color="muted">
        {t('passkeys.signUp.existing')}
      </Text>
    </Sheet>
  );
}
