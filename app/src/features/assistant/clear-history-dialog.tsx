import { assistantRoutes } from '@dawnline/core/api/assistant';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function ClearHistoryDialog({ visible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const clearing = useMutation({
    mutationFn: async () => {
      await api.call(assistantRoutes.clearChat);
      await sync.run();
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      visible={visible}
      destructive
      title={t('assistant.clear.title')}
      message={t('assistant.clear.message')}
      confirmLabel={t('assistant.clear.confirm')}
      busy={clearing.isPending}
      onConfirm={() => clearing.mutate()}
      onCancel={() => {
        clearing.reset();
        onClose();
      }}
    >
      {clearing.error && (
        <Notice tone="worse" icon="alert-circle" message={errorMessage(clearing.error)} />
      )}
    </ConfirmDialog>
  );
}
