import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useSession } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Row } from '@/ui/row';
import { useSnackbar } from '@/ui/snackbar';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const [isAsking, setAsking] = useState(false);
  const onError = (error: Error): void => {
    setAsking(false);
    snackbar.show(errorMessage(error));
  };
  const counting = useMutation({ mutationFn: useAccount().countUnsent, onError });
  const leaving = useMutation({ mutationFn: useSession().signOut, onError });
  const count = counting.data ?? 0;
  const ask = (): void => counting.mutate(undefined, { onSuccess: () => setAsking(true) });

  return (
    <>
      <Row icon="log-out" title={t('settings.signOut.action')} onPress={ask} />
      <ConfirmDialog
        visible={isAsking}
        destructive={count > 0}
        title={t('settings.signOut.title')}
        message={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.safe')}
        confirmLabel={t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action')}
        busy={leaving.isPending}
        onConfirm={() => leaving.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
