import { accountRoutes } from '@dawnline/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { useAccount, useSession } from '@/data/hooks/use-session';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Headline } from '@/ui/headline';
import { Notice } from '@/ui/notice';
import { Row, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Spacer } from '@/ui/spacer';
import { Stack } from '@/ui/stack';
import { useHasPremium } from '../premium/use-has-premium';
import { StepProblem } from '../welcome/step-problem';

const EFFECTS = [
  { name: 'records', icon: 'trash-2' },
  { name: 'wearables', icon: 'watch' },
  { name: 'devices', icon: 'smartphone' },
  { name: 'again', icon: 'sunrise' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.deletion' });
  const { api } = useAccount();
  const { wipe } = useSession();
  const isOnline = useOnline();
  const hasPremium = useHasPremium();
  const [isAsking, setAsking] = useState(false);
  const deleting = useMutation({
    mutationFn: () => api.call(accountRoutes.deleteAccount).then(wipe),
    onError: () => setAsking(false),
  });

  return (
    <Screen width="form" header={<BackHeader />}>
      <Stack gap={18}>
        <Headline size="title" lead={t('lead')} rest={t('rest')} />
        <RowGroup>
          {EFFECTS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`effects.${name}.title`)}
              subtitle={t(`effects.${name}.text`)}
            />
          ))}
        </RowGroup>
      </Stack>
      <Spacer />
      {hasPremium && <Notice tone="caution" icon="credit-card" message={t('subscription')} />}
      <StepProblem error={deleting.error} />
      {hasPremium && (
        <Button
          variant="secondary"
          label={t('exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      )}
      <Button
        variant="danger"
        label={t('action')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('confirmTitle')}
        message={t('confirmText')}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        busy={deleting.isPending}
        onConfirm={() => deleting.mutate()}
        // Once the request has gone, closing the dialog would only seem to stop it.
        onCancel={() => setAsking(deleting.isPending)}
      />
    </Screen>
  );
}
