import { passkeyRoutes, type Passkey } from '@dawnline/core/api/passkeys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/data/hooks/use-session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Row, RowGroup } from '@/ui/row';
import { useSnackbar } from '@/ui/snackbar';
import { makePasskey } from './authenticator';
import { PasskeyProblem } from './passkey-problem';
import { PasskeyRow } from './passkey-row';
import { usePasskeyChange } from './use-passkeys';

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactNode {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const isOnlyWayIn = useUser().email === null && passkeys.length === 1;
  const adding = usePasskeyChange(async (api) => {
    const body = await makePasskey(await api.call(passkeyRoutes.beginAddingPasskey));
    return api.call(passkeyRoutes.finishAddingPasskey, { body });
  });
  const onSuccess = (): void => snackbar.show(t('passkeys.added'));

  return (
    <>
      <RowGroup>
        {passkeys.length === 0 && (
          <Row icon="key" title={t('passkeys.none')} subtitle={t('passkeys.noneText')} />
        )}
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} removable={!isOnlyWayIn} />
        ))}
      </RowGroup>
      {isOnlyWayIn && <Notice tone="caution" icon="shield" message={t('passkeys.onlyWayIn')} />}
      <PasskeyProblem error={adding.error} />
      <Button
        icon="plus"
        label={t('passkeys.add')}
        busy={adding.isPending}
        onPress={() => adding.mutate(undefined, { onSuccess })}
      />
    </>
  );
}
