import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { RowCard } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  name: string;
  onDisconnect: (data: 'keep' | 'remove') => Promise<unknown>;
}

export function DisconnectRow({ name, onDisconnect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const disconnect = useMutation({ mutationFn: onDisconnect, onSuccess: close });
  return (
    <>
      <RowCard
        destructive
        icon="x-circle"
        title={t('sources.disconnect.action')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={t('sources.disconnect.title', { name })}
        onClose={close}
        footer={(['keep', 'remove'] as const).map((data) => (
          <Button
            key={data}
            label={t(`sources.disconnect.${data}`)}
            variant={data === 'keep' ? 'primary' : 'danger'}
            busy={disconnect.isPending && disconnect.variables === data}
            disabled={disconnect.isPending && disconnect.variables !== data}
            onPress={() => disconnect.mutate(data)}
          />
        ))}
      >
        <Text color="muted">{t('sources.disconnect.message', { name })}</Text>
        {disconnect.isError && (
          <Notice tone="worse" icon="alert-circle" message={errorMessage(disconnect.error)} />
        )}
      </Sheet>
    </>
  );
}
