import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/ui/confirm-dialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('log.discard.title')}
      message={t('log.discard.message')}
      confirmLabel={t('log.discard.confirm')}
      cancelLabel={t('log.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
