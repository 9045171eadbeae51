import { passkeyRoutes, type Passkey } from '@dawnline/core/api/passkeys';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Row } from '@/ui/row';
import { StepProblem } from '../welcome/step-problem';
import { usePasskeyChange } from './use-passkeys';

interface Props {
  passkey: Passkey;
  removable: boolean;
}

export function PasskeyRow({ passkey, removable }: Props): ReactNode {
  const { id, madeOn, createdAt, lastUsedAt } = passkey;
  const { t } = useTranslation();
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const removing = usePasskeyChange((api) =>
    api.call(passkeyRoutes.removePasskey, { params: { id } }),
  );
  const name = t(`passkeys.madeOn.${madeOn}`);
  const added = format.moment(createdAt, today);
  const history =
    lastUsedAt === null
      ? t('passkeys.unused', { added })
      : t('passkeys.used', { added, used: format.moment(lastUsedAt, today) });

  return (
    <>
      <Row
        icon="key"
        title={name}
        subtitle={history}
        action={
          removable && (
            <Button
              small
              variant="secondary"
              label={t('passkeys.remove')}
              accessibleName={t('passkeys.removeNamed', { name, history })}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeText')}
        confirmLabel={t('passkeys.remove')}
        busy={removing.isPending}
        onConfirm={() => removing.mutate()}
        onCancel={() => setAsking(false)}
      >
        <StepProblem error={removing.error} />
      </ConfirmDialog>
    </>
  );
}
