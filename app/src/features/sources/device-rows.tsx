import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { standingOf } from '@/health/import/connections';
import { format } from '@/i18n/format';
import { Skeleton } from '@/ui/skeleton';
import { SourceRow } from './source-row';
import type { HealthStoreView } from './use-health-store';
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
  const lastReadAt = health.state?.lastReadAt;
  const subtitle =
    lastReadAt && history
      ? t('sources.synced', {
          nights: t('sources.nights', { count: history.sleep?.days ?? 0 }),
          when: format.moment(lastReadAt, today),
        })
      : t('sources.store.offers');
  return (
    <SourceRow
      provider="healthStore"
      name={health.name}
      subtitle={subtitle}
      status={health.status}
      onConnect={health.connect}
      busy={health.isConnecting}
      {...note}
    />
  );
}

function WatchRow({ health: { name, watchName, state, status } }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const subtitle = state?.lastWatchReadingAt
    ? t('sources.watch.lastReading', { name, when: format.moment(state.lastWatchReadingAt, today) })
    : t(status === 'connected' ? 'sources.watch.waiting' : 'sources.watch.through', { name });
  return (
    <SourceRow
      provider="watch"
      name={watchName}
      subtitle={subtitle}
      status={standingOf('watch', state).status}
    />
  );
}

export function DeviceRows({ health }: Props): ReactNode {
  if (health.isLoading) return <Skeleton height={142} />;
  return (
    <>
      <StoreRow health={health} />
      <WatchRow health={health} />
    </>
  );
}
