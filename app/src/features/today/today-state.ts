import type { SourceConnection } from '@dawnline/core/records/connection';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import type { RecordedMetric } from '@/data/store/history-queries';

export const NIGHT_METRICS = ['sleep', 'hrv', 'rhr'] as const;
export type NightMetric = (typeof NIGHT_METRICS)[number];

interface Evidence {
  /** The metrics that have ever had a value. */
  recorded: readonly RecordedMetric[];
  connections: readonly Pick<SourceConnection, 'status' | 'metrics'>[];
  recent: readonly DailySummary[];
}

export function isOffered(metric: RecordedMetric, connections: Evidence['connections']): boolean {
  return connections.some(
    ({ status, metrics }) => status === 'connected' && metrics.includes(metric),
  );
}

/**
 * A source may offer a metric that the user's device never measures, and old values may come from
 * a source that is gone. So a metric is provided if it came lately, or came once and is still offered.
 */
export function providedMetrics({ recorded, connections, recent }: Evidence): NightMetric[] {
  return NIGHT_METRICS.filter(
    (metric) =>
      recent.some((summary) => summary[metric] !== null) ||
      (recorded.includes(metric) && isOffered(metric, connections)),
  );
}

/** For a day that has no score. */
export function whyNoScore(
  { hrv, baselineNights }: DailySummary,
  provided: readonly NightMetric[],
): 'notAvailable' | 'building' | 'scoreTomorrow' | 'missingToday' {
  if (!provided.includes('hrv')) return 'notAvailable';
  if (baselineNights < MIN_BASELINE_VALUES) return 'building';
  return hrv === null ? 'missingToday' : 'scoreTomorrow';
}
