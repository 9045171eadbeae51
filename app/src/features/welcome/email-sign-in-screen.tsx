import { accountRoutes } from '@dawnline/core/api/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/hooks/use-session';
import { EmailProof } from './email-proof';

export function EmailSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { publicApi, signIn } = useSession();
  return (
    <EmailProof
      explanation={t('welcome.email.explanation')}
      verifyLabel={t('welcome.code.signIn')}
      verify={async (body) => signIn(await publicApi.call(accountRoutes.verifyEmailCode, { body }))}
    />
  );
}
