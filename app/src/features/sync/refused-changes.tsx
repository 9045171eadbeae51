import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { OUTBOX_TOPIC } from '@/data/store/outbox';
import {
  discardRefusedEdits,
  refusedEdits,
  retryRefusedEdits,
  type RefusedEdit,
} from '@/data/store/refused-edits';
import { errorMessage } from '@/i18n/error-message';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Row, RowGroup } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { useSnackbar } from '@/ui/snackbar';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

const MOST_LISTED = 20;

function RefusedRow({ collection, record }: RefusedEdit): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={'name' in record ? record.name : t(`sync.kinds.${collection}`)}
      subtitle={'date' in record ? format.date(record.date, 'medium') : undefined}
    />
  );
}

/** Tells of edits that the server refused, and lets the user send them again or give them up. */
export function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const snackbar = useSnackbar();
  const [isOpen, setOpen] = useState(false);
  const { data: refused = [] } = useStoreQuery(['refusedEdits'], [OUTBOX_TOPIC], refusedEdits);
  const { mutate: settle } = useMutation({
    mutationFn: store.transaction<void>,
    onError: (error) => snackbar.show(errorMessage(error)),
    onSettled: () => setOpen(false),
  });
  const count = refused.length;
  if (count === 0) return null;

  const title = t('sync.refusedTitle', { count });
  const choices = (
    <Stack gap={8}>
      <Button label={t('common.retry')} onPress={() => settle(retryRefusedEdits)} />
      <Button
        label={t('sync.discard')}
        variant="secondary"
        onPress={() => settle(discardRefusedEdits)}
      />
    </Stack>
  );
  return (
    <>
      <Notice
        tone="caution"
        icon="alert-triangle"
        title={title}
        message={t('sync.refusedMessage')}
        action={{ label: t('sync.review'), onPress: () => setOpen(true) }}
      />
      <Sheet visible={isOpen} title={title} footer={choices} onClose={() => setOpen(false)}>
        <Text color="muted">{t('sync.explanation', { count })}</Text>
        <RowGroup>
          {refused.slice(0, MOST_LISTED).map((entry) => (
            <RefusedRow key={entry.position} {...entry} />
          ))}
        </RowGroup>
        {count > MOST_LISTED && (
          <Text color="muted">{t('sync.more', { count: count - MOST_LISTED })}</Text>
        )}
      </Sheet>
    </>
  );
}
