import { isWearableProvider, type Provider } from '@dawnline/core/sources/providers';
import type { UseQueryResult } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy.js';
import { useServices } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { sourceCounts, type RecordedMetric, type SourceCount } from '@/data/store/history-queries';
import { idPrefix } from '@/health/records';

export type SourceHistory = Partial<Record<RecordedMetric, SourceCount>>;

/** What has come from a source. The health store's leaves out another kind of phone's. */
export function useSourceHistory(provider: Provider): UseQueryResult<SourceHistory> {
  const { health } = useServices();
  const prefix = isWearableProvider(provider) ? '' : idPrefix(health.store);
  return useStoreQuery(['sourceHistory', provider], ['sleep', 'vitals', 'workouts'], async (sql) =>
    keyBy(await sourceCounts(sql, provider, prefix), 'metric'),
  );
}
