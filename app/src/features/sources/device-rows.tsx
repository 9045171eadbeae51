import isEmpty from 'lodash/isEmpty.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { importProgress } from '@/health/import/state';
import { format } from '@/i18n/format';
import { Skeleton } from '@/ui/skeleton';
import { SourceRow } from './source-row';
import { useHealthStore, type HealthStoreView } from './use-health-store';
import { useOtherDeviceSubtitle } from './use-other-device-subtitle';
import { useSourceHistory } from './use-source-history';
import { useStoreNote } from './use-store-note';

interface Props {
  health: HealthStoreView;
}

function StoreRow({ health }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const note = useStoreNote(health);
  const history = useSourceHistory('healthStore').data;
  const otherDeviceSubtitle = useOtherDeviceSubtitle('healthStore');
  const lastReadAt = health.state?.lastReadAt;
  const subtitle =
    lastReadAt && history
      ? t('sources.synced', {
          nights: t('sources.nights', { count: history.sleep?.days ?? 0 }),
          when: format.moment(lastReadAt, today),
        })
      : (otherDeviceSubtitle ?? t('sources.store.offers'));
  return (
    <SourceRow
      provider="healthStore"
      name={health.name}
      subtitle={subtitle}
      status={health.status}
      onConnect={health.connect}
      hasHistory={!isEmpty(history)}
      busy={health.isConnecting}
      {...note}
    />
  );
}

function WatchRow({ health: { name, watchName, watchStatus, state } }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const otherDeviceSubtitle = useOtherDeviceSubtitle('watch');
  const isAllRead = state?.status === 'connected' && importProgress(state) === null;
  const localSubtitle = state?.lastWatchReadingAt
    ? t('sources.watch.lastReading', { name, when: format.moment(state.lastWatchReadingAt, today) })
    : t(isAllRead ? 'sources.watch.waiting' : 'sources.watch.through', { name });
  const subtitle = !state && otherDeviceSubtitle ? otherDeviceSubtitle : localSubtitle;
  return <SourceRow provider="watch" name={watchName} subtitle={subtitle} status={watchStatus} />;
}

export function DeviceRows(): ReactNode {
  const health = useHealthStore();
  if (health.isLoading) return <Skeleton height={142} />;
  return (
    <>
      <StoreRow health={health} />
      <WatchRow health={health} />
    </>
  );
}
