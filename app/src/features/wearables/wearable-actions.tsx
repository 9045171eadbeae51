import { wearableRoutes, type HistoryChoice } from '@dawnline/core/api/wearables';
import type { SourceConnection } from '@dawnline/core/records/connection';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { useMutation } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { DisconnectRow } from '@/features/sources/disconnect-row';
import { useSourceHistory } from '@/features/sources/use-source-history';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';
import { RowCard } from '@/ui/row';
import type { Link } from './use-link';

function RemoveDataRow({ name, remove }: { name: string; remove: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const removal = useMutation({ mutationFn: remove, onSuccess: close });
  return (
    <>
      <RowCard
        destructive
        icon="trash-2"
        title={t('wearables.removal.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('wearables.removal.title', { name })}
        message={t('wearables.removal.message', { name })}
        confirmLabel={t('wearables.removal.confirm')}
        busy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={close}
      >
        {removal.isError && (
          <Notice tone="worse" icon="alert-circle" message={errorMessage(removal.error)} />
        )}
      </ConfirmDialog>
    </>
  );
}

interface Props {
  provider: WearableProvider;
  status: SourceConnection['status'];
  isSetUp: boolean;
  link: Link;
}

export function WearableActions({ provider, status, isSetUp, link }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const hasHistory = !isEmpty(useSourceHistory(provider).data);
  const { name, start, isBusy } = link;

  async function disconnect(history: HistoryChoice): Promise<void> {
    await api.call(wearableRoutes.disconnectWearable, { params: { provider }, body: { history } });
    await sync.run();
  }

  if (status === 'notConnected') {
    return (
      <>
        {hasHistory && <RemoveDataRow name={name} remove={() => disconnect('remove')} />}
        {isSetUp && (
          <Button label={t('sources.connectName', { name })} busy={isBusy} onPress={start} />
        )}
      </>
    );
  }
  return (
    <>
      {status === 'connected' && isSetUp && (
        <RowCard
          chevron
          icon="sliders"
          title={t('wearables.changeSharing')}
          subtitle={t('wearables.changeSharingHint', { name })}
          onPress={start}
        />
      )}
      <DisconnectRow name={name} onDisconnect={disconnect} />
    </>
  );
}
