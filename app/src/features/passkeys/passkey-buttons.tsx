import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/hooks/use-session';
import { Button } from '@/ui/button';
import { signChallenge } from './authenticator';
import { PasskeyProblem } from './passkey-problem';
import { PasskeyPromptError } from './prompt-error';
import { SignUpSheet } from './sign-up-sheet';

function isDismissal(error: Error | null): boolean {
  return error instanceof PasskeyPromptError && error.reason === 'dismissed';
}

/** Sign-in above `children`, the other ways in, and account creation beneath them. */
export function PasskeyButtons({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { publicApi, signIn } = useSession();
  const [isOffering, setOffering] = useState(false);
  const signingIn = useMutation({
    mutationFn: async () => {
      const credential = await signChallenge(
        await publicApi.call(passkeyRoutes.beginPasskeySignIn),
      );
      await signIn(
        await publicApi.call(passkeyRoutes.finishPasskeySignIn, { body: { credential } }),
      );
    },
    // A newcomer's first tap ends here, since the system has no passkey to offer.
    onError: (error) => setOffering(isDismissal(error)),
  });

  return (
    <>
      <PasskeyProblem error={isDismissal(signingIn.error) ? null : signingIn.error} />
      <Button
        label={t('passkeys.signIn')}
        busy={signingIn.isPending}
        onPress={() => signingIn.mutate()}
      />
      {children}
      <Button
        small
        variant="plain"
        label={t('passkeys.signUp.open')}
        onPress={() => setOffering(true)}
      />
      <SignUpSheet visible={isOffering} onClose={() => setOffering(false)} />
    </>
  );
}
