import { addEmailRoutes } from '@dawnline/core/api/add-email';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useSession } from '@/data/hooks/use-session';
import type { ScreenProps } from '@/navigation/routes';
import { useSnackbar } from '@/ui/snackbar';
import { EmailProof } from '../welcome/email-proof';

export function AddEmailScreen({ navigation }: ScreenProps<'AddEmail'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { updateUser } = useSession();
  const snackbar = useSnackbar();
  return (
    <EmailProof
      explanation={t('passkeys.email.explanation')}
      verifyLabel={t('passkeys.email.confirm')}
      verify={async (body) => {
        await updateUser(await api.call(addEmailRoutes.addEmail, { body }));
        snackbar.show(t('passkeys.email.added'));
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
