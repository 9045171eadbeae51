import type { SourceConnection } from '@dawnline/core/records/connection';
import type { SourceMetric, WearableProvider } from '@dawnline/core/sources/providers';
import { dateInZone } from '@dawnline/core/time/zones';
import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { useOnline, useServices, useToday } from '@/data/hooks/use-device';
import { useSourceHistory } from '@/features/sources/use-source-history';
import { format } from '@/i18n/format';

const BLANK_LINE = '\u00a0';

/** The line under a service's name: what it offers, what it has given, or when its access ended. */
export function useSubtitle(
  provider: WearableProvider,
  connection: SourceConnection | undefined,
  supplies: SourceMetric[] = [],
): string {
  const { t } = useTranslation();
  const { timeZone } = useServices();
  const today = useToday();
  const isOnline = useOnline();
  const { data: { sleep, workouts } = {}, isPending } = useSourceHistory(provider);
  const history =
    sleep || (!workouts && connection?.metrics.includes('sleep'))
      ? t('sources.nights', { count: sleep?.days ?? 0 })
      : t('wearables.workouts', { count: workouts?.records ?? 0 });

  if (connection && isPending) return BLANK_LINE;
  if (connection?.accessEndedAt) {
    const date = dateInZone(connection.accessEndedAt, timeZone());
    return t('wearables.ended', { date: format.date(date, 'short') });
  }
  if (connection?.status === 'denied') return t('wearables.nothingShared');
  if (connection?.status === 'connected') {
    if (connection.progress !== null && isOnline) return t('wearables.syncing');
    return connection.lastSyncAt
      ? t('sources.synced', { nights: history, when: format.moment(connection.lastSyncAt, today) })
      : t('wearables.notSynced');
  }
  if (sleep ?? workouts) return t('wearables.kept', { history });
  if (!isOnline) return t('common.needsConnection');

  const offered = (
    [supplies.includes('sleepStages') ? 'sleepStages' : 'sleep', 'hrv', 'workouts'] as const
  )
    .filter((metric) => supplies.includes(metric))
    .map((metric) => t(`wearables.supplies.${metric}`));
  return upperFirst(offered.join(', ')) || t('sources.status.notConnected');
}
